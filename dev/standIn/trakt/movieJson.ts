import { imagePath } from '../artwork/paths';
import { currentDay } from '../catalogue/days';
import { isReleasedBy, type Film } from '../catalogue/film';

export function traktMovieJson(
  film: Film,
  options: { full: boolean; origin: string },
): Record<string, unknown> {
  return {
    title: film.title,
    year: film.year,
    ids: {
      trakt: film.traktId,
      slug: film.slug,
      imdb: film.imdbId,
      tmdb: film.tmdbId,
    },
    ...(options.full && extendedFields(film, options.origin)),
  };
}

function extendedFields(film: Film, origin: string): object {
  const [trailer] = film.trailers;
  return {
    original_title: film.title,
    tagline: null,
    overview: film.synopsis.en ?? null,
    released: film.released,
    runtime: film.runtimeMin,
    status: isReleasedBy(film, currentDay()) ? 'released' : 'post production',
    genres: film.genres,
    certification: null,
    rating: film.scores.trakt?.rating ?? 0,
    votes: film.scores.trakt?.votes ?? 0,
    trailer: trailer ? `https://youtube.com/watch?v=${trailer.key}` : null,
    homepage: null,
    available_translations: Object.keys(film.synopsis),
    images: {
      poster: imageAddresses(origin, 'w342', imagePath(film, 'poster')),
      fanart: imageAddresses(origin, 'w780', imagePath(film, 'backdrop')),
      logo: [],
      clearart: [],
      banner: [],
      thumb: [],
    },
  };
}

/** Trakt leaves the scheme off its image addresses. */
function imageAddresses(
  origin: string,
  size: string,
  path: string | null,
): string[] {
  const host = origin.replace(/^https?:\/\//, '');
  return path ? [`${host}/artwork/${size}${path}`] : [];
}
