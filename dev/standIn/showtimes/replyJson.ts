import type { Film } from '../catalogue/film';
import { slugify } from '../catalogue/text';
import type { Cinema } from './cinemas';
import type { City } from './cities';
import type { Showing } from './programme';

/** Added to a Trakt id, so that only this service's own ids work here. */
export const MOVIE_ID_OFFSET = 5_000_000_000;

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

export function movieJson(film: Film): object {
  return {
    id: String(film.traktId + MOVIE_ID_OFFSET),
    title: film.title,
    tmdb_id: String(film.tmdbId),
    imdb_id: film.imdbId,
  };
}

export function cityJson({ id, name, lat, lon, country }: City): object {
  return { id, name, slug: slugify(name), lat, lon, country };
}

export function cinemaJson(cinema: Cinema): object {
  const { id, name, lat, lon, street, house, city } = cinema;
  return {
    id,
    name,
    slug: slugify(`${name} ${city.name}`),
    chain_id: null,
    telephone: null,
    website: `https://example.com/cinemas/${id}`,
    booking_type: 'external',
    location: {
      lat,
      lon,
      address: {
        display_text: `${street} ${house}, ${city.name}`,
        street,
        house,
        zipcode: null,
        city: city.name,
        state: null,
        state_abbr: null,
        country: COUNTRY_NAMES.of(city.country),
        country_code: city.country,
      },
    },
  };
}

export function showtimeJson(showing: Showing, movieId: string): object {
  const id = `${showing.cinema.id}-${movieId}-${Date.parse(showing.startAt)}`;
  return {
    id,
    cinema_id: showing.cinema.id,
    movie_id: movieId,
    start_at: showing.startAt,
    attribute_codes: showing.formats,
    language: null,
    subtitle_language: 'undetermined',
    auditorium: null,
    booking_link: `https://example.com/tickets/${id}`,
    movie_page_link: null,
  };
}
