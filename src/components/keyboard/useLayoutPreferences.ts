import type { Settings } from '../../domain/settings/settings';
import { useSetting } from '../../hooks/useSetting';

export type LayoutPreferences = Pick<Settings, 'layoutId' | 'numberRowEnabled' | 'keyboardHeight'>;

/** Returns the stored preferences that shape a keyboard, with `overrides` applied. */
export function useLayoutPreferences(overrides?: Partial<LayoutPreferences>): LayoutPreferences {
  return {
    layoutId: useSetting('layoutId'),
    numberRowEnabled: useSetting('numberRowEnabled'),
    keyboardHeight: useSetting('keyboardHeight'),
    ...overrides,
  };
}
