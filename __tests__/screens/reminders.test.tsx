import { screen } from '@testing-library/react-native';
import { eventually } from '../../test/eventually';
import { phoneRemindedOf } from '../../test/reminders';
import {
  openTab,
  rowTitles,
  showApp,
  showLinkedApp,
  tap,
  untilGone,
} from '../../test/screens';
import { addMovie, daysFromNow, opensOn } from '../../test/standIn';

async function phoneWithReleases() {
  const onDisc = {
    releases: [{ country: 'US', type: 5, date: daysFromNow(40) }],
  };
  return phoneRemindedOf(
    await addMovie('Later On Disc', onDisc),
    await addMovie('Soon In Cinemas', opensOn(daysFromNow(3))),
  );
}

async function denyPermission() {
  const phone = showApp();
  phone.push.system.allows = false;
  await tap('Settings');
  await tap('Weekly reminder', 'switch');
  await screen.findByText('Enable in system settings');
  return phone;
}

test('a tap on the notification opens This Week, from a cold start and offline', async () => {
  const { phone } = await phoneWithReleases();
  phone.app.stop();
  phone.connectivity.setOnline(false);

  phone.push.system.tap();
  showApp(phone.launch());

  expect(await screen.findByText('Coming later')).toBeVisible();
  expect(rowTitles()).toEqual(['Soon In Cinemas', 'Later On Disc']);
});

test('This Week is reached from the Watchlist, and labels each kind of release', async () => {
  showApp((await phoneWithReleases()).phone);

  await openTab('Lists');
  await tap('Watchlist');
  await tap('This Week');

  expect(await screen.findByText('Cinema')).toBeVisible();
  expect(screen.getByText('Disc')).toBeVisible();
});

test('Settings shows when the next reminder comes, what it says and whose dates it uses', async () => {
  const { phone, nextReminder } = await phoneWithReleases();
  showApp(phone);

  await tap('Settings');

  expect(await screen.findByText(/^Next: .*10:00/)).toBeVisible();
  expect(screen.getByText(nextReminder().body)).toBeVisible();
  expect(screen.getByText('Release dates: United States')).toBeVisible();
});

test('permission is asked after the first watchlist addition, and not before', async () => {
  const { phone } = await showLinkedApp();
  await tap(/^Inception/);
  expect(phone.push.calls).not.toContain('requestPermission');

  await tap('Watchlist', 'checkbox');

  await eventually(() =>
    expect(phone.push.calls).toContain('requestPermission'),
  );
});

test('once denied, the toggle opens system settings', async () => {
  const phone = await denyPermission();

  await tap('Weekly reminder', 'switch');

  expect(phone.device.opened).toEqual(['system settings']);
});

test('a permission granted in system settings is noticed on return', async () => {
  const phone = await denyPermission();

  phone.push.system.isPermitted = true;
  phone.device.moveTo('foreground');

  await untilGone('Enable in system settings');
  expect(screen.getByRole('switch', { name: 'Weekly reminder' })).toBeChecked();
});
