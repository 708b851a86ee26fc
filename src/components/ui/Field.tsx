import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="alert-circle" size={16} color="error" />
      </View>
      <Text variant="secondaryMedium" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** A label above a control and a line reserved below it, so that an error never moves the form. */
export function Field({ label, error, style, children }: FieldProps): ReactNode {
  return (
    <View style={style}>
      {!!label && (
        <Text variant="label" style={styles.label} aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <View style={styles.errorSlot}>{!!error && <FieldError message={error} />}</View>
    </View>
  );
}

/** Returns the style of the outline that text inputs and selectors share. */
export function useInputOutline(isFocused: boolean, isInvalid: boolean): StyleProp<ViewStyle> {
  const outlineStyles = useOutlineStyles();
  return [
    outlineStyles.outline,
    isFocused && outlineStyles.focused,
    isInvalid && outlineStyles.invalid,
  ];
}

const useOutlineStyles = createStylesHook((colors) => ({
  outline: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
  errorSlot: { minHeight: 28 },
  error: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.xs },
  errorIcon: { paddingTop: 1 },
  errorText: { flex: 1 },
});
