import type { RequestOf } from '../../../contract/callables';
import type { Cached } from '../../../contract/catalogue';
import { FailureError } from '../../../contract/failure';
import type { Movie, Review, Trailer } from '../../../contract/movie';
import type { CallContext } from '../calls/context';
import { orGap } from '../sources/http';
import { assembleMovie } from './assembleMovie';
import { RETRY_SOON_MS } from './cache';
import { catalogueSources } from './catalogueSources';
import { recallTmdbId } from './movieIds';
import {
  basicsOf,
  criticsPageOf,
  detailsOf,
  reviewsOn,
  scoresOf,
} from './movieParts';

export async function getMovie(
  context: CallContext,
  { movieId, ...audience }: RequestOf<'getMovie'>,
): Promise<Cached<Movie>> {
  const sources = catalogueSources(context);

  // Two rounds, because the other sources need the ids that Trakt gives.
  const [basics, scores] = await Promise.all([
    orGap(basicsOf(sources, movieId)),
    orGap(scoresOf(sources, movieId)),
  ]);
  const tmdbId = basics
    ? basics.data.summary.tmdbId
    : await recallTmdbId(context.db, movieId);
  const [details, criticsPage] = await Promise.all([
    orGap(detailsOf(sources, tmdbId, audience)),
    basics && orGap(criticsPageOf(sources, basics.data)),
  ]);

  const title = details?.data?.title ?? basics?.data.summary.title;
  if (!title) {
    throw new FailureError('upstreamUnavailable');
  }
  const parts = [basics, scores, details, criticsPage];
  return {
    data: assembleMovie(
      {
        id: movieId,
        tmdbId,
        title,
        basics: basics?.data,
        scores: scores?.data,
        details: details?.data,
        criticsPage: criticsPage?.data,
      },
      audience.country,
    ),
    stale: parts.some(part => part?.stale),
    freshForMs: Math.min(
      ...parts.map(part => part?.freshForMs ?? RETRY_SOON_MS),
    ),
  };
}

export async function getTrailers(
  context: CallContext,
  { movieId, ...audience }: RequestOf<'trailers'>,
): Promise<Cached<Trailer[]>> {
  const sources = catalogueSources(context);
  const basics = await basicsOf(sources, movieId);
  const details = await detailsOf(
    sources,
    basics.data.summary.tmdbId,
    audience,
  );
  return { ...details, data: details.data?.trailers ?? [] };
}

export async function getReviews(
  context: CallContext,
  { movieId }: RequestOf<'reviews'>,
): Promise<Cached<Review[]>> {
  const sources = catalogueSources(context);
  const basics = await basicsOf(sources, movieId);
  const page = await criticsPageOf(sources, basics.data);
  return reviewsOn(sources, page.data);
}
