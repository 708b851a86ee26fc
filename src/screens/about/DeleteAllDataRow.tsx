import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatCount } from '@/domain/text';
import { useAppStore } from '@/hooks/useAppStore';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import type { RootNavigation } from '@/navigation/routes';
import type { AppState } from '@/store/state';

function describeStoredData({ requests, unreadableRequestIds }: AppState): string {
  const readableRequests = Object.values(requests);
  return [
    formatCount(readableRequests.length + unreadableRequestIds.length, 'request'),
    formatCount(readableRequests.filter(({ signature }) => signature).length, 'signature'),
    formatCount(readableRequests.filter(({ pdfPath }) => pdfPath).length, 'PDF'),
  ].join(', ');
}

export function DeleteAllDataRow(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();
  const confirmDeletion = useConfirmedDeletion();

  async function deleteAllData(): Promise<void> {
    const isDeleted = await confirmDeletion({
      title: 'Delete all data?',
      message: `This removes ${describeStoredData(store.getState())} and your settings from this phone. Copies you have shared are not affected. You can’t undo it.`,
      confirmLabel: 'Delete all',
      successMessage: 'All data deleted',
      deleteData: store.deleteAllData,
    });
    if (isDeleted) navigation.popTo('Requests');
  }

  return (
    <Card>
      <Row
        icon="trash-outline"
        title="Delete all data"
        titleColor="error"
        trailing={null}
        onPress={deleteAllData}
      />
    </Card>
  );
}
