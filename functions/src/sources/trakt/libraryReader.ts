import { z } from 'zod';
import {
  type BuiltInList,
  type CustomList,
  customListId,
  MAX_SCORE,
  MIN_SCORE,
  type MovieEntry,
} from '../../../../contract/library';
import type { TraktConfig } from '../../config';
import { isoInstant, orNull, parseReply } from '../replies';
import { readAllPages, type Reading } from './allPages';
import { toMovieSummary, traktMovieSchema } from './movieReply';
import type { TraktUserApi } from './userApi';

/** When Trakt last wrote to each shelf, to the second. */
export type Stamps = Record<'ratings' | 'lists' | BuiltInList, number>;

export interface Stamped<T> {
  entry: T;
  /** When Trakt says that it was last changed. */
  stampedAt: number;
}

type MovieReading = Promise<Reading<Stamped<MovieEntry>>>;

export interface LibraryReader {
  stamps(): Promise<Stamps>;
  ratings(): MovieReading;
  builtInList(listId: BuiltInList): MovieReading;
  customListItems(list: CustomList): MovieReading;
  customLists(): Promise<Reading<Stamped<CustomList>>>;
}

const stamp = isoInstant.catch(0);

const activitiesSchema = z.object({
  movies: z.object({
    rated_at: stamp,
    watched_at: stamp,
    collected_at: stamp,
    watchlisted_at: stamp,
  }),
  watchlist: orNull(z.object({ updated_at: stamp })),
  lists: z.object({ updated_at: stamp }),
});

const ratingRowSchema = z.object({
  movie: traktMovieSchema,
  rating: z.number().int().min(MIN_SCORE).max(MAX_SCORE),
  rated_at: stamp,
});

/** Each kind of list has its own names for the same two dates. */
const itemRowSchema = z.object({
  movie: traktMovieSchema,
  plays: z.number().int().min(0).catch(0),
  listed_at: orNull(isoInstant).default(null),
  collected_at: orNull(isoInstant).default(null),
  last_watched_at: orNull(isoInstant).default(null),
  updated_at: orNull(isoInstant).default(null),
  last_updated_at: orNull(isoInstant).default(null),
});

export const listReplySchema: z.ZodType<Stamped<CustomList>> = z
  .object({
    ids: z.object({ trakt: z.number().int().transform(String) }),
    name: z.string(),
    description: z.string().catch(''),
    created_at: stamp,
    updated_at: stamp,
  })
  .transform(list => ({
    stampedAt: list.updated_at,
    entry: {
      kind: 'list' as const,
      id: customListId(list.ids.trakt),
      remoteId: list.ids.trakt,
      name: list.name,
      description: list.description,
      createdAt: list.created_at,
    },
  }));

export function createLibraryReader(
  api: TraktUserApi,
  config: TraktConfig,
): LibraryReader {
  function readMovies(
    path: string,
    rowSchema: z.ZodType<Stamped<MovieEntry>>,
  ): MovieReading {
    return readAllPages(api, path, rowSchema, row => row.entry.movie.id);
  }

  function toRating(row: z.infer<typeof ratingRowSchema>): Stamped<MovieEntry> {
    const movie = toMovieSummary(row.movie, config);
    const ratedAt = row.rated_at;
    return {
      entry: { kind: 'rating', movie, score: row.rating, ratedAt },
      stampedAt: ratedAt,
    };
  }

  function readItems(path: string, listId: string): MovieReading {
    function toItem(row: z.infer<typeof itemRowSchema>): Stamped<MovieEntry> {
      const movie = toMovieSummary(row.movie, config);
      const addedAt = row.listed_at ?? row.collected_at ?? row.last_watched_at;
      return {
        entry: { kind: 'item', listId, movie, addedAt, plays: row.plays },
        stampedAt: row.updated_at ?? row.last_updated_at ?? addedAt ?? 0,
      };
    }
    return readMovies(path, itemRowSchema.transform(toItem));
  }

  return {
    async stamps() {
      const { data } = await api.get('/sync/last_activities');
      const { movies, watchlist, lists } = parseReply(activitiesSchema, data);
      return {
        ratings: movies.rated_at,
        watchlist: Math.max(movies.watchlisted_at, watchlist?.updated_at ?? 0),
        watched: movies.watched_at,
        collection: movies.collected_at,
        lists: lists.updated_at,
      };
    },
    ratings: () =>
      readMovies('/sync/ratings/movies', ratingRowSchema.transform(toRating)),
    builtInList: listId => readItems(`/sync/${listId}/movies`, listId),
    customListItems: list =>
      readItems(`/users/me/lists/${list.remoteId}/items/movie`, list.id),
    customLists: () =>
      readAllPages(
        api,
        '/users/me/lists',
        listReplySchema,
        row => row.entry.id,
      ),
  };
}
