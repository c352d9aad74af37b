import { screen } from '@testing-library/react-native';
import { Phone } from '../../test/phone';
import { showApp, tap } from '../../test/screens';

test('the app follows the device’s language, in dates and numbers too', async () => {
  const phone = new Phone();
  phone.device.languageTags = ['de-DE'];
  showApp(phone.launch());

  await tap('Inception, 8,7');

  expect(await screen.findByText(/^16\. Juli 2010/)).toBeVisible();
});

test('choosing a language applies at once', async () => {
  showApp();
  await tap('Settings');

  await tap('Language');
  await tap('Deutsch', 'radio');

  expect(await screen.findByText('Einstellungen')).toBeVisible();
});

test('About has the version and the notices that Trakt and TMDB require', async () => {
  showApp();

  await tap('Settings');
  await tap('About');

  expect(await screen.findByText('Version 1.2.3')).toBeVisible();
  expect(screen.getAllByText(/is not endorsed/)).toHaveLength(2);
});
