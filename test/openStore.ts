import { ThemeStore } from '../src/storage/ThemeStore';
import { InMemoryStorage } from './InMemoryStorage';

/** Returns a loaded store over `documents`. `storage.writtenKeys` starts empty. */
export async function openStore(documents: Record<string, string> = {}) {
  const storage = new InMemoryStorage(documents);
  const themeStore = new ThemeStore(storage);
  await themeStore.load();
  storage.writtenKeys.length = 0;
  return { storage, themeStore };
}

/** Returns what the next launch reads from `storage`. */
export async function readAfterRelaunch(storage: InMemoryStorage) {
  const { themeStore } = await openStore(Object.fromEntries(storage.documents));
  await themeStore.listResults();
  return themeStore.getSnapshot();
}
