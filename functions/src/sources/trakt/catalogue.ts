import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import { type MoviePage, PAGE_SIZE } from '../../../../contract/catalogue';
import { FailureError } from '../../../../contract/failure';
import { movieSchema, movieSummarySchema } from '../../../../contract/movie';
import type { TraktConfig } from '../../config';
import { hasStatus, type HttpFactory } from '../http';
import { goodRows, parseReply } from '../replies';
import { createTraktApi, pageCountOf } from './api';
import { toMovieSummary, traktImageUrl, traktMovieSchema } from './movieReply';
import { type MovieScores, scoresReplySchema } from './scoresReply';

export const movieBasicsSchema = movieSchema
  .pick({ imdbId: true, runtimeMin: true, synopsis: true, backdropUrl: true })
  .extend({ summary: movieSummarySchema });
export type MovieBasics = z.infer<typeof movieBasicsSchema>;

export interface TraktCatalogue {
  basics(movieId: string): Promise<MovieBasics>;
  scores(movieId: string): Promise<MovieScores>;
  trending(page: number): Promise<MoviePage>;
  boxOffice(): Promise<MoviePage>;
  search(query: string, page: number): Promise<MoviePage>;
  searchExact(query: string): Promise<MoviePage>;
  findMovieId(tmdbId: number): Promise<string | null>;
}

const movieRowsSchema = goodRows(z.object({ movie: traktMovieSchema }));

/** Trakt reads these as search operators, but they are common in titles. */
function escapeOperators(query: string): string {
  return query.replace(/[+\-&|!(){}[\]^"~*?:/\\]/g, '\\$&');
}

export function createTraktCatalogue(
  config: TraktConfig,
  http: HttpFactory,
  findAccessToken: () => Promise<string | null>,
): TraktCatalogue {
  const api = createTraktApi(config, http);

  /** A user's token spends their own rate limit instead of the shared one. */
  async function get(path: string, params: object): Promise<AxiosResponse> {
    const token = await findAccessToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return await api.get(path, { params, headers });
    } catch (error) {
      if (token && hasStatus(error, 401, 423)) {
        return api.get(path, { params });
      }
      throw hasStatus(error, 404) ? new FailureError('notFound') : error;
    }
  }

  async function getPage(
    path: string,
    page: number,
    filters: object = {},
  ): Promise<MoviePage> {
    const params = { extended: 'full', limit: PAGE_SIZE, page, ...filters };
    const response = await get(path, params);
    const rows = parseReply(movieRowsSchema, response.data);
    return {
      movies: rows.map(row => toMovieSummary(row.movie, config)),
      hasMore: page < pageCountOf(response),
    };
  }

  return {
    async basics(movieId) {
      const { data } = await get(`/movies/${movieId}`, { extended: 'full' });
      const movie = parseReply(traktMovieSchema, data);
      return {
        summary: toMovieSummary(movie, config),
        imdbId: movie.ids.imdb,
        runtimeMin: movie.runtime,
        synopsis: movie.overview,
        backdropUrl: traktImageUrl(movie.images?.fanart, config),
      };
    },
    async scores(movieId) {
      const path = `/movies/${movieId}/ratings`;
      const { data } = await get(path, { extended: 'all' });
      return parseReply(scoresReplySchema, data);
    },
    trending: page => getPage('/movies/trending', page),
    boxOffice: () => getPage('/movies/boxoffice', 1),
    search: (query, page) =>
      getPage('/search/movie', page, { query: escapeOperators(query) }),
    searchExact: query =>
      getPage('/search/movie/exact', 1, { query: escapeOperators(query) }),
    async findMovieId(tmdbId) {
      const path = `/search/tmdb/${tmdbId}`;
      const { movies } = await getPage(path, 1, { type: 'movie' });
      return movies[0]?.id ?? null;
    },
  };
}
