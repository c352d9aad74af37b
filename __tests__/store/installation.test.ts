import { DAY } from '../../contract/time';
import { createTapCounter } from '../../src/store/installation';
import { MemoryStorage } from '../../test/fakes/memoryStorage';

test('taps keep rising across a restart, though the clock is set back', () => {
  const storage = new MemoryStorage();
  const before = createTapCounter(storage, Date.now())();

  expect(createTapCounter(storage, Date.now() - DAY)()).toBeGreaterThan(before);
});
