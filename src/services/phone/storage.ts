import { createMMKV } from 'react-native-mmkv';
import type { Storage } from '../storage';

export const storage: Storage = createMMKV({
  id: 'reeltally',
  // By default, one damaged byte makes MMKV discard the whole file.
  recoveryStrategy: 'recover-on-error',
});
export const cacheStorage: Storage = createMMKV({ id: 'reeltally-cache' });
