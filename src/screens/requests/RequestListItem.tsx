import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/useAppStore';
import { useRequestDeletion } from '@/hooks/useRequestDeletion';

import { RequestCard } from './RequestCard';
import { SwipeToDelete } from './SwipeToDelete';
import { UnreadableRequestCard } from './UnreadableRequestCard';

export function RequestListItem({ requestId }: { requestId: string }): ReactNode {
  const request = useAppState((state) => state.requests[requestId]);
  const deleteRequest = useRequestDeletion();
  const handleDelete = (): void => void deleteRequest(requestId);

  return (
    <View style={styles.item}>
      {request ? (
        <SwipeToDelete itemId={requestId} onDelete={handleDelete}>
          <RequestCard request={request} onDelete={handleDelete} />
        </SwipeToDelete>
      ) : (
        <UnreadableRequestCard onDelete={handleDelete} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
