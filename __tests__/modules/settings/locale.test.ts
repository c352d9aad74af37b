import { resolveLocale } from '../../../src/modules/settings/locale';

const NO_CHOICES = { language: null, showtimesCountry: null };
const device = (languageTags, country = 'AT') => ({
  languageTags,
  country,
  timeZone: 'UTC',
});

test('the first device language that we have is used, with its region', () => {
  expect(
    resolveLocale(NO_CHOICES, device(['hu-HU', 'de-AT', 'en-US'])),
  ).toMatchObject({
    language: 'de',
    languageTag: 'de-AT',
  });
});

test('a device with none of our languages gets English', () => {
  expect(resolveLocale(NO_CHOICES, device(['ja-JP'])).language).toBe('en');
});

test('a chosen country wins over the device’s', () => {
  expect(
    resolveLocale({ ...NO_CHOICES, showtimesCountry: 'NZ' }, device(['de-AT']))
      .country,
  ).toBe('NZ');
});

test('a region that is no country gets US dates', () => {
  expect(resolveLocale(NO_CHOICES, device(['es-419'], '419')).country).toBe(
    'US',
  );
});
