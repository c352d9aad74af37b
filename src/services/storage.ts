/** Synchronous, and durable once a call returns. */
export interface Storage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}
