import type { StoreContext } from './context';
import { SHARED_DIRECTORY } from './storedFiles';

const PLAQUE_IMAGE_PATH = `${SHARED_DIRECTORY}/Plaque-wording.png`;

export async function sharePlaqueImage(context: StoreContext, pngBase64: string): Promise<void> {
  const { files, sharing } = context.services;
  await context.queue.runExclusive(() => files.writeBase64(PLAQUE_IMAGE_PATH, pngBase64));
  await sharing.shareFile(files.getUri(PLAQUE_IMAGE_PATH), 'image/png');
}
