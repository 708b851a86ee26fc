import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';
import { useFeedback } from '@/hooks/useFeedback';

import { Button, ButtonRow } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the question passed to `requestConfirmation`. Mounted once, at the root. */
export function ConfirmationDialog(): ReactNode {
  const styles = useStyles();
  const { state, answerConfirmation } = useFeedback();
  const confirmation = useStore(state, (feedback) => feedback.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Overlay
      accessibilityLabel={title}
      onClose={() => answerConfirmation(false)}
      wrapperStyle={styles.wrapper}
      surfaceStyle={styles.surface}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="name">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </ScrollView>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => answerConfirmation(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  wrapper: { padding: SPACING.lg },
  surface: { borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  content: { gap: SPACING.sm, padding: 20, paddingBottom: SPACING.md },
  buttons: { padding: 20, paddingTop: SPACING.sm },
}));
