import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const name of configuredPath ? [configuredPath] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is ${configuredPath}, which is not an executable file.`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

export function openPrintPage(browser: Browser): Promise<Page> {
  return browser.newPage({ javaScriptEnabled: false, offline: true });
}

/** Prints `html` as the phone does: Letter size, no margins, no backgrounds. */
export async function printInPage(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ format: 'Letter' });
}

export async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await openPrintPage(browser);
  return printInPage(page, html).finally(() => page.close());
}
