import type { SharedStorage } from '../../src/storage/SharedStorage';

export const STORAGE_KEY_PREFIX = 'keyhue:';

/**
 * Keeps each document in localStorage. URL parameters simulate faults: `failWrites=N` rejects the
 * first N writes, with the code `failureCode`; `failRead=<key>` rejects that document's first read.
 */
export function createBrowserStorage(parameters: URLSearchParams): SharedStorage {
  let remainingWriteFailureCount = Number(parameters.get('failWrites'));
  const unreadableKeys = new Set(parameters.getAll('failRead'));
  return {
    async read(key) {
      if (unreadableKeys.delete(key)) {
        throw new Error(`Simulated read failure for key "${key}"`);
      }
      performance.mark(`read:${key}`);
      return localStorage.getItem(STORAGE_KEY_PREFIX + key);
    },
    async write(key, json) {
      if (remainingWriteFailureCount > 0) {
        remainingWriteFailureCount--;
        const code = parameters.get('failureCode') ?? 'write_failed';
        throw Object.assign(new Error(`Simulated write failure for key "${key}"`), { code });
      }
      localStorage.setItem(STORAGE_KEY_PREFIX + key, json);
    },
  };
}
