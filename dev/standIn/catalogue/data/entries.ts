import type { Film } from '../film';
import type { HeadlineScores } from '../sampleScores';

export interface WellKnownEntry extends Pick<
  Film,
  | 'title'
  | 'tmdbId'
  | 'imdbId'
  | 'runtimeMin'
  | 'genres'
  | 'directors'
  | 'synopsis'
  | 'art'
> {
  released: string;
  /** Written as a billing: "Actor as Character; Actor as Character". */
  cast: string;
  /** Sample figures, not the sources' current ones. */
  scores: HeadlineScores;
}

export interface NewReleaseEntry extends Pick<
  Film,
  'title' | 'genres' | 'art'
> {
  /** Days from today to the US opening; negative once it has opened. */
  opensIn: number;
  plot: string;
}
