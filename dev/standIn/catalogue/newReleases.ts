import { addDays } from '../../../contract/time';
import { buildFilm } from './buildFilm';
import { NEW_RELEASES } from './data/newReleases';
import type { Film } from './film';
import { FIRST_TRAKT_ID } from './ids';
import { samplePress } from './samplePress';
import { sampleReleases } from './sampleReleases';
import { NO_SCORES, sampleScores } from './sampleScores';
import { sampleTrailers } from './sampleTrailers';

/** Invented films dated around today, so that no section ever runs dry. */
export function buildNewReleases(today: string): Film[] {
  return NEW_RELEASES.map(({ opensIn, plot, ...entry }, index) => {
    const traktId = FIRST_TRAKT_ID.newRelease + index;
    const released = addDays(today, opensIn);
    const scores = opensIn > 0 ? NO_SCORES : sampleScores(traktId);
    return buildFilm({
      ...entry,
      ...samplePress({ ...entry, traktId, released, scores }),
      traktId,
      released,
      scores,
      synopsis: { en: plot },
      releases: sampleReleases(released, traktId),
      trailers: sampleTrailers(traktId),
      popularity: 300 - Math.abs(opensIn),
    });
  });
}
