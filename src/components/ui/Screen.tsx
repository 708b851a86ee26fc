import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveFailureNotice } from '@/components/SaveFailureNotice';
import { createStylesHook } from '@/hooks/useColors';

import { BottomBar } from './BottomBar';
import { Snackbar } from './Snackbar';

interface ScreenFrameProps {
  header?: ReactNode;
  /** The content of the bottom bar. */
  footer?: ReactNode;
  hasDarkHeader?: boolean;
  isFooterAboveKeyboard?: boolean;
  onFooterHeightChange?: (height: number) => void;
  children?: ReactNode;
}

/** The frame of every screen. Its content does not scroll; see `ScrollScreen` and `HeroScreen`. */
export function Screen(props: ScreenFrameProps): ReactNode {
  const { header, footer, hasDarkHeader, isFooterAboveKeyboard = false, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={hasDarkHeader ? 'light' : 'auto'} />}
      {header}
      <View style={styles.content}>{children}</View>
      <KeyboardStickyView
        enabled={isFooterAboveKeyboard}
        offset={{ opened: insets.bottom }}
        onLayout={(event) => props.onFooterHeightChange?.(event.nativeEvent.layout.height)}
      >
        {isFocused && <Snackbar />}
        {isFocused && <SaveFailureNotice />}
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
