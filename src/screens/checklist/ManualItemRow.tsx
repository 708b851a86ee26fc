import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { IconButton } from '@/components/ui/IconButton';
import { CITY_PROGRAM_URL } from '@/constants/cityProgram';
import { formatRecentTime } from '@/domain/dates';
import type { CommemorativeRequest, ManualItemKey } from '@/domain/request';
import { useAppStore } from '@/hooks/useAppStore';
import { useOpenLink } from '@/hooks/useOpenLink';

const MANUAL_ITEMS: Record<ManualItemKey, { title: string; hint: string }> = {
  guidelinesReviewed: { title: 'Reviewed City guidelines', hint: 'They are on the City’s page' },
  familyConsulted: { title: 'Discussed with family', hint: 'The park, the words, the dates' },
  feesUnderstood: { title: 'Understand fees set by City', hint: 'You pay after the City answers' },
};

interface ManualItemRowProps {
  request: CommemorativeRequest;
  itemKey: ManualItemKey;
}

export function ManualItemRow({ request, itemKey }: ManualItemRowProps): ReactNode {
  const store = useAppStore();
  const openLink = useOpenLink();
  const { title, hint } = MANUAL_ITEMS[itemKey];
  const { [itemKey]: doneAt, ...otherItems } = request.manualItems;

  function toggleItem(): void {
    const manualItems = doneAt
      ? otherItems
      : { ...otherItems, [itemKey]: new Date().toISOString() };
    store.editRequest(request.id, { manualItems });
  }

  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <CheckboxRow
          title={title}
          subtitle={doneAt ? `Ticked ${formatRecentTime(doneAt, new Date())}` : hint}
          isChecked={!!doneAt}
          onPress={toggleItem}
        />
      </View>
      {itemKey === 'guidelinesReviewed' && (
        <IconButton
          icon="open-outline"
          size={22}
          color="primary"
          accessibilityLabel="Read the guidelines on toronto.ca"
          onPress={() => openLink(CITY_PROGRAM_URL)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
});
