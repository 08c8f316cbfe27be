import { readFileSync } from 'node:fs';

import { openStore } from '../../test/openStore';

// The Kotlin and Swift cores decode the same settings fixtures in their own tests.
function readFixture(name) {
  return readFileSync(`${__dirname}/../../test/fixtures/v1/${name}.json`, 'utf8');
}

const DOCUMENTS = {
  themes: readFixture('themes'),
  results: readFixture('results'),
  settings: readFixture('settings-custom'),
};

it('opens version 1 documents whole', async () => {
  const { themeStore } = await openStore(DOCUMENTS);
  await themeStore.listResults();

  expect(themeStore.getSnapshot()).toEqual({
    customThemes: JSON.parse(DOCUMENTS.themes).themes,
    results: JSON.parse(DOCUMENTS.results).results,
    settings: JSON.parse(DOCUMENTS.settings).settings,
    notice: undefined,
  });
});

it('acceptance check 2: applying Neon writes the settings document that both cores draw', async () => {
  const { storage, themeStore } = await openStore();

  await themeStore.saveSettings({ activeThemeId: 'neon' });

  expect(storage.documents.get('settings')).toBe(readFixture('settings-neon'));
});

it('applying a custom theme writes the settings document that both cores draw', async () => {
  const { storage, themeStore } = await openStore({ themes: DOCUMENTS.themes });

  await themeStore.saveSettings({ activeThemeId: JSON.parse(DOCUMENTS.themes).themes[0].id });

  expect(storage.documents.get('settings')).toBe(DOCUMENTS.settings);
});
