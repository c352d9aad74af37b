export const LANGUAGES = ['en', 'es', 'de', 'fr', 'it', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

export const COUNTRIES = [
  'AR',
  'AU',
  'CA',
  'CL',
  'DE',
  'ES',
  'FR',
  'IT',
  'MX',
  'NZ',
  'PT',
  'GB',
  'US',
];
