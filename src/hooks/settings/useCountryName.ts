import { useTranslation } from 'react-i18next';
import {
  SHOWTIMES_COUNTRIES,
  type ShowtimesCountry,
  showtimesCountrySchema,
} from '../../../contract/locale';
import { useFormats } from './useLocale';

/** Phones cannot name a country, so one outside our 13 shows its code. */
export function useCountryName(): (country: string) => string {
  const { t } = useTranslation();
  return country => {
    const known = showtimesCountrySchema.safeParse(country).data;
    return known ? t(`countries.${known}`) : country;
  };
}

/** The 13 showtimes countries, in the language's own alphabetical order. */
export function useCountries(): ShowtimesCountry[] {
  const nameOf = useCountryName();
  const { compareTitles } = useFormats();
  return [...SHOWTIMES_COUNTRIES].sort((a, b) =>
    compareTitles(nameOf(a), nameOf(b)),
  );
}
