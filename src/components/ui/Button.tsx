import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { CONTROL_HEIGHT, LIMITED_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const PALETTES: Record<Variant | 'disabled', Record<'fill' | 'border' | 'text', ColorToken>> = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surface', border: 'primary', text: 'primary' },
  destructive: { fill: 'destructive', border: 'destructive', text: 'onDestructive' },
  disabled: { fill: 'divider', border: 'divider', text: 'textSecondary' },
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isDisabled, isBusy } = props;
  const colors = useColors();
  const { fill, border, text } = PALETTES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={text} />}
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        color={text}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Places buttons side by side, or stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
});
