import type { ThemeStore } from '../ThemeStore';
import { pickPreferences, type Backup, type DecodedBackup } from './backupFile';
import { mergePreferences, mergeThemes } from './mergeBackup';

export interface RestoreCounts {
  addedThemes: number;
  updatedThemes: number;
  renamedThemes: number;
  repairedThemes: number;
  addedResults: number;
  restoredPreferences: number;
  unchangedThemes: number;
  outdatedThemes: number;
  unchangedResults: number;
  keptPreferences: number;
  invalidEntries: number;
}

export async function createBackup(themeStore: ThemeStore, now: Date): Promise<Backup> {
  return {
    createdAt: now.toISOString(),
    preferences: pickPreferences(await themeStore.getSettings()),
    themes: (await themeStore.getThemes()).filter(theme => !theme.builtIn),
    results: await themeStore.listResults(),
  };
}

/** Merges `backup` into the store and deletes nothing. After a failed write, a retry completes it. */
export async function restoreBackup(
  themeStore: ThemeStore,
  backup: DecodedBackup,
): Promise<RestoreCounts> {
  const storedThemes = await themeStore.getThemes();
  const storedResultIds = new Set((await themeStore.listResults()).map(result => result.id));
  const storedSettings = await themeStore.getSettings();

  const customThemes = storedThemes.filter(theme => !theme.builtIn);
  const themeMerge = mergeThemes(customThemes, backup.themes);
  const newResults = backup.results.filter(result => !storedResultIds.has(result.id));
  const themeIds = new Set([...storedThemes, ...backup.themes].map(theme => theme.id));
  const preferenceMerge = mergePreferences(storedSettings, backup.preferences, themeIds);
  const restoredPreferenceCount = Object.keys(preferenceMerge.changes).length;

  // Themes are written before settings, so that `activeThemeId` refers to a stored theme.
  if (themeMerge.themesToSave.length > 0) {
    await themeStore.saveThemes(themeMerge.themesToSave);
  }
  if (newResults.length > 0) {
    await themeStore.addResults(newResults);
  }
  if (restoredPreferenceCount > 0) {
    await themeStore.saveSettings(preferenceMerge.changes);
  }

  return {
    addedThemes: themeMerge.addedCount,
    updatedThemes: themeMerge.updatedCount,
    renamedThemes: themeMerge.renamedCount,
    repairedThemes: themeMerge.themesToSave.filter(({ id }) => backup.repairedThemeIds.has(id))
      .length,
    addedResults: newResults.length,
    restoredPreferences: restoredPreferenceCount,
    unchangedThemes: themeMerge.unchangedCount,
    outdatedThemes: themeMerge.outdatedCount,
    unchangedResults: backup.results.length - newResults.length,
    keptPreferences: preferenceMerge.keptCount,
    invalidEntries: backup.invalidEntryCount,
  };
}
