import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LANGUAGES, SHOWTIMES_COUNTRIES } from '../contract/locale';
import { CUSTOM_LIST_SORTS, DEFAULT_SETTINGS } from '../contract/settings';

const USER = 'users/owner';
const LIBRARY = [
  'ratings/1',
  'items/watchlist:1',
  'lists/list-1',
  'checkins/current',
].map(path => `${USER}/${path}`);
const SERVER_ONLY = [
  `${USER}/private/trakt`,
  `${USER}/usage/1`,
  'locks/owner',
  'linkAttempts/a',
  'purchases/a',
  'cache/a',
  'movieIds/1',
  'releases/1',
  'jobs/weekly',
];
const STRANGERS = ['another user', 'an anonymous user', 'nobody'];
const EVERYONE = ['the owner', ...STRANGERS];
const DENIED = { code: 'permission-denied' };

let emulator;
let as;

beforeAll(async () => {
  // The SDK logs each refusal, and refusals are what these tests are after.
  setLogLevel('silent');
  emulator = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const anonymous = { firebase: { sign_in_provider: 'anonymous' } };
  as = {
    'the owner': emulator.authenticatedContext('owner').firestore(),
    'another user': emulator.authenticatedContext('other').firestore(),
    'an anonymous user': emulator
      .authenticatedContext('guest', anonymous)
      .firestore(),
    nobody: emulator.unauthenticatedContext().firestore(),
  };
  await emulator.withSecurityRulesDisabled(async server => {
    const db = server.firestore();
    await db
      .doc(USER)
      .set({ linked: true, revision: 1, entitlement: { isPro: false } });
    await Promise.all(
      [...LIBRARY, ...SERVER_ONLY].map(path => db.doc(path).set({ value: 1 })),
    );
  });
});

afterAll(() => emulator.cleanup());

describe.each([USER, ...LIBRARY])('%s', path => {
  test('is read by the owner', async () => {
    expect((await as['the owner'].doc(path).get()).exists).toBe(true);
  });

  test.each(STRANGERS)('is not read by %s', async who => {
    await expect(as[who].doc(path).get()).rejects.toMatchObject(DENIED);
  });
});

describe.each(SERVER_ONLY)('%s', path => {
  test.each(EVERYONE)('is not read by %s', async who => {
    await expect(as[who].doc(path).get()).rejects.toMatchObject(DENIED);
  });
});

describe.each([USER, ...LIBRARY, ...SERVER_ONLY])('%s', path => {
  test.each(EVERYONE)('is not replaced by %s', async who => {
    await expect(as[who].doc(path).set({ settings: {} })).rejects.toMatchObject(
      DENIED,
    );
  });

  test.each(EVERYONE)('is not deleted by %s', async who => {
    await expect(as[who].doc(path).delete()).rejects.toMatchObject(DENIED);
  });
});

test.each([
  { settings: DEFAULT_SETTINGS },
  {
    'settings.hiddenListIds': [
      'list-1',
      'list-0b0f6c1e-5f0a-4c5e-9d55-0123456789ab',
    ],
  },
  ...LANGUAGES.map(language => ({ 'settings.language': language })),
  ...SHOWTIMES_COUNTRIES.map(country => ({
    'settings.showtimesCountry': country,
  })),
  ...CUSTOM_LIST_SORTS.map(sort => ({ 'settings.customListSort': sort })),
  { pushToken: 'an-installation' },
])('the owner may write %j', async fields => {
  await expect(
    as['the owner'].doc(USER).update(fields),
  ).resolves.toBeUndefined();
});

test.each([
  { 'entitlement.isPro': true },
  { role: 'admin' },
  { 'settings.isPro': true },
  { 'settings.notifyHour': 9, 'entitlement.isPro': true },
  { revision: 2 },
  { linked: false },
  { settings: 'none' },
  { 'settings.notifyHour': 24 },
  { 'settings.notifyWeekday': 1.5 },
  { 'settings.showReleaseDate': 'yes' },
  { 'settings.language': 'tlh' },
  { 'settings.showtimesCountry': 'JP' },
  { 'settings.hiddenListIds': ['watchlist'] },
  { pushToken: 'x'.repeat(65) },
])('the owner may not write %j', async fields => {
  await expect(as['the owner'].doc(USER).update(fields)).rejects.toMatchObject(
    DENIED,
  );
});

test.each(STRANGERS)(
  'the owner’s settings are not written by %s',
  async who => {
    await expect(
      as[who].doc(USER).update({ settings: {} }),
    ).rejects.toMatchObject(DENIED);
  },
);

test('a new user cannot create their own document with Pro in it', async () => {
  const own = as['an anonymous user'].doc('users/guest');
  await expect(own.set({ entitlement: { isPro: true } })).rejects.toMatchObject(
    DENIED,
  );
});

test('a user cannot list the users', async () => {
  await expect(as['the owner'].collection('users').get()).rejects.toMatchObject(
    DENIED,
  );
});
