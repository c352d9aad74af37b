import { act, screen } from '@testing-library/react-native';
import { DAY } from '../../contract/time';
import { Phone } from '../../test/phone';
import {
  openMovie,
  restartApp,
  showApp,
  showLinkedApp,
  tap,
} from '../../test/screens';
import { addMovie } from '../../test/standIn';

async function openInception(phone = new Phone()) {
  showApp(phone.launch());
  await tap(/^Inception/);
  await screen.findByText('Directed by Christopher Nolan');
  return phone;
}

test('the six scores stand in a fixed order, each on its own scale', async () => {
  await openInception();

  const chips = screen.getAllByLabelText(
    /^(Trakt|TMDB|Critics|Audience|IMDb|Metascore):/,
  );

  expect(chips.map(chip => chip.props['aria-label'].split(',')[0])).toEqual([
    'Trakt: 8.7/10',
    'TMDB: 8.5/10',
    'Critics: 87%',
    'Audience: 91%',
    'IMDb: 8.8/10',
    'Metascore: 74/100',
  ]);
});

test('Details shows the top three reviews, and All reviews the rest', async () => {
  await openInception();
  expect(await screen.findAllByText(/^(Fresh|Rotten)$/)).toHaveLength(3);

  await tap(/^All reviews/);

  expect(
    (await screen.findAllByText(/^(Fresh|Rotten)$/)).length,
  ).toBeGreaterThan(3);
});

test('the in-app browser opens web addresses only', async () => {
  await openInception();
  await tap(/Fresh/, 'link');

  const { mayOpen } = (await screen.findByTestId('web-view')).props;

  expect(
    ['https://example.com', 'tel:123', 'file:///notes'].map(mayOpen),
  ).toEqual([true, false, false]);
});

test('a movie with no reviews links to its Rotten Tomatoes page', async () => {
  await addMovie('Unreviewed Quarry', { reviews: [] });
  showApp();

  await openMovie('Unreviewed Quarry');

  expect(
    await screen.findByText('Read reviews on Rotten Tomatoes'),
  ).toBeVisible();
});

test('a trailer that the player refuses offers YouTube instead', async () => {
  const phone = await openInception();
  await tap('Play Official Trailer');
  const player = await screen.findByTestId('web-view');

  act(() => player.props.onMessage('unavailable'));
  await tap('Open YouTube');

  expect(phone.device.opened).toEqual([
    expect.stringContaining('youtube.com/watch?v='),
  ]);
});

test('a movie opens offline however old its copy is', async () => {
  const phone = new Phone();
  phone.clock.offsetMs = -400 * DAY;
  await openInception(phone);
  phone.clock.offsetMs = 0;
  phone.connectivity.setOnline(false);

  restartApp(phone);
  await tap(/^Inception/);

  expect(
    await screen.findByText('Directed by Christopher Nolan'),
  ).toBeVisible();
});

test('a movie that was never opened can still be rated offline', async () => {
  const { phone } = await showLinkedApp();
  await screen.findByText('Parasite');
  phone.connectivity.setOnline(false);

  await tap(/^Parasite/);
  await tap('Rate');
  await tap('9, Superb', 'radio');
  await tap('Save');

  expect(screen.getByText('Your rating: 9')).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
});
