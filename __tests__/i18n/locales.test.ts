import { LANGUAGES } from '../../contract/locale';
import { createI18n } from '../../src/i18n/createI18n';

function placeholdersIn(messages) {
  return typeof messages === 'string'
    ? (messages.match(/{{.*?}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(messages).map(([key, value]) => [
          key,
          placeholdersIn(value),
        ]),
      );
}

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s fills in the same values as English',
  language => {
    const messagesIn = name =>
      createI18n(name).getResourceBundle(name, 'translation');

    expect(placeholdersIn(messagesIn(language))).toEqual(
      placeholdersIn(messagesIn('en')),
    );
  },
);
