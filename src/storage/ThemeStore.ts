import * as v from 'valibot';

import { BUILT_IN_THEMES, findBuiltInTheme, MINIMAL_THEME } from '../data/builtInThemes';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings/settings';
import { resolveAppearance } from '../domain/theme/resolveAppearance';
import type { Theme } from '../domain/theme/theme';
import { collectNameKeys, getNameKey } from '../domain/theme/themeName';
import type { TestResult } from '../domain/typing-test/testResult';
import { RESULTS_FORMAT, THEMES_FORMAT } from './rowDocuments';
import { SETTINGS_FORMAT, type SettingsContent } from './settingsDocument';
import type { SharedStorage } from './SharedStorage';
import { StoredDocument, type StorageNotice } from './StoredDocument';

export interface StoreSnapshot {
  /** Newest first. */
  customThemes: readonly Theme[];
  settings: Settings;
  /** Newest first; undefined until the first call that needs results. */
  results: readonly TestResult[] | undefined;
  /** The first notice that the user has not acknowledged. */
  notice: StorageNotice | undefined;
}

/** Custom themes, settings and results. Operations run one at a time, in call order. */
export class ThemeStore {
  private readonly documents: {
    themes: StoredDocument<readonly Theme[]>;
    results: StoredDocument<readonly TestResult[]>;
    settings: StoredDocument<SettingsContent>;
  };
  private readonly listeners = new Set<() => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private snapshot: StoreSnapshot = {
    customThemes: [],
    settings: DEFAULT_SETTINGS,
    results: undefined,
    notice: undefined,
  };

  constructor(storage: SharedStorage) {
    this.documents = {
      themes: new StoredDocument(storage, THEMES_FORMAT),
      results: new StoredDocument(storage, RESULTS_FORMAT),
      settings: new StoredDocument(storage, SETTINGS_FORMAT),
    };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getSnapshot = (): StoreSnapshot => this.snapshot;

  /** Reads themes and settings, and recomputes the appearance that the keyboards read. */
  load(): Promise<void> {
    return this.enqueue(async () => {
      await this.documents.settings.read();
      await this.documents.themes.read();
      // A failed refresh must not block launch: the stored appearance stays usable,
      // and the next launch or save refreshes it.
      await this.refreshAppearance().catch(() => {});
    });
  }

  /** Returns the built-in themes, then the custom themes. */
  getThemes(): Promise<readonly Theme[]> {
    return this.enqueue(async () => [...BUILT_IN_THEMES, ...(await this.documents.themes.read())]);
  }

  /** Adds `theme`, or replaces the theme that has its id. */
  saveTheme(theme: Theme): Promise<void> {
    return this.saveThemes([theme]);
  }

  saveThemes(themes: readonly Theme[]): Promise<void> {
    return this.enqueue(async () => {
      await this.documents.themes.update(storedThemes => {
        assertUniqueNames(storedThemes, themes);
        return THEMES_FORMAT.upsert(storedThemes, themes);
      });
      await this.refreshAppearance();
    });
  }

  deleteTheme(themeId: string): Promise<void> {
    return this.deleteThemes(theme => theme.id === themeId);
  }

  clearThemes(): Promise<void> {
    return this.deleteThemes(() => true);
  }

  getSettings(): Promise<Settings> {
    return this.enqueue(async () => (await this.documents.settings.read()).settings);
  }

  /** Merges `changes` into the stored settings. */
  saveSettings(changes: Partial<Settings>): Promise<void> {
    return this.enqueue(() => this.writeSettings(changes));
  }

  /** Returns the results, newest first. */
  listResults(): Promise<readonly TestResult[]> {
    return this.enqueue(() => this.documents.results.read());
  }

  /** Adds `result`, or replaces the result that has its id. */
  addResult(result: TestResult): Promise<void> {
    return this.addResults([result]);
  }

  addResults(results: readonly TestResult[]): Promise<void> {
    return this.enqueue(() =>
      this.documents.results.update(storedResults => RESULTS_FORMAT.upsert(storedResults, results)),
    );
  }

  deleteResult(resultId: string): Promise<void> {
    return this.enqueue(() =>
      this.documents.results.update(results => results.filter(result => result.id !== resultId)),
    );
  }

  clearResults(): Promise<void> {
    return this.enqueue(() => this.documents.results.update(() => []));
  }

  acknowledgeNotice({ documentKey }: StorageNotice): Promise<void> {
    return this.enqueue(async () => {
      await this.documents[documentKey].acknowledgeNotice();
      await this.refreshAppearance();
    });
  }

  /** Writes settings first, so that the keyboards never refer to a deleted theme. */
  private deleteThemes(shouldDelete: (theme: Theme) => boolean): Promise<void> {
    return this.enqueue(async () => {
      const themes = await this.documents.themes.read();
      this.documents.themes.assertWritable();
      const { activeThemeId } = (await this.documents.settings.read()).settings;
      if (themes.some(theme => theme.id === activeThemeId && shouldDelete(theme))) {
        await this.writeSettings({ activeThemeId: MINIMAL_THEME.id });
      }
      await this.documents.themes.update(() => themes.filter(theme => !shouldDelete(theme)));
    });
  }

  private async writeSettings(changes: Partial<Settings>): Promise<void> {
    const content = await this.createSettingsContent(changes);
    await this.documents.settings.update(() => content);
  }

  /** Writes settings only if they are out of date, or damaged, which the keyboards draw as Minimal. */
  private async refreshAppearance(): Promise<void> {
    const content = await this.createSettingsContent({});
    const { value, condition } = this.documents.settings;
    if (condition === 'damaged' || JSON.stringify(content) !== JSON.stringify(value)) {
      await this.documents.settings.update(() => content);
    }
  }

  private async createSettingsContent(changes: Partial<Settings>): Promise<SettingsContent> {
    const stored = await this.documents.settings.read();
    const settings = v.parse(settingsSchema, { ...stored.settings, ...changes });
    if (findBuiltInTheme(settings.activeThemeId)) {
      return { settings, customAppearance: null };
    }
    const themes = await this.documents.themes.read();
    const isActiveThemeUnchanged = settings.activeThemeId === stored.settings.activeThemeId;
    if (isActiveThemeUnchanged && this.documents.themes.condition !== 'intact') {
      // The active theme may be in the unreadable part, so the keyboards keep their appearance.
      return { settings, customAppearance: stored.customAppearance };
    }
    const activeTheme = themes.find(theme => theme.id === settings.activeThemeId);
    return activeTheme
      ? { settings, customAppearance: resolveAppearance(activeTheme) }
      : { settings: { ...settings, activeThemeId: MINIMAL_THEME.id }, customAppearance: null };
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(operation).finally(() => this.publishSnapshot());
    // The caller handles the rejection; later operations still run.
    this.queue = result.catch(() => {});
    return result;
  }

  private publishSnapshot(): void {
    const { themes, settings, results } = this.documents;
    this.snapshot = {
      customThemes: themes.value ?? this.snapshot.customThemes,
      settings: settings.value?.settings ?? this.snapshot.settings,
      results: results.value,
      notice: themes.notice ?? settings.notice ?? results.notice,
    };
    this.listeners.forEach(listener => listener());
  }
}

function assertUniqueNames(storedThemes: readonly Theme[], newThemes: readonly Theme[]): void {
  const newIds = new Set(newThemes.map(theme => theme.id));
  const nameKeys = collectNameKeys(storedThemes.filter(theme => !newIds.has(theme.id)));
  for (const theme of newThemes) {
    const nameKey = getNameKey(theme.name);
    if (nameKeys.has(nameKey)) {
      throw new Error(
        `name must be unique among custom themes, received a duplicate for id "${theme.id}"`,
      );
    }
    nameKeys.add(nameKey);
  }
}
