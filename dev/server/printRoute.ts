import { Mutex } from 'async-mutex';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Page } from 'playwright-core';

import { launchChromium, openPrintPage, printInPage } from './chromium';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

// All jobs share one page, because opening a page takes longer than printing.
const printQueue = new Mutex();
let page: Page | undefined;

function printQueued(html: string): Promise<Buffer> {
  return printQueue.runExclusive(async () => {
    try {
      page ??= await openPrintPage(await launchChromium());
      return await printInPage(page, html);
    } catch (error) {
      // The next job starts a new browser.
      await page?.context().browser()?.close();
      page = undefined;
      throw error;
    }
  });
}

async function respondWithPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
  try {
    const pdfBytes = await printQueued(await text(request));
    response.end(pdfBytes.toString('base64'));
  } catch (error) {
    console.error(String(error));
    response.writeHead(500).end(String(error));
  }
}

/** Adds `POST /print`, which takes HTML from the preview's own origin and returns a base64 PDF. */
export function addPrintRoute(metroMiddleware: Middleware): Middleware {
  // Starts Chromium now, so that the first PDF does not wait for it and its absence shows at once.
  printQueued('').catch((error) => console.error(String(error)));

  return (request, response, next) => {
    const isSameOrigin = request.headers.origin === `http://${request.headers.host}`;
    if (request.method === 'POST' && request.url === '/print' && isSameOrigin) {
      void respondWithPdf(request, response);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}
