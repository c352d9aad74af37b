import { screen } from '@testing-library/react-native';
import { openTab, showLinkedApp, tap } from '../../test/screens';
import { fillerMovies } from '../../test/standIn';

async function viewFailedAdditions(count, status) {
  const { phone, trakt } = await showLinkedApp({ isVip: false });
  const endFault = await trakt.fault({
    match: 'POST /trakt/sync',
    effect: 'refuse',
    status,
  });
  (await fillerMovies(count)).forEach(movie =>
    phone.app.library.addTo('collection', movie),
  );
  await openTab('Lists');
  await screen.findByText(/changes? failed/);
  await endFault();
  await tap('View');
  return { phone, trakt };
}

test('a failure is explained in plain words', async () => {
  await viewFailedAdditions(1, 420);

  expect(
    await screen.findByText(/has reached its limit of 1,000/),
  ).toBeOnTheScreen();
});

test('Retry all sends every failed change', async () => {
  const { trakt } = await viewFailedAdditions(2, 503);

  await tap('Retry all');

  await screen.findByText('Everything is synced');
  expect((await trakt.read()).collection).toHaveLength(2);
});

test('Retry sends a change that Trakt refused', async () => {
  const { trakt } = await viewFailedAdditions(1, 420);

  await tap('Retry');

  await screen.findByText('Everything is synced');
  expect((await trakt.read()).collection).toHaveLength(1);
});

test('Discard takes the change out of the library', async () => {
  const { phone } = await viewFailedAdditions(1, 420);

  await tap('Discard');

  expect(phone.shelf('collection')).toEqual([]);
});
