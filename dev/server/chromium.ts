import { chromium, type Browser } from 'playwright-core';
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

/** Prints `html` as the phone does: Letter size, no margins, no backgrounds, no network. */
export async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'Letter' });
  } finally {
    await page.close();
  }
}
