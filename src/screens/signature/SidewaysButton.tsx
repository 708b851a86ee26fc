import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import type { Size } from '@/domain/signaturePad';
import { useColors } from '@/hooks/useColors';

import { SidewaysView } from './SidewaysView';

export const SIDEWAYS_BUTTON_SIZE: Size = { width: 66, height: 116 };

interface SidewaysButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function SidewaysButton(props: SidewaysButtonProps): ReactNode {
  const { label, accessibilityLabel = label, icon, onPress, isPrimary, isDisabled, isBusy } = props;
  const colors = useColors();
  const enabledColor = isPrimary ? 'onPrimary' : 'primary';
  const color = isDisabled ? 'outline' : enabledColor;
  const backgroundColor = isPrimary ? colors.primary : colors.surface;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, boxShadow: `0 0 0 1px ${colors.divider}` }]}
    >
      <SidewaysView parentSize={SIDEWAYS_BUTTON_SIZE} style={styles.content}>
        {isBusy ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          <Icon name={icon} size={20} color={color} />
        )}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </SidewaysView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...SIDEWAYS_BUTTON_SIZE, borderRadius: RADIUS.sheet },
  content: { alignItems: 'center', justifyContent: 'center' },
});
