import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { CONTROL_HEIGHT, LIMITED_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { joinPresent } from '@/domain/text';
import { createStylesHook } from '@/hooks/useColors';
import { useFeedback } from '@/hooks/useFeedback';

import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { TextButton } from './TextButton';

// Longer than the platform defaults, because many users read and reach slowly.
const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

/** Shows the message passed to `showSnackbar`. The focused screen mounts it above its bottom bar. */
export function Snackbar(): ReactNode {
  const styles = useStyles();
  const { state, hideSnackbar } = useFeedback();
  const snackbar = useStore(state, (feedback) => feedback.snackbar);

  useEffect(() => {
    if (!snackbar) return;
    const { message, action } = snackbar;
    AccessibilityInfo.announceForAccessibility(joinPresent([message, action?.label], '. '));
    const timer = setTimeout(hideSnackbar, action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, hideSnackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <FadeIn role="alert" style={styles.snackbar}>
      <Text
        variant="secondary"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        color="onInverseSurface"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="inversePrimary"
          maxFontScale={LIMITED_FONT_SCALE}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        />
      )}
    </FadeIn>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
