import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/useAppStore';
import { useRequestDeletion } from '@/hooks/useRequestDeletion';

import { Collapsible } from './Collapsible';
import { RequestCard } from './RequestCard';
import { SwipeToDelete } from './SwipeToDelete';
import { UnreadableRequestCard } from './UnreadableRequestCard';

export function RequestListItem({ requestId }: { requestId: string }): ReactNode {
  const request = useAppState((state) => state.requests[requestId]);
  // An id rather than a flag, because the list recycles this component for other requests.
  const [collapsedId, setCollapsedId] = useState<string | null>(null);

  const deleteRequest = useRequestDeletion(() => {
    setCollapsedId(requestId);
    return new Promise((resolve) => setTimeout(resolve, MOTION_DURATION_MS));
  });

  async function handleDelete(): Promise<void> {
    await deleteRequest(requestId);
    setCollapsedId(null);
  }

  return (
    <Collapsible isCollapsed={collapsedId === requestId}>
      <View style={styles.item}>
        {request ? (
          <SwipeToDelete itemId={requestId} onDelete={handleDelete}>
            <RequestCard request={request} onDelete={handleDelete} />
          </SwipeToDelete>
        ) : (
          <UnreadableRequestCard onDelete={handleDelete} />
        )}
      </View>
    </Collapsible>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
