import { groupBy } from '../../../contract/collections';
import type { MovieSummary } from '../../../contract/movie';
import type { Release, ReleasesByFilm } from '../../../contract/releases';
import { addDays, type Day } from '../../../contract/time';

const DAYS_IN_WEEK = 7;

export interface FilmRelease extends Release {
  movie: MovieSummary;
}

/** All that the notification, Settings and This Week say comes from this. */
export interface Outlook {
  watchlistSize: number;
  /** Films whose dates have not reached the phone yet. */
  undatedCount: number;
  releasesByDay: Map<Day, FilmRelease[]>;
}

export function outlookFor(
  watchlist: MovieSummary[],
  dates: { country: string; films: ReleasesByFilm },
  country: string,
): Outlook {
  // Just after a change of country, no dates are better than the wrong ones.
  const releasesByFilm = dates.country === country ? dates.films : {};
  const releases: FilmRelease[] = [];
  let undatedCount = 0;
  for (const movie of watchlist) {
    const known = movie.tmdbId ? releasesByFilm[movie.tmdbId] : [];
    undatedCount += known ? 0 : 1;
    known?.forEach(({ kind, day }) => releases.push({ kind, day, movie }));
  }
  return {
    watchlistSize: watchlist.length,
    undatedCount,
    releasesByDay: groupBy(releases, release => release.day),
  };
}

function releasesOn(outlook: Outlook, days: Day[]): FilmRelease[] {
  return days.flatMap(day => outlook.releasesByDay.get(day) ?? []);
}

/** A week is its first day and the six after. */
export function releasesInWeek(outlook: Outlook, firstDay: Day): FilmRelease[] {
  const week = Array.from({ length: DAYS_IN_WEEK }, (_, n) =>
    addDays(firstDay, n),
  );
  return releasesOn(outlook, week);
}

export function releasesAfterWeek(
  outlook: Outlook,
  firstDay: Day,
): FilmRelease[] {
  const nextWeek = addDays(firstDay, DAYS_IN_WEEK);
  const later = [...outlook.releasesByDay.keys()].filter(
    day => day >= nextWeek,
  );
  return releasesOn(outlook, later.sort());
}
