import { describeRequest } from '@/domain/labels';

import { useAppStore } from './useAppStore';
import { useConfirmedDeletion } from './useConfirmedDeletion';

/** Returns a function that deletes a request after confirmation, and resolves with true if it did. */
export function useRequestDeletion(
  animateRemoval?: () => Promise<void>,
): (requestId: string) => Promise<boolean> {
  const store = useAppStore();
  const confirmDeletion = useConfirmedDeletion();
  return (requestId) => {
    const request = store.getState().requests[requestId];
    const description = request ? describeRequest(request) : 'request that couldn’t be opened';
    return confirmDeletion({
      title: 'Delete this request?',
      message: `This removes the ${description} from this phone, with any signature and PDF. You can’t undo it.`,
      confirmLabel: 'Delete',
      successMessage: 'Request deleted',
      async deleteData() {
        await animateRemoval?.();
        return store.deleteRequest(requestId);
      },
    });
  };
}
