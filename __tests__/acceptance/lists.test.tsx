import { screen } from '@testing-library/react-native';
import {
  createList,
  openTab,
  showApp,
  showLinkedApp,
  tap,
} from '../../test/screens';

test('1. a fresh install has empty lists and a prompt to link', async () => {
  showApp();

  await openTab('Lists');

  expect(await screen.findAllByText('0 items')).toHaveLength(4);
  expect(screen.getByText('Link your account')).toBeVisible();
});

test('3. “noir” is rejected after “Noir”', async () => {
  await showLinkedApp();
  await openTab('Lists');

  await createList('Noir');
  await createList('noir');

  expect(await screen.findByText('A list with this name exists')).toBeVisible();
});

test('4. a hidden list leaves the Lists tab and Add to list', async () => {
  await showLinkedApp();
  await openTab('Lists');
  await createList('List A');
  await createList('List B');

  await tap(/^Manage/);
  await tap('List A', 'switch');

  await tap('Back');
  await screen.findByText('List B');
  expect(screen.queryByText('List A')).toBeNull();

  await openTab('Discover');
  await tap(/^Inception/);
  await tap('Add to list');
  await screen.findByText('List B');
  expect(screen.queryByText('List A')).toBeNull();
});

test('5. sorting lists by title A–Z puts Alpha before Zed', async () => {
  await showLinkedApp();
  await openTab('Lists');
  await createList('Zed');
  await createList('Alpha');

  await tap(/^Manage/);
  await tap('Title A–Z');
  await tap('Back');

  const [first] = await screen.findAllByText(/^(Zed|Alpha)$/);
  expect(first).toHaveTextContent('Alpha');
});
