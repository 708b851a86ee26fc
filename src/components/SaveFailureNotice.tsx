import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/useAppStore';
import { createStylesHook } from '@/hooks/useColors';
import { selectSaveFailure } from '@/store/state';
import { WRITE_FAILURE_MESSAGES } from '@/store/writeFailure';

import { Notice } from './ui/Notice';

export function SaveFailureNotice(): ReactNode {
  const styles = useStyles();
  const failure = useAppState(selectSaveFailure);
  if (!failure) return null;

  const message = `${WRITE_FAILURE_MESSAGES[failure]} Keep the app open to retry.`;
  return (
    <View style={styles.container}>
      <Notice tone="error" title="Not saved" message={message} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
