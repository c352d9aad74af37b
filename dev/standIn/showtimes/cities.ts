import type { Coordinates } from './distance';

export interface City extends Coordinates {
  id: string;
  name: string;
  country: string;
  timeZone: string;
}

type CityRow = [
  country: string,
  name: string,
  lat: number,
  lon: number,
  timeZone: string,
];

const ROWS: CityRow[] = [
  ['AR', 'Buenos Aires', -34.6037, -58.3816, 'America/Argentina/Buenos_Aires'],
  ['AR', 'Córdoba', -31.4201, -64.1888, 'America/Argentina/Cordoba'],
  ['AU', 'Sydney', -33.8688, 151.2093, 'Australia/Sydney'],
  ['AU', 'Melbourne', -37.8136, 144.9631, 'Australia/Melbourne'],
  ['AU', 'Perth', -31.9523, 115.8613, 'Australia/Perth'],
  ['CA', 'Toronto', 43.6532, -79.3832, 'America/Toronto'],
  ['CA', 'Montréal', 45.5019, -73.5674, 'America/Toronto'],
  ['CA', 'Vancouver', 49.2827, -123.1207, 'America/Vancouver'],
  ['CL', 'Santiago', -33.4489, -70.6693, 'America/Santiago'],
  ['CL', 'Valparaíso', -33.0472, -71.6127, 'America/Santiago'],
  ['DE', 'Berlin', 52.52, 13.405, 'Europe/Berlin'],
  ['DE', 'Köln', 50.9375, 6.9603, 'Europe/Berlin'],
  ['DE', 'München', 48.1351, 11.582, 'Europe/Berlin'],
  ['ES', 'Madrid', 40.4168, -3.7038, 'Europe/Madrid'],
  ['ES', 'Barcelona', 41.3874, 2.1686, 'Europe/Madrid'],
  ['FR', 'Paris', 48.8566, 2.3522, 'Europe/Paris'],
  ['FR', 'Lyon', 45.764, 4.8357, 'Europe/Paris'],
  ['IT', 'Roma', 41.9028, 12.4964, 'Europe/Rome'],
  ['IT', 'Milano', 45.4642, 9.19, 'Europe/Rome'],
  ['MX', 'Ciudad de México', 19.4326, -99.1332, 'America/Mexico_City'],
  ['MX', 'Guadalajara', 20.6597, -103.3496, 'America/Mexico_City'],
  ['NZ', 'Auckland', -36.8509, 174.7645, 'Pacific/Auckland'],
  ['NZ', 'Wellington', -41.2924, 174.7787, 'Pacific/Auckland'],
  ['PT', 'Lisboa', 38.7223, -9.1393, 'Europe/Lisbon'],
  ['PT', 'Porto', 41.1579, -8.6291, 'Europe/Lisbon'],
  ['GB', 'London', 51.5072, -0.1276, 'Europe/London'],
  ['GB', 'Manchester', 53.4808, -2.2426, 'Europe/London'],
  ['US', 'New York', 40.7128, -74.006, 'America/New_York'],
  ['US', 'Los Angeles', 34.0522, -118.2437, 'America/Los_Angeles'],
  ['US', 'Chicago', 41.8781, -87.6298, 'America/Chicago'],
];

export const CITIES: City[] = ROWS.map(
  ([country, name, lat, lon, timeZone], index) => ({
    id: String(index + 1),
    name,
    country,
    lat,
    lon,
    timeZone,
  }),
);
