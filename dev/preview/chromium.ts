import { chromium, type Page } from 'playwright-core';
import { HOST } from '../addresses';
import { requireProgram } from '../backend/prerequisites';

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    requireProgram('Chromium', 'chromium', 'chromium-browser', 'google-chrome')
  );
}

/** A page of phone size that can reach nothing but this computer. */
export async function openPhonePage(executablePath: string): Promise<Page> {
  const browser = await chromium.launch({
    executablePath,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      '--no-proxy-server',
    ],
    // `runScript` handles Ctrl-C, after it has stopped the emulators.
    handleSIGINT: false,
  });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  });
  // The first load waits for Vite to bundle the libraries.
  page.setDefaultTimeout(120_000);
  return page;
}

export function tap(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

export function see(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .waitFor();
}
