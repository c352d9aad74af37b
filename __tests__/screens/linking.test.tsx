import { screen } from '@testing-library/react-native';
import {
  answerSignIn,
  openTab,
  showApp,
  showLinkedApp,
  tap,
  untilGone,
} from '../../test/screens';
import { control, createTraktAccount, fillerMovies } from '../../test/standIn';

async function startLinkingFrom(action, role?) {
  const phone = showApp();
  await tap(/^Inception/);
  await tap(action, role);
  await tap('Link Trakt account');
  return phone;
}

test('linking resumes the rating that the user began', async () => {
  await startLinkingFrom('Rate');

  await answerSignIn((await createTraktAccount()).username);

  expect(await screen.findByText('Rate this movie')).toBeOnTheScreen();
});

test('linking resumes the watchlist addition that the user began', async () => {
  await startLinkingFrom('Watchlist', 'checkbox');

  await answerSignIn((await createTraktAccount()).username);

  expect(
    await screen.findByRole('checkbox', { name: 'Watchlist', checked: true }),
  ).toBeVisible();
});

test.each([
  ['denying access', () => answerSignIn('deny')],
  ['going back', () => tap('Back')],
])('%s returns to the movie quietly', async (_, giveUp) => {
  const phone = await startLinkingFrom('Rate');

  await giveUp();

  await untilGone('Sign in to Trakt');
  expect(screen.queryByText('Rate this movie')).toBeNull();
  expect(phone.session).toEqual({ account: null, linkWasLost: false });
});

test('the first sync says that it is under way, until the library is here', async () => {
  const trakt = await createTraktAccount({ ratings: 3 });
  const firstRead = await trakt.holdNextReply('last_activities');
  showApp();
  await openTab('Lists');
  await tap('Link Trakt account');
  await answerSignIn(trakt.username);
  expect(await screen.findByText('Fetching your Trakt library')).toBeVisible();

  await firstRead.release();

  await untilGone('Fetching your Trakt library');
  expect(screen.getAllByText('3 items')).toHaveLength(2);
});

test('a link that Trakt ends brings up the Link Account prompt', async () => {
  const { phone, trakt } = await showLinkedApp();
  await control('revokeAccess', trakt.username);

  phone.device.moveTo('foreground');

  expect(
    await screen.findByText(/^The link to Trakt has ended/),
  ).toBeOnTheScreen();
});

test('a refresh that keeps failing offers “Link again”', async () => {
  const { phone, trakt } = await showLinkedApp();
  await control('expireAccessTokens', trakt.username);
  await trakt.fault({ match: 'oauth/token', effect: 'refuse', status: 500 });

  phone.device.moveTo('foreground');
  await openTab('Lists');

  expect(await screen.findByText('Link again')).toBeVisible();
});

test('Unlink warns about changes that have not been sent', async () => {
  const { phone } = await showLinkedApp();
  const [unwatched] = await fillerMovies(1);
  phone.app.library.rate(unwatched, 5);

  await tap('Settings');
  await tap('Unlink Trakt account');

  expect(
    await screen.findByText('1 change has not reached Trakt and will be lost.'),
  ).toBeOnTheScreen();
});
