import { BUILT_IN_THEMES } from '../../data/builtInThemes';
import type { Theme } from '../../domain/theme/theme';

export type ThemeListItem =
  | { key: string; kind: 'row'; themes: readonly Theme[] }
  | { key: 'built-in-title'; kind: 'builtInTitle' };

function createRows(
  keyPrefix: string,
  themes: readonly Theme[],
  columnCount: number,
): ThemeListItem[] {
  return Array.from({ length: Math.ceil(themes.length / columnCount) }, (_, rowIndex) => ({
    key: `${keyPrefix}-${rowIndex}`,
    kind: 'row',
    themes: themes.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

/** Flattens both groups into the rows of one virtualized list. */
export function createThemeListItems(
  customThemes: readonly Theme[],
  columnCount: number,
): ThemeListItem[] {
  return [
    ...createRows('custom', customThemes, columnCount),
    { key: 'built-in-title', kind: 'builtInTitle' },
    ...createRows('built-in', BUILT_IN_THEMES, columnCount),
  ];
}
