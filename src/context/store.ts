import { createContext, useContext, useSyncExternalStore } from 'react';

import type { StoreSnapshot, ThemeStore } from '../storage/ThemeStore';

export const ThemeStoreContext = createContext<ThemeStore | null>(null);

export function useThemeStore(): ThemeStore {
  const themeStore = useContext(ThemeStoreContext);
  if (themeStore === null) {
    throw new Error('useThemeStore requires a ThemeStoreContext provider');
  }
  return themeStore;
}

/** Re-renders when the selected value changes. `select` must not create an object. */
export function useStoreValue<Value>(select: (snapshot: StoreSnapshot) => Value): Value {
  const themeStore = useThemeStore();
  return useSyncExternalStore(themeStore.subscribe, () => select(themeStore.getSnapshot()));
}
