import type { Language } from '../../../contract/locale';
import type { Art } from '../artwork/art';
import type { Genre } from './genres';

export const RELEASE_TYPE = {
  premiere: 1,
  limited: 2,
  theatrical: 3,
  digital: 4,
  disc: 5,
  television: 6,
} as const;

export interface Release {
  /** ISO 3166-1, upper case. */
  country: string;
  type: (typeof RELEASE_TYPE)[keyof typeof RELEASE_TYPE];
  date: string;
}

/** An average out of 10. */
export interface VotedScore {
  rating: number;
  votes: number;
}

/** The bare numbers are out of 100. Null means that the source has no score. */
export interface Scores {
  trakt: VotedScore | null;
  tmdb: VotedScore | null;
  imdb: VotedScore | null;
  metascore: number | null;
  critics: number | null;
  audience: number | null;
}

export interface CastMember {
  name: string;
  character: string;
}

export interface Review {
  critic: string;
  publication: string;
  date: string;
  quote: string;
  fresh: boolean;
  url: string | null;
}

export interface Trailer {
  /** The YouTube video id. */
  key: string;
  name: string;
  language: Language;
}

/** What every stand-in service knows about a film. Dates are YYYY-MM-DD. */
export interface Film {
  traktId: number;
  tmdbId: number;
  imdbId: string | null;
  slug: string;
  title: string;
  year: number | null;
  released: string | null;
  /** 0 when unknown. */
  runtimeMin: number;
  releases: Release[];
  genres: Genre[];
  synopsis: Partial<Record<Language, string>>;
  directors: string[];
  cast: CastMember[];
  scores: Scores;
  consensus: string | null;
  reviews: Review[];
  trailers: Trailer[];
  popularity: number;
  /** Null for a film with no poster or backdrop. */
  art: Art | null;
}

export function isReleasedBy(film: Film, day: string): boolean {
  return film.released !== null && film.released <= day;
}
