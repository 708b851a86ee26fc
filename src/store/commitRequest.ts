import { upsertRequest } from '@/database/requestRepository';
import { runTransaction } from '@/database/transaction';
import type { CommemorativeRequest } from '@/domain/request';

import { getRequest, getTimestamp, putRequest, type StoreContext } from './context';

interface CommitOptions {
  /** A change that becomes visible only if the write succeeds. It must be a pure function. */
  transformRequest?: (request: CommemorativeRequest) => CommemorativeRequest;
  writeRelatedRows?: () => Promise<void>;
}

/** Writes a request with its pending edits in one transaction. The caller holds the queue. */
export async function commitRequest(
  context: StoreContext,
  requestId: string,
  { transformRequest = (request) => request, writeRelatedRows }: CommitOptions = {},
): Promise<void> {
  const requestBeforeWrite = getRequest(context, requestId);
  await runTransaction(context.connection, async () => {
    await upsertRequest(context.connection, transformRequest(requestBeforeWrite));
    await writeRelatedRows?.();
  });

  // An edit made during the write is kept, and stays pending until its own autosave.
  const requestAfterWrite = getRequest(context, requestId);
  const isSaved = requestAfterWrite === requestBeforeWrite;
  putRequest(
    context,
    transformRequest(requestAfterWrite),
    isSaved ? { status: 'saved', savedAt: getTimestamp() } : { status: 'pending' },
  );
}
