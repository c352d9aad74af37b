import type { RequestOf } from '../../../contract/callables';
import { FailureError } from '../../../contract/failure';
import type { Cinema } from '../../../contract/showtimes';
import { tidyQuery } from '../../../contract/text';
import type { CallContext } from '../calls/context';
import { catalogueSources } from '../catalogue/catalogueSources';
import { basicsOf } from '../catalogue/movieParts';
import { requirePro } from '../pro/verifyEntitlement';
import { createShowtimesProvider } from '../sources/internationalShowtimes';
import { toCinemas } from './cinemas';

/** Nothing here is cached or logged, so the user's place is kept nowhere. */
export async function getShowtimes(
  context: CallContext,
  { movieId, country, language, place, date }: RequestOf<'showtimes'>,
): Promise<Cinema[]> {
  await requirePro(context);

  const config = context.sources.showtimes;
  const provider = config && createShowtimesProvider(config, context.http);
  if (!provider || !(await provider.serves(country))) {
    throw new FailureError('countryNotServed');
  }

  const movie = await basicsOf(catalogueSources(context), movieId);
  const { tmdbId } = movie.data.summary;
  const [filmId, near] = await Promise.all([
    tmdbId ? provider.findFilmId(tmdbId) : null,
    'city' in place
      ? provider.findCity(tidyQuery(place.city), country, language)
      : place,
  ]);
  if (!near) {
    throw new FailureError('unknownCity');
  }
  if (!filmId) {
    return [];
  }

  const programme = await provider.programme({
    filmId,
    country,
    near,
    day: date,
  });
  return toCinemas(programme, near);
}
