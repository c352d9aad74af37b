import { CALLABLES } from '../../contract/callables';
import {
  CALLS_PER_WINDOW,
  WINDOW_MS,
} from '../../functions/src/calls/allowance';
import { aChange, aMovie, aRating } from '../../test/builders';
import { linkedPhone, Phone } from '../../test/phone';
import { callDirectly, serverFirestore } from '../../test/server';
import { addMovie, fillerMovies } from '../../test/standIn';

test.each(Object.keys(CALLABLES))(
  '%s refuses a caller with no ID token',
  async name => {
    expect(await callDirectly(null, name, null)).toMatchObject({
      status: 401,
      reason: 'signInRequired',
    });
  },
);

describe('syncAccount', () => {
  async function send(changesFor, fields = {}) {
    const { phone, trakt } = await linkedPhone({ ratings: 2 });
    const [movie, other] = await fillerMovies(2);
    const changes = [aChange(aRating(other, 1)), ...changesFor(movie)];
    const request = {
      uid: phone.uid,
      installationId: 'test',
      sentAt: Date.now(),
      changes,
      ...fields,
    };
    const answer = await callDirectly(phone, 'syncAccount', request);
    return { ...answer, writes: await trakt.requests('POST') };
  }

  test.each([0, 11, 7.5])(
    'refuses a score of %d, and changes nothing',
    async score => {
      expect(await send(movie => [aChange(aRating(movie, score))])).toEqual({
        status: 400,
        reason: 'invalidRequest',
        message: expect.stringContaining('changes[1].entry.score'),
        writes: [],
      });
    },
  );

  test('refuses an oversized batch, and changes nothing', async () => {
    const thousand = Array.from({ length: 1000 }, (_, n) =>
      aChange(aRating(aMovie(n + 1), 5)),
    );

    expect(await send(() => thousand)).toMatchObject({
      status: 400,
      message: expect.stringContaining('1000'),
      writes: [],
    });
  });

  test('refuses a queue that belongs to another account', async () => {
    expect(await send(() => [], { uid: 'someone-else' })).toMatchObject({
      status: 401,
      writes: [],
    });
  });
});

describe('a user who has spent their allowance', () => {
  const requestFor = movie => ({
    movieId: movie.id,
    language: 'en',
    country: 'US',
  });

  async function exhaustedPhone() {
    const phone = new Phone().launch();
    const seen = await addMovie('Seen Before');
    await phone.app.api.call('getMovie', requestFor(seen));
    const usage = serverFirestore().collection(`users/${phone.uid}/usage`);
    const window = Math.floor(Date.now() / WINDOW_MS);
    for (const spent of [window, window + 1]) {
      await usage.doc(String(spent)).set({ calls: CALLS_PER_WINDOW });
    }
    return { phone, seen };
  }

  test('is refused a call that would reach an outside service', async () => {
    const { phone } = await exhaustedPhone();

    const answer = await callDirectly(
      phone,
      'getMovie',
      requestFor(await addMovie('Not Seen')),
    );

    expect(answer).toMatchObject({ status: 429, reason: 'tooManyCalls' });
  });

  test('is still served from our cache', async () => {
    const { phone, seen } = await exhaustedPhone();

    expect(
      await callDirectly(phone, 'getMovie', requestFor(seen)),
    ).toMatchObject({ status: 200 });
  });
});
