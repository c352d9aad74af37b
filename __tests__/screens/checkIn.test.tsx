import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../contract/time';
import {
  restartApp,
  showLinkedApp,
  tap,
  typeInto,
  untilGone,
} from '../../test/screens';

async function openSheet() {
  const linked = await showLinkedApp();
  await tap(/^Inception/);
  await tap('Check in');
  return linked;
}

async function checkIn() {
  const linked = await openSheet();
  await tap('Confirm');
  await screen.findByText('Watching now');
  return linked;
}

test('the banner survives a restart, even offline', async () => {
  const { phone } = await checkIn();
  phone.connectivity.setOnline(false);

  restartApp(phone);

  expect(await screen.findByText(/^Inception, until \d/)).toBeVisible();
});

test('the banner goes by itself once the film has run', async () => {
  const { phone } = await checkIn();

  phone.clock.offsetMs = 148 * MINUTE;

  await untilGone('Watching now');
});

test('Cancel ends the check-in on Trakt', async () => {
  const { trakt } = await checkIn();

  await tap('Cancel');

  await untilGone('Watching now');
  expect((await trakt.read()).checkedInTo).toBeNull();
});

test('a message over 280 characters cannot be sent', async () => {
  await openSheet();

  await typeInto('Message (optional)', 'x'.repeat(281));

  expect(screen.getByText('Use 280 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('offline, Confirm is disabled and says why', async () => {
  const { phone } = await openSheet();

  phone.connectivity.setOnline(false);

  expect(
    await screen.findByText('This needs an internet connection.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
