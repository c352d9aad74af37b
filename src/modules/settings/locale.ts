import {
  countrySchema,
  type Language,
  languageSchema,
} from '../../../contract/locale';
import type { Settings } from '../../../contract/settings';
import type { DeviceLocale } from '../../services/device';

export interface Locale {
  language: Language;
  /** The language with its region, which decides how dates and numbers look. */
  languageTag: string;
  /** Whose release dates apply. */
  country: string;
  timeZone: string;
}

function languageOf(tag: string): Language | undefined {
  return languageSchema.safeParse(tag.split('-')[0]).data;
}

/** The user's choices in Settings, with the device's wherever they made none. */
export function resolveLocale(
  settings: Pick<Settings, 'language' | 'showtimesCountry'>,
  device: DeviceLocale,
): Locale {
  const language =
    settings.language ??
    device.languageTags.map(languageOf).find(Boolean) ??
    'en';
  // A device can report a region that is no country, such as 419.
  const deviceCountry = countrySchema.safeParse(device.country).data ?? 'US';
  return {
    language,
    languageTag:
      device.languageTags.find(tag => languageOf(tag) === language) ?? language,
    country: settings.showtimesCountry ?? deviceCountry,
    timeZone: device.timeZone,
  };
}
