import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { formatRecentTime } from '@/domain/dates';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppStore';
import type { SaveState } from '@/store/state';

function describeSaveState(saveState: SaveState): { icon: IconName; label: string } {
  switch (saveState.status) {
    case 'saved':
      return {
        icon: 'checkmark-done',
        label: `Saved ${formatRecentTime(saveState.savedAt, new Date())}`,
      };
    case 'pending':
      return { icon: 'sync-outline', label: 'Saving…' };
    case 'failed':
      return { icon: 'alert-circle', label: 'Not saved' };
  }
}

export function SaveIndicator({ requestId }: { requestId: string }): ReactNode {
  const saveState = useAppState((state) => state.saveStates[requestId]);
  const description = saveState && describeSaveState(saveState);
  useAnnouncement(saveState?.status === 'saved' ? description?.label : null);
  if (!description) return null;

  return (
    <View style={styles.indicator}>
      <Icon name={description.icon} size={16} color="onHeaderSecondary" />
      <Text
        variant="secondary"
        color="onHeaderSecondary"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {description.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
