import type { Settings } from '../src/domain/settings/settings';
import type { Theme } from '../src/domain/theme/theme';
import type { TestResult } from '../src/domain/typing-test/testResult';

export function createTheme(overrides: Partial<Theme> = {}): Theme {
  return {
    id: '3f2b8c1e-5a47-4d09-9b6e-7c1d2e4f6a80',
    name: 'Peach Fizz',
    builtIn: false,
    keyColor: '#FFF4EA',
    keyTextColor: '#7A2248',
    backgroundColor: '#FFC59E',
    backgroundEndColor: '#FF8FA3',
    accentColor: '#7A2248',
    keyStyle: 'raised',
    cornerRadius: 14,
    fontSize: 20,
    fontFamily: 'Poppins-Medium',
    createdAt: '2027-01-05T09:00:00.000Z',
    updatedAt: '2027-01-05T09:00:00.000Z',
    ...overrides,
  };
}

/** Returns "Theme 1" to "Theme <themeCount>", oldest first. */
export function createThemes(themeCount: number): Theme[] {
  return Array.from({ length: themeCount }, (_, index) =>
    createTheme({
      id: `theme-${index + 1}`,
      name: `Theme ${index + 1}`,
      createdAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
    }),
  );
}

export function createResult(overrides: Partial<TestResult> = {}): TestResult {
  return {
    id: '9d4e6f10-2b3c-4a5d-8e7f-0a1b2c3d4e5f',
    completedAt: '2027-01-05T09:41:00.000Z',
    durationSec: 60,
    elapsedSec: 60,
    wpm: 50,
    accuracy: 100,
    correctChars: 250,
    typedChars: 250,
    passageId: 'harbour',
    feedback: 'Quick fingers',
    ...overrides,
  };
}

export interface StoredContent {
  themes?: readonly Theme[];
  results?: readonly TestResult[];
  settings?: Partial<Settings>;
}

/** Returns version 1 documents by key. Setup is completed unless `settings` says otherwise. */
export function createDocuments({
  themes = [],
  results = [],
  settings,
}: StoredContent = {}): Record<string, string> {
  return {
    themes: JSON.stringify({ version: 1, themes }),
    results: JSON.stringify({ version: 1, results }),
    settings: JSON.stringify({
      version: 1,
      settings: { setupCompleted: true, ...settings },
      customAppearance: null,
    }),
  };
}
