import assert from 'node:assert/strict';
import { TEST_PORTS, urlOf } from '../addresses';
import { startBackend } from '../backend/backend';
import { runScript } from '../backend/processes';
import { findChromium, openPhonePage, see, tap } from '../preview/chromium';
import { startPreview } from '../preview/server';

runScript(async () => {
  const chromium = findChromium();
  await startBackend(TEST_PORTS);
  await startPreview(TEST_PORTS);
  const page = await openPhonePage(chromium);
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));

  await page.goto(urlOf(TEST_PORTS.preview));
  await tap(page, /^Inception/);
  await see(page, 'Directed by Christopher Nolan');
  console.log('✓ opens a film');

  await tap(page, 'Rate');
  await tap(page, 'Link Trakt account');
  await page.frameLocator('iframe').getByText('at its limits').click();
  await see(page, 'Rate this movie');
  console.log('✓ links a test login, and resumes rating');

  await tap(page, '8, Great', 'radio');
  await tap(page, 'Save');
  await see(page, 'Your rating: 8');
  await see(page, 'Synced');
  const account = await fetch(
    `${urlOf(TEST_PORTS.standIn)}/accounts/at_the_limit`,
  );
  assert.match(await account.text(), /Inception: 8/);
  console.log('✓ shows the 8 on Details, and delivers it to Trakt');

  await page.reload();
  await tap(page, 'Lists', 'tab');
  await tap(page, /^Ratings/);
  await page.getByLabel(/^Rated 8.*Inception/).hover();
  console.log('✓ has the 8 in Ratings after a restart');

  const row = await page.getByTestId('movie-row').boundingBox();
  await page.mouse.down();
  await page.mouse.move(10, row!.y + row!.height / 2, { steps: 20 });
  await page.mouse.up();
  await see(page, 'Rating of Inception removed');
  console.log('✓ removes it with a swipe');

  assert.deepEqual(pageErrors, []);
  await page.context().browser()?.close();
  return 0;
});
