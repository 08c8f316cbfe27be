import { countCodePoints, MAX_NAME_LENGTH, type Theme } from './theme';

/** Returns the form in which names are compared: trimmed, normalized and case-folded. */
export function getNameKey(name: string): string {
  // Upper case first, so that "ß" equals "ss" and both Greek sigmas are equal.
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase().normalize('NFKC');
}

export function collectNameKeys(themes: readonly Pick<Theme, 'name'>[]): Set<string> {
  return new Set(themes.map(theme => getNameKey(theme.name)));
}

/** Appends `suffix`, and shortens `baseName` if the result would exceed MAX_NAME_LENGTH. */
function appendSuffix(baseName: string, suffix: string): string {
  const baseLength = MAX_NAME_LENGTH - countCodePoints(suffix);
  return Array.from(baseName).slice(0, baseLength).join('').trimEnd() + suffix;
}

/** Returns `baseName` with `suffix`, numbered from 2 while its key is in `usedNameKeys`. */
export function createUnusedName(
  baseName: string,
  usedNameKeys: ReadonlySet<string>,
  suffix: string = '',
): string {
  let name = appendSuffix(baseName, suffix);
  for (let number = 2; usedNameKeys.has(getNameKey(name)); number++) {
    name = appendSuffix(baseName, `${suffix} ${number}`);
  }
  return name;
}

/** Returns the themes whose name contains `query`, regardless of case or normalization. */
export function filterThemesByName(themes: readonly Theme[], query: string): readonly Theme[] {
  const queryKey = getNameKey(query);
  return queryKey === ''
    ? themes
    : themes.filter(theme => getNameKey(theme.name).includes(queryKey));
}
