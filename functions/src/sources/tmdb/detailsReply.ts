import { z } from 'zod';
import type { Language } from '../../../../contract/locale';
import {
  movieSchema,
  type Trailer,
  trailerSchema,
} from '../../../../contract/movie';
import type { TmdbConfig } from '../../config';
import {
  goodRows,
  orNull,
  parseReply,
  positiveOrNull,
  textOrNull,
} from '../replies';
import { imagePathSchema, tmdbImageUrl } from './images';
import { releasesReplySchema, worldReleasesSchema } from './releasesReply';

const MAX_CAST = 20;
const MAX_TRAILERS = 6;

export const movieDetailsSchema = movieSchema
  .pick({
    title: true,
    synopsis: true,
    runtimeMin: true,
    genres: true,
    directors: true,
    cast: true,
    posterUrl: true,
    backdropUrl: true,
  })
  .extend({ trailers: z.array(trailerSchema), releases: worldReleasesSchema });
export type MovieDetails = z.infer<typeof movieDetailsSchema>;

const videoSchema = z.object({
  key: trailerSchema.shape.videoKey,
  name: z.string(),
  site: z.literal('YouTube'),
  type: z.enum(['Trailer', 'Teaser']),
  official: z.boolean().catch(false),
  iso_639_1: z.string(),
});
type Video = z.infer<typeof videoSchema>;

const translationSchema = z.object({
  iso_639_1: z.string(),
  data: z.object({ overview: z.string().min(1) }),
});

const creditsSchema = z.object({
  cast: goodRows(
    z.object({
      name: z.string(),
      character: textOrNull,
      profile_path: imagePathSchema,
    }),
  ),
  crew: goodRows(z.object({ name: z.string(), job: z.string() })),
});

const replySchema = z.object({
  title: movieSchema.shape.title,
  overview: textOrNull,
  runtime: positiveOrNull,
  poster_path: imagePathSchema,
  backdrop_path: imagePathSchema,
  genres: goodRows(z.object({ name: z.string() })).catch([]),
  credits: creditsSchema.catch({ cast: [], crew: [] }),
  videos: orNull(z.object({ results: goodRows(videoSchema) })),
  translations: orNull(z.object({ translations: goodRows(translationSchema) })),
});

/** Full trailers before teasers, then the user's language, then official ones. */
function bestTrailers(videos: Video[], language: Language): Trailer[] {
  return videos
    .toSorted(
      (a, b) =>
        Number(b.type === 'Trailer') - Number(a.type === 'Trailer') ||
        Number(b.iso_639_1 === language) - Number(a.iso_639_1 === language) ||
        Number(b.official) - Number(a.official),
    )
    .slice(0, MAX_TRAILERS)
    .map(video => ({
      videoKey: video.key,
      name: video.name,
      language: video.iso_639_1,
    }));
}

export function parseDetails(
  body: unknown,
  language: Language,
  config: TmdbConfig,
): MovieDetails {
  const reply = parseReply(replySchema, body);

  // TMDB leaves an untranslated synopsis empty and has no fallback of its own.
  function synopsisIn(wanted: Language): string | undefined {
    const translations = reply.translations?.translations ?? [];
    return translations.find(row => row.iso_639_1 === wanted)?.data.overview;
  }

  return {
    title: reply.title,
    synopsis:
      reply.overview ?? synopsisIn(language) ?? synopsisIn('en') ?? null,
    runtimeMin: reply.runtime,
    genres: reply.genres.map(genre => genre.name),
    directors: reply.credits.crew
      .filter(member => member.job === 'Director')
      .map(member => member.name),
    cast: reply.credits.cast.slice(0, MAX_CAST).map(member => ({
      name: member.name,
      character: member.character,
      photoUrl: tmdbImageUrl(config, 'profile', member.profile_path),
    })),
    posterUrl: tmdbImageUrl(config, 'poster', reply.poster_path),
    backdropUrl: tmdbImageUrl(config, 'backdrop', reply.backdrop_path),
    trailers: bestTrailers(reply.videos?.results ?? [], language),
    releases: parseReply(releasesReplySchema, body),
  };
}
