import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** Keeps a focused input's error line visible above the bottom bar. */
const INPUT_CLEARANCE = 40;

interface ScrollScreenProps {
  title?: string;
  /** Replaces the default top bar. */
  header?: ReactNode;
  hasDarkHeader?: boolean;
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** The index of a child that stays at the top while the rest scrolls. */
  stickyChildIndex?: number;
  children?: ReactNode;
}

/** A scrolling screen whose focused input and bottom bar stay above the keyboard. */
export function ScrollScreen(props: ScrollScreenProps): ReactNode {
  const { title, header, hasDarkHeader, footer, contentStyle, scrollRef, children } = props;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      header={header ?? <TopBar title={title} />}
      hasDarkHeader={hasDarkHeader}
      footer={footer}
      isFooterAboveKeyboard
      onFooterHeightChange={setFooterHeight}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        stickyHeaderIndices={props.stickyChildIndex === undefined ? [] : [props.stickyChildIndex]}
        bottomOffset={footerHeight + INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
