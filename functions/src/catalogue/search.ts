import type { RequestOf } from '../../../contract/callables';
import {
  type Cached,
  type MoviePage,
  moviePageSchema,
} from '../../../contract/catalogue';
import { uniqueBy } from '../../../contract/collections';
import { tidyQuery } from '../../../contract/text';
import { HOUR } from '../../../contract/time';
import type { CallContext } from '../calls/context';
import type { TraktCatalogue } from '../sources/trakt/catalogue';
import { readThrough } from './cache';
import { catalogueSources } from './catalogueSources';

/** Exact titles lead the first page, since Trakt ranks by popularity. */
async function searchTrakt(
  trakt: TraktCatalogue,
  query: string,
  page: number,
): Promise<MoviePage> {
  const [broad, exact] = await Promise.all([
    trakt.search(query, page),
    page === 1 ? trakt.searchExact(query) : null,
  ]);
  const movies = [...(exact?.movies ?? []), ...broad.movies];
  return {
    movies: uniqueBy(movies, movie => movie.id),
    hasMore: broad.hasMore,
  };
}

/** Trakt matches translated titles by itself, so every language shares a reply. */
export function search(
  context: CallContext,
  request: RequestOf<'search'>,
): Promise<Cached<MoviePage>> {
  const query = tidyQuery(request.query);
  return readThrough(context.db, {
    key: ['search', query, request.page],
    schema: moviePageSchema,
    maxAgeMs: 6 * HOUR,
    load: () =>
      searchTrakt(catalogueSources(context).trakt, query, request.page),
  });
}
