import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { CommemorativeRequest } from '@/domain/request';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useRequestDeletion } from '@/hooks/useRequestDeletion';
import type { RootNavigation } from '@/navigation/routes';
import { describeWriteFailure } from '@/store/writeFailure';

import { RenameForm } from './RenameForm';

export function RequestMenu({ request }: { request: CommemorativeRequest }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();
  const { showSnackbar } = useFeedback();
  const deleteRequest = useRequestDeletion();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const { runAction: duplicateRequest } = useAsyncAction(
    async () => {
      closeSheet();
      const requestId = await store.createRequest(request);
      navigation.replace('Overview', { requestId });
      showSnackbar({ message: 'This is your copy. It needs its own signature.' });
    },
    (error) => showSnackbar({ message: `No copy was made. ${describeWriteFailure(error)}` }),
  );

  async function handleDelete(): Promise<void> {
    closeSheet();
    if (await deleteRequest(request.id)) navigation.popTo('Requests');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="onHeader"
        accessibilityLabel="Request options"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title="Request options" onClose={closeSheet}>
          <Row
            icon="pricetag-outline"
            title="Rename"
            subtitle={request.label || 'Add a label that only you see'}
            trailing={null}
            onPress={() => setOpenSheet('rename')}
          />
          <Row
            icon="copy-outline"
            title="Duplicate"
            subtitle="The City takes one application for each tree or bench"
            trailing={null}
            onPress={duplicateRequest}
          />
          <Row
            icon="trash-outline"
            title="Delete"
            titleColor="error"
            trailing={null}
            onPress={handleDelete}
          />
        </Sheet>
      )}
      {openSheet === 'rename' && (
        <Sheet title="Rename this request" onClose={closeSheet}>
          <RenameForm request={request} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
