import { screen } from '@testing-library/react-native';
import { openTab, showApp, showLinkedApp, tap } from '../../test/screens';
import { findMovie } from '../../test/standIn';

test('2. a rating of 8 shows on Details and in Ratings, and syncs', async () => {
  const { trakt } = await showLinkedApp();
  await tap(/^Inception/);
  await tap('Rate');
  await tap('8, Great', 'radio');
  await tap('Save');

  expect(screen.getByText('Your rating: 8')).toBeVisible();
  expect(await screen.findByText('Synced')).toBeVisible();
  expect(
    (await trakt.read()).ratings[(await findMovie('Inception')).id].rating,
  ).toBe(8);

  await tap('Back');
  await openTab('Lists');
  await tap('Ratings');
  expect(await screen.findByLabelText(/^Rated 8.*Inception/)).toHaveTextContent(
    '8',
  );
});

test('12. the metascore chip of a movie without one shows “–”', async () => {
  showApp();

  await tap(/^Metropolis/);

  expect(await screen.findByLabelText('Metascore: no score')).toHaveTextContent(
    /–/,
  );
});
