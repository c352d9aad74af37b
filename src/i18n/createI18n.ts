// Hermes has no Intl.PluralRules, which i18next needs before it starts.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../contract/locale';
import { de } from './locales/de';
import { en, type Messages } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { pt } from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

const resources: Record<Language, { translation: Messages }> = {
  en: { translation: en },
  es: { translation: es },
  de: { translation: de },
  fr: { translation: fr },
  it: { translation: it },
  pt: { translation: pt },
};

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  instance.init({
    resources,
    lng: languageTag,
    fallbackLng: 'en',
    initAsync: false,
    // Native text is not HTML, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
