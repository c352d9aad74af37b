import { screen } from '@testing-library/react-native';
import { showApp, tap } from '../../test/screens';

test('8. Showtimes leads a free user to Upgrade, and opens without ads after buying', async () => {
  showApp();
  await screen.findByText('Sample ad');
  await tap(/^Inception/);

  await tap('Showtimes');
  await tap('Buy');

  expect(await screen.findByLabelText('City')).toBeVisible();
  await tap('Back');
  await tap('Back');
  await screen.findByText('Trending');
  expect(screen.queryByText('Sample ad')).toBeNull();
});

test('9. with location denied, Showtimes asks for a city', async () => {
  await showApp().app.pro.buy();
  await tap(/^Inception/);

  await tap('Showtimes');

  expect(await screen.findByText('Type a city')).toBeVisible();
  expect(screen.getByLabelText('City')).toBeVisible();
});
