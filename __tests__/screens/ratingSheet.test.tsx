import { fireEvent, screen } from '@testing-library/react-native';
import { showLinkedApp, tap } from '../../test/screens';
import { findMovie } from '../../test/standIn';

async function openInception(prepare = async (_trakt, _id) => {}) {
  const { phone, trakt } = await showLinkedApp();
  const id = Number((await findMovie('Inception')).id);
  await prepare(trakt, id);
  await phone.app.sync.refresh();
  await tap(/^Inception/);
  const onTrakt = () => phone.untilAllSent().then(trakt.read);
  return { trakt, id, onTrakt };
}

async function rateEight(...boxesToToggle) {
  await tap('Rate');
  await tap('8, Great', 'radio');
  for (const box of boxesToToggle) {
    await tap(box, 'checkbox');
  }
  await tap('Save');
}

test('a screen reader can set the slider', async () => {
  await openInception();
  await tap('Rate');
  await tap('8, Great', 'radio');

  const slider = screen.getByRole('adjustable', { name: 'Score out of 10' });
  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(slider).toHaveAccessibilityValue({ text: '9, Superb' });
});

test('rating an unwatched film also marks it watched, with no date', async () => {
  const { id, onTrakt } = await openInception();

  await rateEight();

  expect((await onTrakt()).plays[id]).toEqual([null]);
});

test('“I just watched it” gives the play a date', async () => {
  const { id, onTrakt } = await openInception();

  await rateEight('I just watched it');

  expect((await onTrakt()).plays[id]).toEqual([expect.any(Number)]);
});

test('a rating refused for want of a play says why, and can be mended there', async () => {
  const { id, onTrakt } = await openInception();
  await rateEight('Also mark as watched');

  await tap('Failed: Retry');
  expect(
    await screen.findByText(/only for movies marked as watched/),
  ).toBeVisible();
  await tap('Mark as watched');

  expect((await onTrakt()).ratings[id].rating).toBe(8);
});

test('the retry icon sends a failed rating again', async () => {
  const { trakt } = await openInception();
  await trakt.fault({ match: 'POST /trakt/sync', effect: 'refuse', times: 3 });
  await rateEight();

  await tap('Failed: Retry');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('removing a rating can be undone', async () => {
  await openInception((trakt, id) => trakt.website('rate', id, 7));
  await tap('Your rating: 7');
  await tap('Remove');
  expect(screen.queryByText('Your rating: 7')).toBeNull();

  await tap('Undo');

  expect(screen.getByText('Your rating: 7')).toBeVisible();
});

test('marking a film watched offers to take it off the watchlist', async () => {
  const { onTrakt } = await openInception((trakt, id) =>
    trakt.website('addToWatchlist', id),
  );

  await tap('Watched', 'checkbox');
  await tap('Remove');

  expect((await onTrakt()).watchlist).toEqual([]);
});

test.each([
  ['Cancel', 2],
  ['Delete', 0],
])(
  'unmarking a film with two plays asks first, and %s leaves %i',
  async (answer, playsLeft) => {
    const { onTrakt } = await openInception(async (trakt, id) => {
      await trakt.website('addPlay', id);
      await trakt.website('addPlay', id);
    });

    await tap('Watched', 'checkbox');
    await screen.findByText('Delete all 2 plays?');
    await tap(answer);

    expect(Object.values((await onTrakt()).plays).flat()).toHaveLength(
      playsLeft,
    );
  },
);
