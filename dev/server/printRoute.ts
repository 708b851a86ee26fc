import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Browser } from 'playwright-core';

import { launchChromium, printHtml } from './chromium';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

let browser: Browser | undefined;

async function respondWithPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
  try {
    const html = await text(request);
    if (!browser?.isConnected()) browser = await launchChromium();
    response.end((await printHtml(browser, html)).toString('base64'));
  } catch (error) {
    console.error(String(error));
    response.writeHead(500).end(String(error));
  }
}

/** Adds `POST /print`, which takes HTML from the preview's own origin and returns a base64 PDF. */
export function addPrintRoute(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    const isSameOrigin = request.headers.origin === `http://${request.headers.host}`;
    if (request.method === 'POST' && request.url === '/print' && isSameOrigin) {
      void respondWithPdf(request, response);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}
