import dayjs from 'dayjs';
import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { SHOWTIMES_COUNTRIES } from '../../../contract/locale';
import type { Catalogue } from '../catalogue/catalogue';
import { plainWords } from '../catalogue/text';
import { STAND_IN_CREDENTIALS } from '../credentials';
import { CINEMAS } from './cinemas';
import { CITIES } from './cities';
import { distanceKm } from './distance';
import { isScreened, showingsAt, type Showing } from './programme';
import {
  MOVIE_ID_OFFSET,
  cinemaJson,
  cityJson,
  movieJson,
  showtimeJson,
} from './replyJson';
import {
  pageTokenFor,
  showtimesQuery,
  type ShowtimesQuery,
} from './showtimesQuery';

// Keys are licensed by country. Leaving one out keeps that refusal in view.
const LICENSED_COUNTRIES: string[] = SHOWTIMES_COUNTRIES.filter(
  country => country !== 'CL',
);

const DEFAULT_WINDOW_DAYS = 7;

/** Stands in for International Showtimes' v5 API. */
export function showtimesRoutes(catalogue: Catalogue): Hono {
  const app = new Hono();

  app.use(async (c, next) => {
    if (c.req.header('X-Api-Key') !== STAND_IN_CREDENTIALS.showtimesKey) {
      return refuse(c, 401, 'The API key is missing or unknown.');
    }
    if (!requestedCountries(c).every(isLicensed)) {
      return refuse(c, 403, 'The API key does not cover this country.');
    }
    return next();
  });

  app.get('/countries', c =>
    c.json({
      countries: SHOWTIMES_COUNTRIES.map(country => ({
        iso_code: country,
        is_access_granted: isLicensed(country),
      })),
    }),
  );

  app.get('/movies', c => {
    const film = catalogue.byTmdbId(Number(c.req.query('tmdb_id')));
    return c.json({
      movies: film && isScreened(film) ? [movieJson(film)] : [],
    });
  });

  app.get('/cities', c => {
    const countries = requestedCountries(c);
    const wanted = plainWords(c.req.query('query') ?? '');
    const cities = CITIES.filter(
      city =>
        countries.includes(city.country) &&
        plainWords(city.name).includes(wanted),
    );
    return c.json({ cities: cities.map(cityJson) });
  });

  app.get('/showtimes', c => {
    const { data: query, error } = showtimesQuery.safeParse(c.req.query());
    if (error) {
      return refuse(c, 400, z.prettifyError(error));
    }

    const showings = findShowings(catalogue, requestedCountries(c), query);
    const pageEnd = query.page_token + query.page_size;
    const page = showings.slice(query.page_token, pageEnd);
    const cinemas = new Set(page.map(showing => showing.cinema));
    const appendsCinemas = c.req
      .query('append')
      ?.split(',')
      .includes('cinemas');
    return c.json({
      showtimes: page.map(showing => showtimeJson(showing, query.movie_id)),
      ...(appendsCinemas && { cinemas: [...cinemas].map(cinemaJson) }),
      meta_info: {
        next_page_token:
          pageEnd < showings.length ? pageTokenFor(pageEnd) : null,
      },
    });
  });

  return app;
}

function findShowings(
  catalogue: Catalogue,
  countries: string[],
  query: ShowtimesQuery,
): Showing[] {
  const film = catalogue.byTraktId(Number(query.movie_id) - MOVIE_ID_OFFSET);
  if (!film || !isScreened(film)) {
    return [];
  }
  const { location, distance, time_from: from } = query;
  const to =
    query.time_to ?? dayjs(from).add(DEFAULT_WINDOW_DAYS, 'day').toDate();
  return CINEMAS.filter(cinema => countries.includes(cinema.city.country))
    .filter(cinema => !location || distanceKm(location, cinema) <= distance)
    .flatMap(cinema => showingsAt(cinema, film, { from, to }));
}

function isLicensed(country: string): boolean {
  return LICENSED_COUNTRIES.includes(country);
}

function requestedCountries(c: Context): string[] {
  return c.req.query('countries')?.split(',') ?? LICENSED_COUNTRIES;
}

function refuse(
  c: Context,
  status: 400 | 401 | 403,
  message: string,
): Response {
  return c.json({ error: { message } }, status);
}
