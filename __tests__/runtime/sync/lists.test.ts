import { setTimeout as sleep } from 'node:timers/promises';
import { linkedPhone, Phone } from '../../../test/phone';
import { fillerMovies } from '../../../test/standIn';

const NOIR = { name: 'Noir', description: '' };

test('a list created and filled offline arrives whole', async () => {
  const { phone, trakt } = await linkedPhone();
  const movies = await fillerMovies(3);
  phone.connectivity.setOnline(false);
  const listId = phone.app.library.saveList(NOIR);
  movies.forEach(movie => phone.app.library.addTo(listId, movie));

  phone.launch().connectivity.setOnline(true);
  await phone.untilAllSent();

  expect((await trakt.read()).lists).toMatchObject([
    { name: 'Noir', movies: movies.map(movie => Number(movie.id)) },
  ]);
});

test('a creation whose reply is lost makes one list', async () => {
  const { phone, trakt } = await linkedPhone();
  await trakt.fault({
    match: 'POST /trakt/users/me/lists$',
    effect: 'loseReply',
    times: 1,
  });

  const id = phone.app.library.saveList(NOIR);
  await phone.untilAllSent();
  await phone.app.sync.refresh();

  expect((await trakt.read()).lists).toHaveLength(1);
  expect(phone.shelf('lists')).toMatchObject([{ entry: { id } }]);
});

test('a list deleted before it was ever sent troubles Trakt with nothing', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);

  phone.app.library.addTo(phone.app.library.saveList(NOIR), movie);
  phone.app.library.remove(phone.shelf('lists')[0].entry);
  await phone.untilAllSent();

  expect(await trakt.requests('POST|DELETE')).toEqual([]);
});

test('deleting a list removes its items from another phone', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  const listId = phone.app.library.saveList(NOIR);
  phone.app.library.addTo(listId, movie);
  await phone.untilAllSent();
  const other = await new Phone().launch().link(trakt);
  expect(other.shelf(listId)).toHaveLength(1);

  phone.app.library.remove(phone.shelf('lists')[0].entry);
  await phone.untilAllSent();
  await other.app.sync.refresh();

  expect([...other.shelf('lists'), ...other.shelf(listId)]).toEqual([]);
});

test('a name that the website took meanwhile is refused, not doubled', async () => {
  const { phone, trakt } = await linkedPhone();
  await trakt.website('createList', ' NOIR ');

  phone.app.library.saveList(NOIR);
  await phone.app.sync.refresh();

  expect(phone.queue).toMatchObject([
    { failure: { reason: 'duplicateListName' } },
  ]);
});

test('lists from Trakt that break our limits still show', async () => {
  const { phone, trakt } = await linkedPhone();
  const names = ['x'.repeat(80), 'Noir', 'noir'];
  for (const name of names) {
    await trakt.website('createList', name, 'y'.repeat(900));
  }

  await phone.app.sync.refresh();

  expect(phone.shelf('lists').map(list => list.entry.name)).toEqual(names);
});

test('editing and emptying a list leaves its TV items untouched', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  const remoteId = await trakt.website('createList', 'Mixed', null, 4);
  await trakt.website('addToList', remoteId, Number(movie.id));
  await phone.app.sync.refresh();
  const [{ entry: list }] = phone.shelf('lists');

  phone.app.library.remove(phone.find(list.id, movie).entry);
  phone.app.library.saveList(NOIR, list);
  await phone.untilAllSent();

  expect((await trakt.read()).lists).toMatchObject([
    { name: 'Noir', movies: [], showCount: 4 },
  ]);
});

test('an addition to a list that the website deleted fails with that reason', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  const remoteId = await trakt.website('createList', 'Short-lived');
  await phone.app.sync.refresh();
  await trakt.website('deleteList', remoteId);

  phone.app.library.addTo(phone.shelf('lists')[0].entry.id, movie);
  await phone.app.sync.refresh();

  expect(phone.queue).toMatchObject([{ failure: { reason: 'listMissing' } }]);
});

test('an older deletion does not destroy what the website added to the list since', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  const remoteId = await trakt.website('createList', 'Growing');
  await phone.app.sync.refresh();
  phone.connectivity.setOnline(false);
  phone.app.library.remove(phone.shelf('lists')[0].entry);
  // Trakt's stamps count whole seconds.
  await sleep(1000);
  await trakt.website('addToList', remoteId, Number(movie.id));

  phone.connectivity.setOnline(true);
  await phone.untilAllSent();

  expect((await trakt.read()).lists).toHaveLength(1);
});

test('a list that Trakt cannot serve does not hold up a rating', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  await trakt.website('createList', 'Broken');
  await trakt.fault({ match: '/items/movie', effect: 'refuse', status: 500 });

  phone.app.library.rate(movie, 2);
  await phone.untilAllSent();

  expect(phone.rating(movie)).toBe('2 synced');
});

test('a website change to one list arrives after a sync that looked only at another', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  // Young stamps are read again anyway, which would hide the fault.
  const letStampsSettle = () => sleep(2100);
  const remoteIds = [
    await trakt.website('createList', 'Touched'),
    await trakt.website('createList', 'Untouched'),
  ];
  await letStampsSettle();
  await phone.app.sync.refresh();
  const [touched, untouched] = phone.shelf('lists');
  phone.connectivity.setOnline(false);
  phone.app.library.remove(touched.entry);
  await sleep(1000);
  for (const remoteId of remoteIds) {
    await trakt.website('addToList', remoteId, Number(movie.id));
  }
  await letStampsSettle();

  phone.connectivity.setOnline(true);
  await phone.app.sync.refresh();

  expect(phone.shelf(untouched.entry.id)).toHaveLength(1);
});
