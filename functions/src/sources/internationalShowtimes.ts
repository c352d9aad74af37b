import { z } from 'zod';
import type { Coordinates } from '../../../contract/showtimes';
import { foldText } from '../../../contract/text';
import type { Day } from '../../../contract/time';
import type { KeyedServiceConfig } from '../config';
import type { HttpFactory } from './http';
import { goodRows, orNull, parseReply } from './replies';

const RADIUS_KM = 30;
const PAGE_SIZE = 100;
/** Far above a day's sessions of one film in the largest city. */
const MAX_PAGES = 50;
const FORMATS = ['IMAX', '3D', '4DX', 'Dolby'];

const id = z.union([z.string(), z.number()]).transform(String);

const coordinatesSchema = z
  .object({ lat: z.number(), lon: z.number() })
  .transform(({ lat, lon }) => ({ latitude: lat, longitude: lon }));

const countriesSchema = z.object({
  countries: goodRows(
    z.object({
      iso_code: z.string(),
      is_access_granted: z.boolean().catch(true),
    }),
  ),
});

const moviesSchema = z.object({
  movies: goodRows(z.object({ id, tmdb_id: id })),
});

const citiesSchema = z.object({
  cities: goodRows(z.object({ name: z.string() }).and(coordinatesSchema)),
});

const sessionSchema = z
  .object({
    cinema_id: id,
    start_at: z.iso.datetime({ offset: true, local: true }),
    attribute_codes: z.array(z.string()).catch([]),
    is_3d: z.boolean().catch(false),
    is_imax: z.boolean().catch(false),
  })
  .transform(({ cinema_id, start_at, attribute_codes, is_3d, is_imax }) => {
    const codes = [
      ...attribute_codes,
      is_3d ? '3d' : '',
      is_imax ? 'imax' : '',
    ];
    const attributes = codes.join(' ').toLowerCase();
    return {
      cinemaId: cinema_id,
      // Read as written, which is on the cinema's own clock.
      day: start_at.slice(0, 10),
      time: start_at.slice(11, 16),
      formats: FORMATS.filter(name => attributes.includes(name.toLowerCase())),
    };
  });

const venueSchema = z.object({
  id,
  name: z.string(),
  location: orNull(coordinatesSchema),
});

const programmeSchema = z.object({
  showtimes: goodRows(sessionSchema),
  cinemas: goodRows(venueSchema).default([]),
  meta_info: orNull(z.object({ next_page_token: z.string() })),
});

export interface Programme {
  sessions: z.infer<typeof sessionSchema>[];
  venues: z.infer<typeof venueSchema>[];
}

interface ProgrammeQuery {
  filmId: string;
  country: string;
  near: Coordinates;
  day: Day;
}

export interface ShowtimesProvider {
  serves(country: string): Promise<boolean>;
  /** The provider's own id, or null if the film plays nowhere. */
  findFilmId(tmdbId: number): Promise<string | null>;
  findCity(
    name: string,
    country: string,
    language: string,
  ): Promise<Coordinates | null>;
  programme(query: ProgrammeQuery): Promise<Programme>;
}

export function createShowtimesProvider(
  config: KeyedServiceConfig,
  http: HttpFactory,
): ShowtimesProvider {
  const api = http({
    baseURL: config.apiUrl,
    headers: { 'X-Api-Key': config.key },
  });

  async function get<T>(
    schema: z.ZodType<T>,
    path: string,
    params?: object,
  ): Promise<T> {
    return parseReply(schema, (await api.get(path, { params })).data);
  }

  return {
    async serves(country) {
      const { countries } = await get(countriesSchema, '/countries');
      return countries.some(
        row => row.iso_code.toUpperCase() === country && row.is_access_granted,
      );
    },

    async findFilmId(tmdbId) {
      const params = { tmdb_id: tmdbId, fields: 'id,tmdb_id' };
      const { movies } = await get(moviesSchema, '/movies', params);
      return movies.find(row => row.tmdb_id === String(tmdbId))?.id ?? null;
    },

    async findCity(name, country, language) {
      const params = { query: name, countries: country, lang: language };
      const { cities } = await get(citiesSchema, '/cities', params);
      const exact = cities.find(city => foldText(city.name) === foldText(name));
      return exact ?? cities[0] ?? null;
    },

    async programme({ filmId, country, near, day }) {
      const programme: Programme = { sessions: [], venues: [] };
      let pageToken: string | undefined;
      for (let page = 0; page < MAX_PAGES; page++) {
        const reply = await get(programmeSchema, '/showtimes', {
          movie_id: filmId,
          countries: country,
          location: `${near.latitude},${near.longitude}`,
          distance: RADIUS_KM,
          // The cinema's zone is unknown, so ask for that day in every zone.
          time_from: `${day}T00:00:00+14:00`,
          time_to: `${day}T23:59:59-12:00`,
          append: 'cinemas',
          page_size: PAGE_SIZE,
          page_token: pageToken,
        });
        const thatDay = reply.showtimes.filter(session => session.day === day);
        programme.sessions.push(...thatDay);
        programme.venues.push(...reply.cinemas);
        pageToken = reply.meta_info?.next_page_token;
        if (!pageToken) {
          break;
        }
      }
      return programme;
    },
  };
}
