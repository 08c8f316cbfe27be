import { useStoreValue } from '../context/store';
import { findBuiltInTheme, MINIMAL_THEME } from '../data/builtInThemes';
import type { Theme } from '../domain/theme/theme';
import { useSetting } from './useSetting';

/** Returns the custom themes, newest first. */
export function useCustomThemes(): readonly Theme[] {
  return useStoreValue(snapshot => snapshot.customThemes);
}

export function useThemeById(themeId: string): Theme | undefined {
  return useStoreValue(
    ({ customThemes }) =>
      findBuiltInTheme(themeId) ?? customThemes.find(theme => theme.id === themeId),
  );
}

export function useActiveTheme(): Theme {
  return useThemeById(useSetting('activeThemeId')) ?? MINIMAL_THEME;
}
