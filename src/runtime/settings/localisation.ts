import type { i18n } from 'i18next';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createI18n } from '../../i18n/createI18n';
import { createFormats, type Formats } from '../../i18n/formats';
import { type Locale, resolveLocale } from '../../modules/settings/locale';
import type { Device } from '../../services/device';
import type { Stores } from '../../store/stores';

export interface LocaleState {
  locale: Locale;
  formats: Formats;
}

export interface Localisation {
  i18n: i18n;
  store: StoreApi<LocaleState>;
  /** Catches up with the settings and the device. */
  update(): void;
}

function withFormats(locale: Locale): LocaleState {
  return {
    locale,
    formats: createFormats(locale.languageTag, locale.timeZone),
  };
}

export function createLocalisation(
  stores: Stores,
  device: Device,
): Localisation {
  const currentLocale = (): Locale =>
    resolveLocale(stores.preferences.getState().settings, device.locale());
  const store = createStore(() => withFormats(currentLocale()));
  const translations = createI18n(store.getState().locale.languageTag);

  return {
    i18n: translations,
    store,
    update() {
      const locale = currentLocale();
      if (!shallow(locale, store.getState().locale)) {
        translations.changeLanguage(locale.languageTag);
        store.setState(withFormats(locale));
      }
    },
  };
}
