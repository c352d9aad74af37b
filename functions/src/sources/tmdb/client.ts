import { z } from 'zod';
import { LAST_PAGE } from '../../../../contract/catalogue';
import type { Language } from '../../../../contract/locale';
import {
  type MovieSummary,
  movieSummarySchema,
  tmdbIdSchema,
} from '../../../../contract/movie';
import { type Day, daySchema } from '../../../../contract/time';
import type { TmdbConfig } from '../../config';
import { hasStatus, type HttpFactory } from '../http';
import { goodRows, parseReply, positiveOrNull } from '../replies';
import { type MovieDetails, parseDetails } from './detailsReply';
import { imagePathSchema, tmdbImageUrl } from './images';
import { releasesReplySchema, type WorldReleases } from './releasesReply';

export interface Audience {
  language: Language;
  country: string;
}

export interface DiscoverQuery extends Audience {
  /** In order of preference, for a film that has several. */
  releaseTypes: number[];
  from: Day;
  to: Day;
  page: number;
}

export interface DiscoverPage {
  movies: (Omit<MovieSummary, 'id'> & { tmdbId: number })[];
  hasMore: boolean;
  totalResults: number;
}

export interface Tmdb {
  details(tmdbId: number, audience: Audience): Promise<MovieDetails>;
  /** A film that TMDB does not have has no dates. */
  releases(tmdbId: number): Promise<WorldReleases>;
  discover(query: DiscoverQuery): Promise<DiscoverPage>;
}

const discoverReplySchema = z.object({
  total_pages: z.number(),
  total_results: z.number(),
  results: goodRows(
    z.object({
      id: tmdbIdSchema,
      title: movieSummarySchema.shape.title,
      release_date: daySchema,
      poster_path: imagePathSchema,
      vote_average: positiveOrNull,
    }),
  ),
});

/** TMDB translates Spanish and Portuguese twice, for Europe and the Americas. */
export function tmdbLocale({ language, country }: Audience): string {
  const locales: Record<Language, string> = {
    en: 'en-US',
    de: 'de-DE',
    fr: 'fr-FR',
    it: 'it-IT',
    es: country === 'ES' ? 'es-ES' : 'es-MX',
    pt: country === 'BR' ? 'pt-BR' : 'pt-PT',
  };
  return locales[language];
}

export function createTmdb(config: TmdbConfig, http: HttpFactory): Tmdb {
  const api = http({
    baseURL: config.apiUrl,
    headers: { Authorization: `Bearer ${config.token}` },
  });

  return {
    async details(tmdbId, audience) {
      const { data } = await api.get(`/movie/${tmdbId}`, {
        params: {
          language: tmdbLocale(audience),
          append_to_response: 'credits,videos,release_dates,translations',
          include_video_language: `${audience.language},en`,
        },
      });
      return parseDetails(data, audience.language, config);
    },

    async releases(tmdbId) {
      try {
        const params = { append_to_response: 'release_dates' };
        const { data } = await api.get(`/movie/${tmdbId}`, { params });
        return parseReply(releasesReplySchema, data);
      } catch (error) {
        if (hasStatus(error, 404)) {
          return { general: null, countries: {} };
        }
        throw error;
      }
    },

    async discover(query) {
      const { data } = await api.get('/discover/movie', {
        params: {
          language: tmdbLocale(query),
          region: query.country,
          with_release_type: query.releaseTypes.join('|'),
          'release_date.gte': query.from,
          'release_date.lte': query.to,
          sort_by: 'popularity.desc',
          page: query.page,
        },
      });
      const reply = parseReply(discoverReplySchema, data);
      // A re-release matches the window but comes back with its first date.
      const inWindow = reply.results.filter(
        row => row.release_date >= query.from && row.release_date <= query.to,
      );
      return {
        movies: inWindow.map(row => ({
          tmdbId: row.id,
          title: row.title,
          // The date is this release's, and says nothing of the film's year.
          year: null,
          releaseDate: row.release_date,
          posterUrl: tmdbImageUrl(config, 'poster', row.poster_path),
          score: row.vote_average,
        })),
        hasMore: query.page < Math.min(reply.total_pages, LAST_PAGE),
        totalResults: reply.total_results,
      };
    },
  };
}
