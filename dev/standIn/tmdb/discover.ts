import { RELEASE_TYPE, type Film } from '../catalogue/film';

export interface DiscoverFilter {
  region?: string;
  /** As in `with_release_type`: "3|2" prefers a type 3 date to a type 2. */
  types?: string;
  from?: string;
  to?: string;
}

export interface Discovery {
  film: Film;
  releaseDate: string;
}

/** The matching films, most popular first, each with the date to show. */
export function discover(films: Film[], filter: DiscoverFilter): Discovery[] {
  // TMDB ignores a region that is no country code, and one without a window
  // only changes the dates shown.
  const region = filter.region?.match(/^[A-Z]{2}$/)?.[0];
  const hasWindow = Boolean(filter.from ?? filter.to);

  return films
    .flatMap(film => {
      const date = matchingDate(film, { ...filter, region });
      if (hasWindow && !date) {
        return [];
      }
      return { film, releaseDate: (region && date) ?? film.released ?? '' };
    })
    .sort((a, b) => b.film.popularity - a.film.popularity);
}

function matchingDate(
  film: Film,
  { region, types, from, to }: DiscoverFilter,
): string | undefined {
  const preferredTypes =
    types?.split('|').map(Number) ?? Object.values(RELEASE_TYPE);
  const candidates = film.releases.filter(
    ({ country, date }) =>
      (!region || country === region) &&
      (!from || date >= from) &&
      (!to || date <= to),
  );
  const [best] = preferredTypes.flatMap(type =>
    candidates.filter(release => release.type === type),
  );
  return best?.date;
}
