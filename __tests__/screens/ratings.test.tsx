import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  openTab,
  rowTitles,
  showLinkedApp,
  tap,
  typeInto,
} from '../../test/screens';
import { findMovie } from '../../test/standIn';

/** Oldest first. */
const RATINGS = { 'Été 85': 6, Fargo: 9, Amélie: 8, Heat: 6 };

beforeEach(async () => {
  const { phone } = await showLinkedApp();
  phone.connectivity.setOnline(false);
  for (const [title, score] of Object.entries(RATINGS)) {
    phone.clock.offsetMs += 1000;
    phone.app.library.rate(await findMovie(title), score);
  }
  await openTab('Lists');
  await tap('Ratings');
  await screen.findByText('Fargo');
});

const expectRows = titles => waitFor(() => expect(rowTitles()).toEqual(titles));

test('the list has its count and average', () => {
  expect(screen.getByText('4 ratings')).toBeVisible();
  expect(screen.getByText('Average 7.3')).toBeVisible();
});

test.each([
  ['Date added', ['Heat', 'Amélie', 'Fargo', 'Été 85']],
  ['Title', ['Amélie', 'Été 85', 'Fargo', 'Heat']],
  ['Rating', ['Fargo', 'Amélie', 'Été 85', 'Heat']],
])('it sorts by %s', async (sort, titles) => {
  await tap(sort);
  await expectRows(titles);
});

test('a bar of the histogram filters it', async () => {
  await tap('Only score 6: 2 movies', 'checkbox');
  await expectRows(['Heat', 'Été 85']);
});

test('the title filter works offline, whatever the case, accents or spaces', async () => {
  await typeInto('Filter by title', '  AMELIE ');
  await expectRows(['Amélie']);
});

test('a row can be rated again', async () => {
  await tap(/Change your rating of Fargo/);
  await tap('10, Masterpiece', 'radio');
  await tap('Save');

  expect(await screen.findByLabelText(/^Rated 10.*Fargo/)).toBeOnTheScreen();
});

test('a screen reader can remove a row, as a swipe does', async () => {
  const [top] = screen.getAllByTestId('movie-row');

  fireEvent(top, 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });

  await expectRows(['Amélie', 'Fargo', 'Été 85']);
});
