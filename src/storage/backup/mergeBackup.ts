import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import type { Theme } from '../../domain/theme/theme';
import { collectNameKeys, createUnusedName, getNameKey } from '../../domain/theme/themeName';
import type { Preferences } from './backupFile';

export interface ThemeMerge {
  themesToSave: Theme[];
  addedCount: number;
  updatedCount: number;
  renamedCount: number;
  /** Themes that are stored with the same `updatedAt`. */
  unchangedCount: number;
  /** Themes that are stored with a later `updatedAt`. */
  outdatedCount: number;
}

/** Numbers the names that clash. A number never takes the name of another theme in `themes`. */
function assignUniqueNames(themes: readonly Theme[], otherThemes: readonly Theme[]): Theme[] {
  const assignedNameKeys = collectNameKeys(otherThemes);
  const reservedNameKeys = collectNameKeys([...otherThemes, ...themes]);
  return themes.map(theme => {
    const name = assignedNameKeys.has(getNameKey(theme.name))
      ? createUnusedName(theme.name, reservedNameKeys)
      : theme.name;
    assignedNameKeys.add(getNameKey(name));
    reservedNameKeys.add(getNameKey(name));
    return { ...theme, name };
  });
}

/** Matches themes by id; the later `updatedAt` wins. Renaming keeps `updatedAt`, for idempotence. */
export function mergeThemes(
  storedThemes: readonly Theme[],
  backupThemes: readonly Theme[],
): ThemeMerge {
  const storedTimestamps = new Map(storedThemes.map(theme => [theme.id, theme.updatedAt]));
  const getStoredTimestamp = (theme: Theme): string => storedTimestamps.get(theme.id) ?? '';

  const incomingThemes = backupThemes.filter(theme => theme.updatedAt > getStoredTimestamp(theme));
  const outdatedThemes = backupThemes.filter(theme => theme.updatedAt < getStoredTimestamp(theme));
  const incomingNames = new Map(incomingThemes.map(theme => [theme.id, theme.name]));
  const keptThemes = storedThemes.filter(theme => !incomingNames.has(theme.id));
  const themesToSave = assignUniqueNames(incomingThemes, keptThemes);
  const updatedCount = storedThemes.length - keptThemes.length;

  return {
    themesToSave,
    addedCount: incomingThemes.length - updatedCount,
    updatedCount,
    renamedCount: themesToSave.filter(theme => theme.name !== incomingNames.get(theme.id)).length,
    unchangedCount: backupThemes.length - incomingThemes.length - outdatedThemes.length,
    outdatedCount: outdatedThemes.length,
  };
}

export interface PreferenceMerge {
  changes: Partial<Preferences>;
  /** Preferences that differ from the backup and were chosen on this phone. */
  keptCount: number;
}

/** Preferences have no timestamps, so a stored value other than the default counts as newer. */
export function mergePreferences(
  storedSettings: Settings,
  backupPreferences: Partial<Preferences>,
  availableThemeIds: ReadonlySet<string>,
): PreferenceMerge {
  const entries = Object.entries(backupPreferences) as [keyof Preferences, unknown][];
  const differingEntries = entries
    .filter(([name, value]) => name !== 'activeThemeId' || availableThemeIds.has(value as string))
    .filter(([name, value]) => value !== storedSettings[name]);
  const restoredEntries = differingEntries.filter(
    ([name]) => storedSettings[name] === DEFAULT_SETTINGS[name],
  );
  return {
    changes: Object.fromEntries(restoredEntries),
    keptCount: differingEntries.length - restoredEntries.length,
  };
}
