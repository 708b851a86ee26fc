import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createRequestHtml } from '@/pdf/createRequestHtml';

import { BENCH_CONTENT } from './samples/contents';
import { createSignedRequest } from './samples/signedRequest';
import { SAMPLE_STROKES } from './samples/strokes';
import { launchChromium, printHtml } from './server/chromium';

const OUTPUT_PATH = 'docs/sample-request.pdf';

async function writeSamplePdf(): Promise<void> {
  const html = createRequestHtml(createSignedRequest(BENCH_CONTENT), { strokes: SAMPLE_STROKES });
  const browser = await launchChromium();
  const pdfBytes = await printHtml(browser, html).finally(() => browser.close());
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, pdfBytes);
  console.log(`Wrote ${OUTPUT_PATH}`);
}

writeSamplePdf().catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
