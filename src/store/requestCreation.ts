import { upsertRequest } from '@/database/requestRepository';
import { upsertSettings } from '@/database/settingsRepository';
import { runTransaction } from '@/database/transaction';
import { createDraft, type DraftContent } from '@/domain/drafts';

import { getTimestamp, putRequest, type StoreContext } from './context';

export function createRequest(context: StoreContext, content: DraftContent): Promise<string> {
  const { connection, queue, services, state } = context;
  return queue.runExclusive(async () => {
    const request = createDraft(services.createId(), content, getTimestamp());
    const settings = { ...state.getState().settings, disclaimerAcknowledged: true };
    await runTransaction(connection, async () => {
      await upsertRequest(connection, request);
      await upsertSettings(connection, settings);
    });

    putRequest(context, request, { status: 'saved', savedAt: getTimestamp() });
    state.setState(({ requestIds }) => ({ requestIds: [request.id, ...requestIds], settings }));
    return request.id;
  });
}
