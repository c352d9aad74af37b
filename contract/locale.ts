import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'de', 'fr', 'it', 'pt'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const countrySchema = z.string().regex(/^[A-Z]{2}$/);

// prettier-ignore
export const SHOWTIMES_COUNTRIES = [
  'AR', 'AU', 'CA', 'CL', 'DE', 'ES', 'FR', 'IT', 'MX', 'NZ', 'PT', 'GB', 'US',
] as const;
export const showtimesCountrySchema = z.enum(SHOWTIMES_COUNTRIES);
export type ShowtimesCountry = z.infer<typeof showtimesCountrySchema>;
