import { randomUUID } from 'node:crypto';
import { PRO_PRODUCT_ID, type Receipt } from '../contract/entitlement';
import type { MovieSummary } from '../contract/movie';
import { addDays, utcDay } from '../contract/time';
import { TEST_PORTS, urlOf } from '../dev/addresses';
import { type Film, RELEASE_TYPE } from '../dev/standIn/catalogue/film';
import { controlClient, postJson } from '../dev/standIn/controlClient';
import type { Controls, Website } from '../dev/standIn/controls';
import type { Fault } from '../dev/standIn/traffic';
import { movieOf } from './builders';
import { afterTest } from './cleanUp';
import { eventually } from './eventually';

// Test files run side by side against one stand-in, so each test works on
// accounts and films of its own.

export const STAND_IN_URL = urlOf(TEST_PORTS.standIn);
export const control = controlClient(STAND_IN_URL);

/** Returns a function that ends the fault. The end of the test does so too. */
export async function addFault(fault: Fault) {
  const name = randomUUID();
  const end = () => control('setFault', name, null);
  await control('setFault', name, fault);
  afterTest(end);
  return end;
}

/** Its first ratings, then its watchlist, are `fillerMovies` in order. */
export async function createTraktAccount(
  options: Parameters<Controls['createAccount']>[0] = {},
) {
  const username = await control('createAccount', options);
  const requests = (match: string) => control('requests', { match, username });

  return {
    username,
    requests,
    read: () => control('readAccount', username),
    website: <Action extends keyof Website>(
      action: Action,
      ...args: Parameters<Website[Action]>
    ) =>
      control('onWebsite', username, action, args) as Promise<
        ReturnType<Website[Action]>
      >,
    fault: (fault: Fault) => addFault({ ...fault, username }),

    /** Trakt acts on the next such request, but keeps back its reply. */
    async holdNextReply(match: string) {
      const before = (await requests(match)).length;
      const release = await addFault({
        match,
        username,
        effect: 'holdReply',
        times: 1,
      });
      const arrived = () =>
        eventually(async () =>
          expect((await requests(match)).length).toBeGreaterThan(before),
        );
      return { arrived, release };
    },
  };
}

export async function fillerMovies(count: number, from = 0) {
  return (await control('fillerFilms', from, count)).map(movieOf);
}

export async function findMovie(title: string) {
  return movieOf(await control('findFilm', title));
}

export async function addMovie(title: string, fields: Partial<Film> = {}) {
  return movieOf(await control('addFilm', { title, ...fields }));
}

export function updateMovie(movie: MovieSummary, fields: Partial<Film>) {
  return control('updateFilm', Number(movie.id), fields);
}

export function daysFromNow(days: number) {
  return addDays(utcDay(Date.now()), days);
}

export function opensOn(date: string): Partial<Film> {
  return {
    released: date,
    releases: [{ country: 'US', type: RELEASE_TYPE.theatrical, date }],
  };
}

export function tmdbRequestsFor(movie: MovieSummary) {
  return control('requests', { match: `/tmdb/movie/${movie.tmdbId}\\?` });
}

/** Answers Trakt's sign-in page, and returns the address it redirects to. */
export async function signInAs(login: string, signInUrl: string) {
  const response = await fetch(`${signInUrl}&login=${login}`, {
    redirect: 'manual',
  });
  return response.headers.get('Location')!;
}

export const TILL_URL = `${STAND_IN_URL}/stores/till/purchases`;

export async function buyAtTill(
  store: Receipt['store'],
  order = {},
): Promise<Receipt> {
  const body = { store, productId: PRO_PRODUCT_ID, ...order };
  return { store, ...(await postJson<{ token: string }>(TILL_URL, body)) };
}
