import type { MovieSummary } from '../../../contract/movie';
import type { Release, ReleasesByFilm } from '../../../contract/releases';
import { addDays, type Day } from '../../../contract/time';

export interface FilmRelease extends Release {
  movie: MovieSummary;
}

/** All that the notification, Settings and This Week say comes from this. */
export interface Outlook {
  watchlistSize: number;
  /** Films whose dates have not reached the phone yet. */
  undatedCount: number;
  /** From today on, earliest first. */
  releases: FilmRelease[];
}

function byDayThenId(a: FilmRelease, b: FilmRelease): number {
  if (a.day === b.day) {
    return Number(a.movie.id) - Number(b.movie.id);
  }
  return a.day < b.day ? -1 : 1;
}

export function outlookFor(
  watchlist: MovieSummary[],
  dates: { country: string; films: ReleasesByFilm },
  country: string,
  today: Day,
): Outlook {
  // Just after a change of country, no dates are better than the wrong ones.
  const releasesByFilm = dates.country === country ? dates.films : {};
  const releases = watchlist.flatMap(movie =>
    (releasesByFilm[String(movie.tmdbId)] ?? [])
      .filter(release => release.day >= today)
      .map(release => ({ ...release, movie })),
  );
  const undated = watchlist.filter(
    ({ tmdbId }) => tmdbId && !releasesByFilm[tmdbId],
  );
  return {
    watchlistSize: watchlist.length,
    undatedCount: undated.length,
    releases: releases.sort(byDayThenId),
  };
}

/** A week is its first day and the six after. */
export function releasesInWeek(outlook: Outlook, firstDay: Day): FilmRelease[] {
  const nextWeek = addDays(firstDay, 7);
  return outlook.releases.filter(
    ({ day }) => day >= firstDay && day < nextWeek,
  );
}

export function releasesAfterWeek(
  outlook: Outlook,
  firstDay: Day,
): FilmRelease[] {
  const nextWeek = addDays(firstDay, 7);
  return outlook.releases.filter(({ day }) => day >= nextWeek);
}
