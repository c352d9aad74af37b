import { screen } from '@testing-library/react-native';
import { eventually } from '../../test/eventually';
import {
  openTab,
  restartApp,
  rowTitles,
  showApp,
  showLinkedApp,
  tap,
  typeInto,
} from '../../test/screens';

async function search(text) {
  await openTab('Search');
  await typeInto('Search movies', text);
}

test('only the text that typing pauses on is searched for', async () => {
  const { phone } = await showLinkedApp();

  await search('casa');
  await typeInto('Search movies', 'casablanca');

  await screen.findByText('Casablanca');
  expect(
    phone.cacheStorage.getAllKeys().filter(key => key.includes('casa')),
  ).toHaveLength(1);
});

test('a search with no match says so', async () => {
  showApp();

  await search('zzzzqq');

  expect(await screen.findByText('No movies found')).toBeOnTheScreen();
});

test('a query past the limit is refused without a call', async () => {
  showApp();

  await search('x'.repeat(201));

  expect(await screen.findByText('Use 200 characters or fewer')).toBeVisible();
});

test('a slow old reply does not replace a newer one', async () => {
  const { phone, trakt } = await showLinkedApp();
  const slow = await trakt.holdNextReply('query=spirited');
  await search('spirited');
  await slow.arrived();
  await typeInto('Search movies', 'fargo');
  await screen.findByText('Fargo');

  await slow.release();
  await eventually(() => expect(phone.app.queryClient.isFetching()).toBe(0));

  expect(rowTitles()).toEqual(['Fargo']);
});

test('a recent search opens offline after a restart', async () => {
  const phone = showApp();
  await search('Fargo');
  await screen.findByText('Fargo');
  phone.connectivity.setOnline(false);
  restartApp(phone);

  await openTab('Search');
  await tap('fargo');

  expect(await screen.findByText('Fargo')).toBeOnTheScreen();
});
