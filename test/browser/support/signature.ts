import { PAD_SIZE } from '@/domain/signaturePad';

import { SAMPLE_STROKES } from '../../../dev/samples/strokes';

export function getPad(page) {
  return page.getByRole('img', { name: /^Signature pad/ });
}

/** Returns a function from the pad's logical coordinates to the page's, in either orientation. */
export async function createPageMapper(page) {
  // A trial click waits until the screen's transition has ended.
  await getPad(page).click({ trial: true });
  const box = await getPad(page).boundingBox();
  const scale = Math.max(box.width, box.height) / PAD_SIZE.width;
  return box.width > box.height
    ? ({ x, y }) => ({ x: box.x + x * scale, y: box.y + y * scale })
    : ({ x, y }) => ({ x: box.x + box.width - y * scale, y: box.y + x * scale });
}

/** Draws `strokes` on the open pad with touch input. It does not save. */
export async function drawSignature(page, strokes = SAMPLE_STROKES) {
  const toPagePosition = await createPageMapper(page);
  const session = await page.context().newCDPSession(page);
  for (const stroke of strokes) {
    for (const [index, point] of stroke.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [toPagePosition(point)],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await session.detach();
}
