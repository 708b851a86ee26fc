import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A pill for a filter, a suggestion or a secondary action. */
export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, icon, trailingIcon, isSelected, isDisabled, ...accessibility } = props;
  const styles = useStyles();
  const enabledColor = isSelected ? 'onPrimary' : 'primary';
  const color = isDisabled ? 'outline' : enabledColor;
  return (
    <Touchable
      {...accessibility}
      accessibilityLabel={props.accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <Text variant="secondaryMedium" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
