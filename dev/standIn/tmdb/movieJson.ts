import { LANGUAGES, type Language } from '../../../contract/locale';
import { imagePath } from '../artwork/paths';
import { currentDay } from '../catalogue/days';
import { isReleasedBy, type Film } from '../catalogue/film';
import { GENRES } from '../catalogue/genres';

export function movieDetailsJson(film: Film, locale: string): object {
  const language = languageOf(locale) ?? 'en';
  return {
    ...sharedFields(film, locale),
    imdb_id: film.imdbId,
    release_date: film.released ?? '',
    runtime: film.runtimeMin,
    genres: film.genres.map(genre => ({
      id: GENRES[genre].tmdbId,
      name: GENRES[genre][language],
    })),
    status: isReleasedBy(film, currentDay()) ? 'Released' : 'Post Production',
    tagline: '',
    homepage: '',
  };
}

export function movieRowJson(
  film: Film,
  locale: string,
  releaseDate: string,
): object {
  return {
    ...sharedFields(film, locale),
    release_date: releaseDate,
    genre_ids: film.genres.map(genre => GENRES[genre].tmdbId),
  };
}

/** Undefined for a language that the catalogue has no text in. */
export function languageOf(locale: string): Language | undefined {
  return LANGUAGES.find(language => language === locale.split('-')[0]);
}

function sharedFields(film: Film, locale: string): object {
  const language = languageOf(locale);
  return {
    id: film.tmdbId,
    title: film.title,
    original_title: film.title,
    original_language: 'en',
    // TMDB does not fall back to English.
    overview: (language && film.synopsis[language]) ?? '',
    poster_path: imagePath(film, 'poster'),
    backdrop_path: imagePath(film, 'backdrop'),
    popularity: film.popularity,
    vote_average: film.scores.tmdb?.rating ?? 0,
    vote_count: film.scores.tmdb?.votes ?? 0,
    adult: false,
    video: false,
  };
}
