import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Phone } from '../../test/phone';
import { showApp, tap } from '../../test/screens';
import { addFault } from '../../test/standIn';

test('a section that fails leaves the others alone', async () => {
  await addFault({ match: 'region=IS.*with_release_type=5', effect: 'refuse' });
  const phone = new Phone();
  phone.device.country = 'IS';

  showApp(phone.launch());

  expect(await screen.findAllByText(/is not answering/)).toHaveLength(1);
  expect(await screen.findByText('Inception')).toBeVisible();
});

test('See all loads the next page at the end of the grid', async () => {
  showApp();
  await tap('See all: Trending');
  const grid = await screen.findByText('Inception');
  const moviesInGrid = () =>
    screen.UNSAFE_getByProps({ numColumns: 3 }).props.data.length;

  fireEvent(grid, 'endReached');

  await waitFor(() => expect(moviesInGrid()).toBeGreaterThanOrEqual(40));
});

test('a screen that crashes gives way to a message, from which the app starts again', async () => {
  const reactsReport = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  let isBroken = true;
  function AdBanner() {
    if (isBroken) {
      throw new Error('The ad is broken');
    }
    return null;
  }
  showApp(new Phone().launch(), { AdBanner });
  await screen.findByText('Something went wrong');
  reactsReport.mockRestore();

  isBroken = false;
  await tap('Start again');

  expect(await screen.findByText('Trending')).toBeVisible();
});
