import { artForGenre } from '../artwork/art';
import type { Film } from './film';
import { toInventedId } from './ids';
import { sampleCast, samplePerson } from './samplePeople';
import { sampleScores } from './sampleScores';
import { slugify } from './text';

const DEFAULT_YEAR = 2015;

/** Completes a film, inventing from its id whatever the fields leave out. */
export function buildFilm(
  fields: Partial<Film> & Pick<Film, 'traktId' | 'title'>,
): Film {
  const {
    traktId,
    title,
    genres = ['drama'],
    released = `${fields.year ?? DEFAULT_YEAR}-06-12`,
    year = released === null ? null : Number(released.slice(0, 4)),
  } = fields;

  return {
    tmdbId: toInventedId(traktId),
    imdbId: `tt${toInventedId(traktId)}`,
    slug: slugify(`${title} ${year ?? ''}`),
    year,
    released,
    runtimeMin: 85 + (traktId % 55),
    releases: [],
    genres,
    synopsis: {
      en: 'An unexpected visitor gives a quiet town one week to settle its oldest argument.',
    },
    directors: [samplePerson(traktId)],
    cast: sampleCast(traktId),
    scores: sampleScores(traktId),
    consensus: null,
    reviews: [],
    trailers: [],
    popularity: 1,
    art: artForGenre(genres[0] ?? 'drama', traktId),
    ...fields,
  };
}
