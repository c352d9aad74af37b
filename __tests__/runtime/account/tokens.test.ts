import { eventually } from '../../../test/eventually';
import { linkedPhone, Phone } from '../../../test/phone';
import { callDirectly } from '../../../test/server';
import {
  control,
  createTraktAccount,
  fillerMovies,
} from '../../../test/standIn';

const REFRESHES = 'POST /trakt-auth/oauth/token';

test('two phones that sync as the token expires cause one refresh, and stay linked', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 2 });
  const second = await new Phone().launch().link(trakt);
  const [one, other] = await fillerMovies(2);
  await control('expireAccessTokens', trakt.username);

  phone.app.library.rate(one, 1);
  second.app.library.rate(other, 2);
  await Promise.all([phone.untilAllSent(), second.untilAllSent()]);

  expect(await trakt.requests(REFRESHES)).toHaveLength(1);
  expect([phone.rating(one), second.rating(other)]).toEqual([
    '1 synced',
    '2 synced',
  ]);
});

test('a 503 on the refresh leaves the account linked', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  await control('expireAccessTokens', trakt.username);
  const endOutage = await trakt.fault({ match: REFRESHES, effect: 'refuse' });
  phone.app.library.rate(movie, 2);
  await eventually(() => expect(phone.rating(movie)).toBe('2 failed'));

  await endOutage();
  phone.device.moveTo('foreground');

  await eventually(() => expect(phone.rating(movie)).toBe('2 synced'));
});

test('a refused refresh is answered with a 401', async () => {
  const { phone, trakt } = await linkedPhone();
  phone.app.stop();
  await control('revokeAccess', trakt.username);

  const request = {
    uid: phone.uid,
    installationId: 'test',
    sentAt: Date.now(),
    changes: [],
  };

  expect(await callDirectly(phone, 'syncAccount', request)).toMatchObject({
    status: 401,
    reason: 'linkExpired',
  });
});

describe('when the refresh is refused with five changes queued', () => {
  async function loseLink() {
    const { phone, trakt } = await linkedPhone({ ratings: 1 });
    await control('revokeAccess', trakt.username);
    (await fillerMovies(5)).forEach(movie =>
      phone.app.library.addTo('collection', movie),
    );
    await eventually(() => expect(phone.firebase.auth.currentUser).toBeNull());
    return { phone: phone.launch(), trakt };
  }

  test('the phone is unlinked and has the Link Account prompt to show', async () => {
    const { phone } = await loseLink();

    expect(phone.session).toEqual({ account: null, linkWasLost: true });
    expect(phone.shelf('ratings')).toEqual([]);
  });

  test('linking the same account again delivers all five', async () => {
    const { phone, trakt } = await loseLink();

    await phone.link(trakt);

    expect((await trakt.read()).collection).toHaveLength(5);
  });

  test('another account gets none of them', async () => {
    const { phone } = await loseLink();
    const another = await createTraktAccount();

    await phone.link(another);

    expect((await another.read()).collection).toEqual([]);
    expect(phone.shelf('collection')).toEqual([]);
  });
});
