import type { Settings } from '../../src/domain/settings/settings';
import type { Theme } from '../../src/domain/theme/theme';
import type { TestResult } from '../../src/domain/typing-test/testResult';
import { STORAGE_KEY_PREFIX } from '../fakes/browserStorage';
import { createSampleResults, createSampleThemes } from './sampleData';

type Documents = Record<'themes' | 'results' | 'settings', string>;

const APPLIED_SCENARIO_KEY = 'appliedScenario';

const LONG_NAMES = ['Wonderful Warm Watermelon Wave', 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW'];

function createDocuments(
  themes: Theme[],
  results: TestResult[],
  settings: Partial<Settings> = {},
): Documents {
  return {
    themes: JSON.stringify({ version: 1, themes }),
    results: JSON.stringify({ version: 1, results }),
    settings: JSON.stringify({ version: 1, settings: { setupCompleted: true, ...settings } }),
  };
}

const SCENARIOS: Record<string, () => Documents> = {
  empty: () => createDocuments([], []),
  sample: () =>
    createDocuments(createSampleThemes(3), createSampleResults(14), { activeThemeId: 'sample-0' }),
  'many-themes': () => createDocuments(createSampleThemes(25), []),
  'many-results': () => createDocuments([], createSampleResults(5000)),
  'long-names': () =>
    createDocuments(
      createSampleThemes(2).map((theme, index) => ({ ...theme, name: LONG_NAMES[index] ?? '' })),
      [],
      { activeThemeId: 'sample-0' },
    ),
  damaged: () => {
    const documents = createDocuments(createSampleThemes(3), createSampleResults(14));
    return { ...documents, themes: documents.themes.slice(0, -100) };
  },
  newer: () => ({ ...createDocuments([], []), themes: JSON.stringify({ version: 2 }) }),
};

/** Replaces the stored documents with a scenario's, once per tab, so that a reload keeps changes. */
export function applyScenario(scenarioName: string | null): void {
  if (scenarioName === null || sessionStorage.getItem(APPLIED_SCENARIO_KEY) === scenarioName) {
    return;
  }
  const createScenario = SCENARIOS[scenarioName];
  if (!createScenario) {
    const names = Object.keys(SCENARIOS).join(', ');
    throw new Error(`scenario must be one of ${names}, received "${scenarioName}"`);
  }
  for (const [key, text] of Object.entries(createScenario())) {
    localStorage.setItem(STORAGE_KEY_PREFIX + key, text);
  }
  sessionStorage.setItem(APPLIED_SCENARIO_KEY, scenarioName);
}
