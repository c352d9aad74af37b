import type { RequestOf } from '../../../contract/callables';
import {
  type Cached,
  type MoviePage,
  moviePageSchema,
} from '../../../contract/catalogue';
import { addDays, HOUR, utcDay } from '../../../contract/time';
import type { CallContext } from '../calls/context';
import { RELEASE_TYPE } from '../sources/tmdb/releasesReply';
import { readThrough } from './cache';
import { type CatalogueSources, catalogueSources } from './catalogueSources';
import { findMovieId, rememberIds } from './movieIds';

const IN_CINEMAS = [RELEASE_TYPE.theatrical, RELEASE_TYPE.limited];

/** Days are counted from today. */
const DATED_SECTIONS = {
  openings: { releaseTypes: IN_CINEMAS, firstDay: 0, lastDay: 6 },
  comingSoon: { releaseTypes: IN_CINEMAS, firstDay: 7, lastDay: 90 },
  discReleases: {
    releaseTypes: [RELEASE_TYPE.physical],
    firstDay: -30,
    lastDay: 7,
  },
};

async function loadChart(
  { db, trakt }: CatalogueSources,
  section: 'trending' | 'boxOffice',
  page: number,
): Promise<MoviePage> {
  if (section === 'boxOffice' && page > 1) {
    return { movies: [], hasMore: false };
  }
  const chart =
    section === 'trending'
      ? await trakt.trending(page)
      : await trakt.boxOffice();
  await rememberIds(db, chart.movies);
  return chart;
}

async function loadDated(
  sources: CatalogueSources,
  section: keyof typeof DATED_SECTIONS,
  { page, country, language }: RequestOf<'getSection'>,
): Promise<MoviePage> {
  const { releaseTypes, firstDay, lastDay } = DATED_SECTIONS[section];
  const today = utcDay(Date.now());
  const window = {
    from: addDays(today, firstDay),
    to: addDays(today, lastDay),
  };
  const query = { ...window, releaseTypes, page, language, country };

  let found = await sources.tmdb.discover(query);
  // TMDB has disc dates for few countries.
  if (section === 'discReleases' && found.totalResults === 0) {
    found = await sources.tmdb.discover({ ...query, country: 'US' });
  }

  const movies = await Promise.all(
    found.movies.map(async movie => {
      const id = await findMovieId(sources, movie.tmdbId);
      return id ? [{ ...movie, id }] : [];
    }),
  );
  return { movies: movies.flat(), hasMore: found.hasMore };
}

export function getSection(
  context: CallContext,
  request: RequestOf<'getSection'>,
): Promise<Cached<MoviePage>> {
  const sources = catalogueSources(context);
  const { section, page, country, language } = request;
  const isChart = section === 'trending' || section === 'boxOffice';

  return readThrough(context.db, {
    // Trakt's charts are the same for everyone.
    key: isChart ? [section, page] : [section, page, country, language],
    schema: moviePageSchema,
    maxAgeMs: 6 * HOUR,
    load: () =>
      isChart
        ? loadChart(sources, section, page)
        : loadDated(sources, section, request),
  });
}
