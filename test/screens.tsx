import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { PlaceholderAd } from '../dev/services/PlaceholderAd';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { FakeWebView } from './fakes/FakeWebView';
import { linkedPhone, Phone } from './phone';
import { signInAs } from './standIn';

/** Renders the whole app of a running phone. */
export function showApp(
  phone = new Phone().launch(),
  views: Partial<Services> = {},
) {
  const services = {
    ...phone.app.services,
    AdBanner: PlaceholderAd,
    WebView: FakeWebView,
    ...views,
  };
  render(<App runtime={{ ...phone.app, services }} />);
  return phone;
}

export async function showLinkedApp(
  ...options: Parameters<typeof linkedPhone>
) {
  const linked = await linkedPhone(...options);
  showApp(linked.phone);
  return linked;
}

export function restartApp(phone: Phone) {
  screen.unmount();
  showApp(phone.launch());
}

export async function tap(name: string | RegExp, role = 'button') {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(matches[0]);
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: 'Discover' | 'Search' | 'Lists') {
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1)!);
}

/** Opens a movie from any tab, by searching for it. */
export async function openMovie(title: string) {
  await openTab('Search');
  await typeInto('Search movies', title);
  fireEvent.press(await screen.findByText(title));
}

export async function createList(name: string) {
  await tap('New list');
  await typeInto('Name', name);
  await tap('Save');
}

export function untilGone(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Lists reuse their rows, so a row's place in the tree is not its place on screen. */
function placeOf(element): number {
  return element.props.index ?? placeOf(element.parent);
}

/** The titles of the movie rows that are mounted, from the top. */
export function rowTitles() {
  return screen
    .queryAllByTestId('movie-row')
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(row => within(row).getAllByText(/./)[0].props.children);
}

/** Plays Trakt's sign-in page. `login` is a username, or `deny`. */
export async function answerSignIn(login: string) {
  const { source, mayOpen } = (await screen.findByTestId('web-view')).props;
  mayOpen(await signInAs(login, source.uri));
}
