import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import type { Answer } from '@/domain/answers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';

import { AnswerText } from './AnswerText';
import { Icon, type IconName } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const RESULT_DURATION_MS = 4000;

const COPY_STATES = {
  idle: { label: 'Copy', icon: 'copy-outline', color: 'primary' },
  copied: { label: 'Copied', icon: 'checkmark-circle', color: 'success' },
  failed: { label: 'Not copied', icon: 'alert-circle', color: 'error' },
} satisfies Record<string, { label: string; icon: IconName; color: ColorToken }>;

/** Copies its value when pressed. The result shows in the row, since a sheet covers a snackbar. */
export function CopyRow(answer: Answer): ReactNode {
  const { clipboard } = useServices();
  const [copyState, setCopyState] = useState<keyof typeof COPY_STATES>('idle');
  const { label, icon, color } = COPY_STATES[copyState];
  useAnnouncement(copyState === 'idle' ? null : label);

  useEffect(() => {
    if (copyState === 'idle') return;
    const timer = setTimeout(() => setCopyState('idle'), RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copyState]);

  function copyValue(): void {
    clipboard.copyText(answer.value).then(
      () => setCopyState('copied'),
      () => setCopyState('failed'),
    );
  }

  return (
    <Touchable
      accessibilityLabel={`Copy ${answer.label}, ${answer.value}`}
      onPress={copyValue}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AnswerText {...answer} />
      </View>
      <View style={styles.action}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="badge" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  action: { minWidth: 44, alignItems: 'center', gap: 2 },
});
