import {
  type BrowserContextOptions,
  chromium,
  type Page,
} from 'playwright-core';
import { HOST } from '../addresses';
import { requireProgram } from '../backend/prerequisites';

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    requireProgram('Chromium', 'chromium', 'chromium-browser', 'google-chrome')
  );
}

/** A page of phone size that can reach nothing but this computer. */
export async function openPhonePage(
  executablePath: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const browser = await chromium.launch({
    executablePath,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      '--no-proxy-server',
    ],
    // `runScript` handles Ctrl-C, after it has stopped the emulators.
    handleSIGINT: false,
  });
  return browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...options,
  });
}
