import { screen } from '@testing-library/react-native';
import {
  createList,
  openTab,
  showLinkedApp,
  tap,
  typeInto,
} from '../../test/screens';

async function withNoir() {
  const { phone, trakt } = await showLinkedApp();
  await openTab('Lists');
  await createList('Noir');
  return () =>
    phone.untilAllSent().then(async () => (await trakt.read()).lists);
}

test.each([
  [' NOIR ', 'A list with this name exists'],
  ['   ', 'Give the list a name'],
  ['x'.repeat(51), 'A name can have 50 characters at most'],
])(
  'the name “%s” is refused, and stays in the field',
  async (name, message) => {
    await withNoir();

    await createList(name);

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  },
);

test('a list’s name and description can be edited', async () => {
  const listsOnTrakt = await withNoir();
  await tap('Noir');

  await tap('Edit list');
  await typeInto('Name', 'NOIR');
  await typeInto('Description (optional)', 'Rain and hats');
  await tap('Save');

  await screen.findByText('Rain and hats');
  expect(await listsOnTrakt()).toMatchObject([
    { name: 'NOIR', description: 'Rain and hats' },
  ]);
});

test('a list is deleted after a confirmation', async () => {
  const listsOnTrakt = await withNoir();
  await tap('Noir');
  expect(await listsOnTrakt()).toHaveLength(1);

  await tap('Delete list');
  await tap('Delete');

  expect(await listsOnTrakt()).toEqual([]);
});

test('a list made from Add to list starts with that movie', async () => {
  await showLinkedApp();
  await tap(/^Inception/);
  await tap('Add to list');

  await createList('Dreams');

  await tap('Add to list');
  expect(await screen.findByRole('checkbox', { name: 'Dreams' })).toBeChecked();
});

test('leaving the form with typed text asks first', async () => {
  await withNoir();
  await tap('New list');
  await typeInto('Name', 'Half a thought');

  await tap('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
