import { z } from 'zod';
import { FailureError, type Reason } from '../../../../contract/failure';
import {
  type CustomList,
  isCustomListId,
  type MovieEntry,
  type Shelf,
} from '../../../../contract/library';
import { hasStatus } from '../http';
import { goodRows, orNull, parseReply } from '../replies';
import { readAccountLimit } from './accountLimits';
import { listReplySchema } from './libraryReader';
import type { TraktUserApi } from './userApi';

const LISTS_PATH = '/users/me/lists';

/** A shelf of movies. Custom lists also need their Trakt id. */
export interface Target {
  shelf: Shelf;
  remoteId: string | null;
}

/** The movies that Trakt left out of a write that it accepted, and why. */
export type Refusals = Map<string, Reason>;

export interface LibraryWriter {
  saveMovies(target: Target, entries: MovieEntry[]): Promise<Refusals>;
  removeMovies(target: Target, entries: MovieEntry[]): Promise<Refusals>;
  /** Creates the list if it has no Trakt id yet. Returns it as Trakt has it. */
  saveList(list: CustomList): Promise<CustomList>;
  deleteList(remoteId: string): Promise<void>;
}

const echoedMovies = orNull(
  z.object({
    movies: goodRows(z.object({ ids: z.object({ trakt: z.coerce.string() }) })),
  }),
);

const writeReplySchema = z.object({
  not_found: echoedMovies,
  not_watched: echoedMovies,
});

function refusalsIn(body: unknown): Refusals {
  const reply = parseReply(writeReplySchema, body);
  const refusals: Refusals = new Map();
  for (const { ids } of reply.not_found?.movies ?? []) {
    refusals.set(ids.trakt, 'notFound');
  }
  for (const { ids } of reply.not_watched?.movies ?? []) {
    refusals.set(ids.trakt, 'notWatched');
  }
  return refusals;
}

function pathOf({ shelf, remoteId }: Target): string {
  if (isCustomListId(shelf)) {
    return `${LISTS_PATH}/${remoteId}/items`;
  }
  return shelf === 'watched' ? '/sync/history' : `/sync/${shelf}`;
}

function idsOf(entry: MovieEntry): object {
  return { ids: { trakt: Number(entry.movie.id) } };
}

function fieldsOf(entry: MovieEntry): object {
  if (entry.kind === 'rating') {
    return { rating: entry.score, rated_at: new Date(entry.ratedAt) };
  }
  const addedAt = entry.addedAt === null ? undefined : new Date(entry.addedAt);
  if (entry.listId === 'watched') {
    return { watched_at: addedAt ?? 'unknown' };
  }
  return entry.listId === 'collection' ? { collected_at: addedAt } : {};
}

export function createLibraryWriter(api: TraktUserApi): LibraryWriter {
  /** Sends one write, and gives Trakt's definite refusals their reasons. */
  async function write(
    shelf: Shelf,
    ...request: Parameters<TraktUserApi['write']>
  ): Promise<unknown> {
    try {
      return (await api.write(...request)).data;
    } catch (error) {
      if (hasStatus(error, 420)) {
        const limit = await readAccountLimit(api, shelf).catch(() => null);
        throw new FailureError('accountLimit', { limit });
      }
      if (
        hasStatus(error, 404) &&
        (shelf === 'lists' || isCustomListId(shelf))
      ) {
        throw new FailureError('listMissing');
      }
      throw hasStatus(error, 400, 422, 426)
        ? new FailureError('rejected')
        : error;
    }
  }

  return {
    async saveMovies(target, entries) {
      const movies = entries.map(entry => ({
        ...idsOf(entry),
        ...fieldsOf(entry),
      }));
      const path = pathOf(target);
      return refusalsIn(await write(target.shelf, 'POST', path, { movies }));
    },
    async removeMovies(target, entries) {
      const movies = entries.map(idsOf);
      const path = `${pathOf(target)}/remove`;
      return refusalsIn(await write(target.shelf, 'POST', path, { movies }));
    },
    async saveList({ id, remoteId, name, description }) {
      const fields = { name, description };
      const reply = remoteId
        ? await write('lists', 'PUT', `${LISTS_PATH}/${remoteId}`, fields)
        : await write('lists', 'POST', LISTS_PATH, fields);
      return { ...parseReply(listReplySchema, reply).entry, id };
    },
    async deleteList(remoteId) {
      await write('lists', 'DELETE', `${LISTS_PATH}/${remoteId}`);
    },
  };
}
