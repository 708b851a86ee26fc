import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from '@/constants/colors';

/** One subscription to the system's scheme serves every component. */
export const DarkSchemeContext = createContext(false);

export function useIsDarkScheme(): boolean {
  return useContext(DarkSchemeContext);
}

export function useColors(): Colors {
  return useIsDarkScheme() ? darkColors : lightColors;
}

/** Builds a style sheet once for each colour scheme and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles(): Styles {
    return useIsDarkScheme() ? darkStyles : lightStyles;
  };
}
