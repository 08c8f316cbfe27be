import { useStoreValue } from '../context/store';
import type { Settings } from '../domain/settings/settings';

/** Returns one stored setting, and re-renders only when that setting changes. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStoreValue(snapshot => snapshot.settings[name]);
}
