import type { Context } from 'hono';
import type { UnofficialStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import type { Catalogue } from '../../catalogue/catalogue';
import { traktMovieJson } from '../movieJson';
import { pagedJson } from '../paging';
import type { TraktAccount } from './account';

export type SignedIn = {
  Variables: { account: TraktAccount; catalogue: Catalogue };
};

const instant = z.iso.datetime().transform(Date.parse);

export const postedMovie = z.object({
  ids: z.object({ trakt: z.number() }),
  rating: z.number().int().min(1).max(10).optional(),
  rated_at: instant.optional(),
  collected_at: instant.optional(),
  watched_at: instant.or(z.literal('unknown').transform(() => null)).optional(),
});
export type PostedMovie = z.infer<typeof postedMovie>;

export function iso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export function accountLimitReached(c: Context): Response {
  return c.body(null, 420 as UnofficialStatusCode);
}

/** A page of a library, each row with its movie beside its own fields. */
export function movieRows<T>(
  c: Context<SignedIn>,
  byMovieId: Map<number, T>,
  fieldsOf: (value: T) => object,
): Response {
  const options = {
    full: c.req.query('extended') === 'full',
    origin: new URL(c.req.url).origin,
  };
  return pagedJson(c, [...byMovieId], ([movieId, value]) => ({
    ...fieldsOf(value),
    type: 'movie',
    movie: traktMovieJson(c.var.catalogue.byTraktId(movieId)!, options),
  }));
}

interface MovieWrite {
  apply(movieId: number, movie: PostedMovie): void;
  /** An addition that would pass this is refused whole. */
  room?: { held: Map<number, unknown>; limit: number };
  needsPlay?: boolean;
}

/** Applies a posted batch. Movies that Trakt leaves out come back inside the success. */
export async function writeMovies(
  c: Context<SignedIn>,
  { apply, room, needsPlay }: MovieWrite,
): Promise<Response> {
  const { account, catalogue } = c.var;
  const { movies } = z
    .object({ movies: z.array(postedMovie) })
    .parse(await c.req.json());
  const isKnown = ({ ids }: PostedMovie): boolean =>
    Boolean(catalogue.byTraktId(ids.trakt));
  const lacksPlay = ({ ids }: PostedMovie): boolean =>
    Boolean(needsPlay) && !account.history.has(ids.trakt);
  const known = movies.filter(isKnown);
  const accepted = known.filter(movie => !lacksPlay(movie));

  const additions = accepted.filter(({ ids }) => !room?.held.has(ids.trakt));
  if (room && room.held.size + additions.length > room.limit) {
    return accountLimitReached(c);
  }
  accepted.forEach(movie => apply(movie.ids.trakt, movie));

  const isRemoval = c.req.path.endsWith('/remove');
  return c.json(
    {
      [isRemoval ? 'deleted' : 'added']: { movies: accepted.length },
      not_found: { movies: movies.filter(movie => !isKnown(movie)) },
      ...(needsPlay && { not_watched: { movies: known.filter(lacksPlay) } }),
    },
    isRemoval ? 200 : 201,
  );
}
