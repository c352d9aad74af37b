import { eventually } from '../../../test/eventually';
import { linkedPhone, Phone } from '../../../test/phone';
import { createTraktAccount, fillerMovies } from '../../../test/standIn';

test('a play whose reply is lost is still one play after the retry', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  await trakt.fault({
    match: 'POST /trakt/sync/history',
    effect: 'loseReply',
    times: 1,
  });

  phone.app.library.markWatched(movie, 'now');
  await phone.untilAllSent();

  expect((await trakt.read()).plays[movie.id]).toHaveLength(1);
});

test('a play whose reply is lost can be taken back', async () => {
  const { phone, trakt } = await linkedPhone();
  const [movie] = await fillerMovies(1);
  await trakt.fault({
    match: 'POST /trakt/sync/history$',
    effect: 'loseReply',
    times: 1,
  });
  const beforeTheWrite = await trakt.holdNextReply('last_activities');
  phone.app.library.markWatched(movie, 'now');
  await beforeTheWrite.arrived();

  phone.app.library.remove(phone.find('watched', movie).entry);
  await beforeTheWrite.release();
  await phone.untilAllSent();

  expect((await trakt.read()).plays).toEqual({});
});

describe('during the first sync', () => {
  async function duringFirstSync(trakt, act) {
    const phone = new Phone().launch();
    const firstRead = await trakt.holdNextReply('last_activities');
    await phone.app.account.link(await phone.signIn(trakt.username));
    await firstRead.arrived();
    act(phone);
    await firstRead.release();
    await phone.app.sync.refresh();
  }

  test.each([5, 1])(
    'marking and unmarking a film keeps the %i plays that Trakt has',
    async plays => {
      const trakt = await createTraktAccount();
      const [movie] = await fillerMovies(1);
      for (let play = 0; play < plays; play++) {
        await trakt.website('addPlay', Number(movie.id));
      }

      await duringFirstSync(trakt, phone => {
        phone.app.library.markWatched(movie, 'now');
        phone.app.library.remove(phone.find('watched', movie).entry);
      });

      expect((await trakt.read()).plays[movie.id]).toHaveLength(plays);
    },
  );

  test('marking a film that Trakt has as watched adds no play', async () => {
    const trakt = await createTraktAccount({ ratings: 1 });
    const [movie] = await fillerMovies(1);

    await duringFirstSync(trakt, phone =>
      phone.app.library.markWatched(movie, 'now'),
    );

    expect((await trakt.read()).plays[movie.id]).toHaveLength(1);
  });

  test('marking a film watched keeps it on a watchlist that the phone has not seen yet', async () => {
    const trakt = await createTraktAccount({ watchlist: 1 });
    const [movie] = await fillerMovies(1);

    await duringFirstSync(trakt, phone =>
      phone.app.library.markWatched(movie, 'now'),
    );

    expect((await trakt.read()).watchlist).toEqual([Number(movie.id)]);
  });
});

test('a film marked watched and kept on the watchlist is still on Trakt’s watchlist', async () => {
  const { phone, trakt } = await linkedPhone({ watchlist: 1 });
  const [movie] = await fillerMovies(1);

  phone.app.library.markWatched(movie, 'now');
  await phone.untilAllSent();

  expect(await trakt.read()).toMatchObject({
    watchlist: [Number(movie.id)],
    plays: { [movie.id]: [expect.any(Number)] },
  });
});

test.each([
  [
    'the play is refused once',
    { match: 'POST /trakt/sync/history', effect: 'refuse' },
  ],
  [
    'the play’s reply is lost',
    { match: 'POST /trakt/sync/history', effect: 'loseReply' },
  ],
  [
    'putting it back is refused once',
    { match: 'POST /trakt/sync/watchlist', effect: 'refuse' },
  ],
])('a watched film stays on the watchlist when %s', async (_, fault) => {
  const { phone, trakt } = await linkedPhone({ watchlist: 1 });
  const [movie] = await fillerMovies(1);
  await trakt.fault({ ...fault, times: 1 });

  phone.app.library.markWatched(movie, 'now');
  await phone.untilAllSent();

  await eventually(async () =>
    expect((await trakt.read()).watchlist).toEqual([Number(movie.id)]),
  );
});

test('marking a film that the website has just marked does not put it back on the watchlist', async () => {
  const { phone, trakt } = await linkedPhone({ watchlist: 1 });
  const [movie] = await fillerMovies(1);
  await trakt.website('addPlay', Number(movie.id));

  phone.app.library.markWatched(movie, 'now');
  await phone.untilAllSent();

  expect((await trakt.read()).watchlist).toEqual([]);
});

test('a play added on the website takes the film off the phone’s watchlist too', async () => {
  const { phone, trakt } = await linkedPhone({ watchlist: 1 });
  const [movie] = await fillerMovies(1);

  await trakt.website('addPlay', Number(movie.id));
  await phone.app.sync.refresh();

  expect(phone.shelf('watchlist')).toEqual([]);
});

test('unmarking is refused when Trakt has gained a play that the user did not see', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 1 });
  const [movie] = await fillerMovies(1);
  await trakt.website('addPlay', Number(movie.id));

  phone.app.library.remove(phone.find('watched', movie).entry);
  await phone.app.sync.refresh();

  expect(phone.queue).toMatchObject([{ failure: { reason: 'morePlays' } }]);
  expect((await trakt.read()).plays[movie.id]).toHaveLength(2);
});
