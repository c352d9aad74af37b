import { everythingOn } from '../../src/modules/library/shelves';
import { createStores } from '../../src/store/stores';
import { MemoryStorage } from '../../test/fakes/memoryStorage';
// What released phones hold. It never changes: a new format gets a new file.
import saved from './formatVersion1.json';

function open(damagedKey?) {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(saved)) {
    storage.set(key, JSON.stringify(value));
  }
  if (damagedKey) {
    storage.set(damagedKey, '{"torn');
  }
  const stores = createStores(storage);
  return {
    session: stores.session.getState(),
    preferences: stores.preferences.getState(),
    pro: stores.pro.getState(),
    library: everythingOn(stores.library.getState().shelves),
    queue: everythingOn(stores.queue.getState().shelves),
  };
}

test('data saved in format version 1 opens whole', () => {
  expect(open()).toEqual({
    session: saved['v1/state/session'],
    preferences: saved['v1/state/preferences'],
    pro: saved['v1/state/pro'],
    library: [
      saved['v1/library/ratings:1'],
      saved['v1/library/lists:list-7'],
      saved['v1/library/watched:1'],
    ],
    queue: [saved['v1/queue/trakt-1/ratings:1']],
  });
});

test.each([
  'v1/library/ratings:2',
  'v1/queue/trakt-1/ratings:2',
  'v1/state/checkIn',
  'v1/state/revision',
])('when %s is unreadable, the rest is intact', key => {
  expect(open(key)).toEqual(open());
});
