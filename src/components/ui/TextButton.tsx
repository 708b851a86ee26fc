import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  color?: ColorToken;
  maxFontScale?: number;
}

export function TextButton(props: TextButtonProps): ReactNode {
  const { label, onPress, accessibilityLabel = label, color = 'primary' } = props;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={props.maxFontScale ?? MAX_FONT_SCALE}
        color={color}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
