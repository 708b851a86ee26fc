import type { FileStorage } from '@/services/types';

import type { StoreContext } from './context';

// Layout: requests/<request id>/<file id>/<file name>. Each signature and each PDF has its own
// directory, so a replacement never overwrites the file that the database still refers to.
export const REQUESTS_DIRECTORY = 'requests';
/** Holds images handed to the share sheet, which a recipient may read after the sheet closes. */
export const SHARED_DIRECTORY = 'shared';

export function getRequestDirectory(requestId: string): string {
  return `${REQUESTS_DIRECTORY}/${requestId}`;
}

export function createFilePath(context: StoreContext, requestId: string, name: string): string {
  return `${getRequestDirectory(requestId)}/${context.services.createId()}/${name}`;
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Removes a file that no row refers to. On failure, the next launch removes it as an orphan. */
export async function discardFile(files: FileStorage, path: string | null): Promise<void> {
  if (path) await files.remove(getParentDirectory(path)).catch(() => undefined);
}

export async function removeTemporaryCopies(files: FileStorage): Promise<void> {
  await files.remove(SHARED_DIRECTORY);
  await files.clearTemporaryFiles();
}

async function removeOrphansOfRequest(context: StoreContext, requestId: string): Promise<void> {
  const { files } = context.services;
  const directory = getRequestDirectory(requestId);
  const request = context.state.getState().requests[requestId];
  if (!request) return files.remove(directory);

  const referencedPaths = [request.pdfPath, request.signature?.pngPath];
  for (const name of await files.listNames(directory)) {
    const path = `${directory}/${name}`;
    const isReferenced = referencedPaths.some((filePath) => filePath?.startsWith(`${path}/`));
    if (!isReferenced) await files.remove(path);
  }
}

/** Does nothing while a request is unreadable, because its rows may refer to any file. */
export async function removeOrphanFiles(context: StoreContext): Promise<void> {
  if (context.state.getState().unreadableRequestIds.length > 0) return;
  for (const requestId of await context.services.files.listNames(REQUESTS_DIRECTORY)) {
    // One queue entry for each request, so that a save never waits for the whole scan.
    await context.queue.runExclusive(() => removeOrphansOfRequest(context, requestId));
  }
}
