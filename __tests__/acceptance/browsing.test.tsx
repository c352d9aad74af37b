import { screen } from '@testing-library/react-native';
import { restartApp, showApp, showLinkedApp, tap } from '../../test/screens';
import { findMovie } from '../../test/standIn';

test('6. turning on the release date setting adds dates to Discover’s titles', async () => {
  showApp();
  await screen.findByText('Inception');
  expect(screen.queryByText('July 16, 2010')).toBeNull();

  await tap('Settings');
  await tap('Show release date next to title', 'switch');
  await tap('Back');

  expect(await screen.findByText('July 16, 2010')).toBeVisible();
});

test('7. a second check-in offers to replace the first, and does', async () => {
  const { phone, trakt } = await showLinkedApp();
  await phone.app.api.call('checkIn', {
    movieId: (await findMovie('Heat')).id,
    message: '',
  });

  await tap(/^Parasite/);
  await tap('Check in');
  await tap('Confirm');
  await tap('Cancel current check-in and retry');

  expect(await screen.findByText(/^Parasite, until/)).toBeVisible();
  expect((await trakt.read()).checkedInTo).toBe(
    Number((await findMovie('Parasite')).id),
  );
});

test('10. offline, a cached movie opens under the banner and its trailer is unavailable', async () => {
  const phone = showApp();
  await tap(/^Inception/);
  await screen.findByText('Official Trailer');

  phone.connectivity.setOnline(false);
  restartApp(phone);
  await tap(/^Inception/);

  expect(
    await screen.findByText('Directed by Christopher Nolan'),
  ).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
  await tap('Play Official Trailer');
  expect(await screen.findByText('Trailer unavailable')).toBeVisible();
});
