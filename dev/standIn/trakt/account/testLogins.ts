import { randomBytes } from 'node:crypto';
import { DAY, HOUR, utcDay } from '../../../../contract/time';
import { cycle } from '../../catalogue/cycle';
import { isReleasedBy } from '../../catalogue/film';
import type { TraktAccount } from './account';
import type { TraktWorld } from './world';

/** Roughly how people's scores are spread. */
const SCORE_MIX = [
  7, 8, 6, 7, 9, 5, 8, 7, 6, 10, 7, 8, 4, 6, 7, 9, 8, 5, 3, 7, 6, 8, 2, 9, 7, 5,
  4, 6, 8, 10, 1,
];

export interface LibrarySize {
  ratings?: number;
  watchlist?: number;
  collection?: number;
}

/** Fills an account with invented films, starting from filler number 0. */
export function fillLibrary(
  world: TraktWorld,
  account: TraktAccount,
  { ratings = 0, watchlist = 0, collection = 0 }: LibrarySize,
): void {
  for (let index = 0; index < collection; index++) {
    account.collect(
      world.catalogue.filler(index).traktId,
      world.now() - index * HOUR,
    );
  }
  for (let index = 0; index < ratings; index++) {
    const { traktId } = world.catalogue.filler(index);
    const seenAt = world.now() - 90 * DAY - index * 4 * HOUR;
    account.addPlay(traktId, seenAt);
    account.rate(traktId, cycle(SCORE_MIX, index), seenAt);
  }
  for (let index = 0; index < watchlist; index++) {
    const { traktId } = world.catalogue.filler(ratings + index);
    account.watchlist.set(traktId, world.now() - (index + 1) * HOUR);
  }
}

function createFan(world: TraktWorld): TraktAccount {
  const { catalogue } = world;
  const fan = world.createAccount('film_fan', true);
  const favourites = catalogue.trending().slice(3, 43);
  const upcoming = catalogue
    .films()
    .filter(film => !isReleasedBy(film, utcDay(world.now())));
  fillLibrary(world, fan, {
    ratings: 3000 - favourites.length,
    watchlist: 400 - upcoming.length,
  });

  const rewatches = fan.createList(
    'Worth a rewatch',
    'Better the second time.',
  );
  favourites.forEach(({ traktId }, index) => {
    const seenAt = world.now() - (index + 1) * DAY;
    if (index % 4 === 0) {
      fan.addPlay(traktId, seenAt - 400 * DAY);
      fan.addToList(rewatches, traktId);
      fan.collect(traktId, seenAt);
    }
    fan.addPlay(traktId, seenAt);
    fan.rate(traktId, 10 - (index % 4), seenAt);
  });
  upcoming.forEach(film => fan.addToWatchlist(film.traktId));
  return fan;
}

function createFullAccount(world: TraktWorld): TraktAccount {
  const full = world.createAccount('at_the_limit', false);
  fillLibrary(world, full, { watchlist: full.limits.watchlist });
  for (let number = 1; number <= full.limits.lists; number++) {
    full.createList(`Shelf ${number}`);
  }
  return full;
}

interface TestLogin {
  label: string;
  signIn(world: TraktWorld): TraktAccount;
}

/** The logins that the stand-in's sign-in page offers. */
export const TEST_LOGINS: Record<string, TestLogin> = {
  new: {
    label: 'A new account',
    signIn: world =>
      world.createAccount(`newcomer_${randomBytes(3).toString('hex')}`, false),
  },
  film_fan: {
    label: 'A fan with 3,000 ratings and a 400-film watchlist',
    signIn: createFan,
  },
  at_the_limit: {
    label: 'A free account at its limits',
    signIn: createFullAccount,
  },
};
