import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGES } from '../../../contract/locale';
import {
  useCountries,
  useCountryName,
} from '../../hooks/settings/useCountryName';
import { useSetting } from '../../hooks/settings/useSetting';
import { ChoiceRow } from '../ui/primitives/ChoiceRow';
import { ToggleRow } from '../ui/primitives/ToggleRow';

/** Each in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
};

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const nameOf = useCountryName();
  const countries = useCountries();
  const [showsDate, setShowsDate] = useSetting('showReleaseDate');
  const [language, setLanguage] = useSetting('language');
  const [country, setCountry] = useSetting('showtimesCountry');

  return (
    <>
      <ToggleRow
        role="switch"
        icon="calendar-text-outline"
        title={t('settings.showReleaseDate')}
        isOn={showsDate}
        onChange={setShowsDate}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={[null, ...LANGUAGES]}
        value={language}
        labelOf={option =>
          option ? LANGUAGE_NAMES[option] : t('settings.followDevice')
        }
        onChange={setLanguage}
      />
      <ChoiceRow
        icon="earth"
        title={t('settings.country')}
        options={[null, ...countries]}
        value={country}
        labelOf={option =>
          option ? nameOf(option) : t('settings.followDevice')
        }
        onChange={setCountry}
      />
    </>
  );
}
