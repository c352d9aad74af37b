import { z } from 'zod';
import { createCatalogueCache } from '../../src/store/catalogueCache';
import { MemoryStorage } from '../../test/fakes/memoryStorage';

test('past its size limit the cache drops its oldest replies, across restarts too', () => {
  const storage = new MemoryStorage();
  const keys = ['first', 'second', 'third'];

  for (const key of keys) {
    createCatalogueCache(storage).save(key, {
      reply: 'x'.repeat(2_000_000),
      savedAt: 0,
    });
  }

  const cache = createCatalogueCache(storage);
  expect(keys.filter(key => cache.find(key, z.string()))).toEqual([
    'second',
    'third',
  ]);
});
