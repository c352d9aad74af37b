import type { Storage } from '../../src/services/storage';

export class MemoryStorage implements Storage {
  writes = 0;
  private readonly values = new Map<string, string>();

  getString(key: string) {
    return this.values.get(key);
  }

  set(key: string, value: string) {
    this.writes += 1;
    this.values.set(key, value);
  }

  remove(key: string) {
    this.values.delete(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }
}
