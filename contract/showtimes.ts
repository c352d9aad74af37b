import { z } from 'zod';
import { languageSchema, showtimesCountrySchema } from './locale';
import { movieIdSchema } from './movie';
import { daySchema } from './time';

export const MAX_CITY_LENGTH = 100;

const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const placeSchema = z.union([
  z.object({ city: z.string().trim().min(1).max(MAX_CITY_LENGTH) }),
  coordinatesSchema,
]);
export type Place = z.infer<typeof placeSchema>;

export const showtimesRequestSchema = z.object({
  movieId: movieIdSchema,
  country: showtimesCountrySchema,
  language: languageSchema,
  place: placeSchema,
  date: daySchema,
});

export const cinemaSchema = z.object({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number().nullable(),
  sessions: z.array(
    z.object({
      /** `HH:mm` on the cinema's own clock. */
      time: z.string(),
      formats: z.array(z.string()),
    }),
  ),
});
export type Cinema = z.infer<typeof cinemaSchema>;
