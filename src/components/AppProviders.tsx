import { useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
// Paper's Babel plugin has no mapping for MD3DarkTheme; importing it bundles the whole library.
import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { darkColors, lightColors } from '@/constants/colors';
import { DarkSchemeContext } from '@/hooks/useColors';
import { FeedbackContext } from '@/hooks/useFeedback';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';
import { createFeedbackStore } from '@/store/feedbackStore';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [feedbackStore] = useState(createFeedbackStore);
  const isDark = useColorScheme() === 'dark';
  const { backdrop, primary, surface } = isDark ? darkColors : lightColors;
  const colors = { ...DefaultTheme.colors, backdrop, primary, surface };
  const paperTheme = { ...DefaultTheme, dark: isDark, colors };

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <ServicesContext value={services}>
              <FeedbackContext value={feedbackStore}>
                <DarkSchemeContext value={isDark}>{children}</DarkSchemeContext>
              </FeedbackContext>
            </ServicesContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
