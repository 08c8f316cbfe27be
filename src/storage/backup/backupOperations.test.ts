import fc from 'fast-check';

import { createDocuments, createResult, createTheme, createThemes } from '../../../test/factories';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { getNameKey } from '../../domain/theme/themeName';
import { ThemeStore } from '../ThemeStore';
import { decodeBackup, encodeBackup } from './backupFile';
import { createBackup, restoreBackup } from './backupOperations';

const EARLIER = '2027-01-06T09:00:00.000Z';
const LATER = '2027-01-07T09:00:00.000Z';

const FULL_CONTENT = {
  themes: createThemes(3),
  results: [createResult()],
  settings: { activeThemeId: 'theme-2', layoutId: 'colemak', keyPopupsEnabled: false },
};

async function openStore(content) {
  const storage = new InMemoryStorage(createDocuments(content));
  const themeStore = new ThemeStore(storage);
  await themeStore.load();
  await themeStore.listResults();
  storage.writtenKeys.length = 0;
  return { storage, themeStore };
}

/** Returns the backup of a phone that stores `content`, after a round trip through its file. */
async function createBackupOf(content) {
  const { themeStore } = await openStore(content);
  return decodeBackup(encodeBackup(await createBackup(themeStore, new Date(LATER))));
}

async function restoreInto(storedContent, backupContent) {
  const { storage, themeStore } = await openStore(storedContent);
  const counts = await restoreBackup(themeStore, await createBackupOf(backupContent));
  return { storage, counts, ...themeStore.getSnapshot() };
}

function getNamesById(themes) {
  return Object.fromEntries(themes.map(theme => [theme.id, theme.name]));
}

it('gives a new phone everything that the old phone had', async () => {
  const expectedSnapshot = (await openStore(FULL_CONTENT)).themeStore.getSnapshot();

  expect(await restoreInto({}, FULL_CONTENT)).toMatchObject(expectedSnapshot);
});

it('counts what it adds', async () => {
  const { counts } = await restoreInto({}, FULL_CONTENT);

  expect(counts).toMatchObject({ addedThemes: 3, addedResults: 1, restoredPreferences: 3 });
});

it('writes each document once, themes first', async () => {
  const { storage } = await restoreInto({}, FULL_CONTENT);

  expect(storage.writtenKeys).toEqual(['themes', 'results', 'settings']);
});

it('counts what is already stored', async () => {
  const { counts } = await restoreInto(FULL_CONTENT, FULL_CONTENT);

  expect(counts).toMatchObject({ addedThemes: 0, unchangedThemes: 3, unchangedResults: 1 });
});

it('keeps results that the backup lacks', async () => {
  const { results } = await restoreInto(
    { results: [createResult({ id: 'stored', completedAt: LATER })] },
    { results: [createResult({ id: 'restored', completedAt: EARLIER })] },
  );

  expect(results.map(result => result.id)).toEqual(['stored', 'restored']);
});

it.each([0, 1, 2])('completes on a retry after write %d fails', async skippedWriteCount => {
  const { storage, themeStore } = await openStore({});
  const backup = await createBackupOf(FULL_CONTENT);
  storage.failNextWrite({ skippedWriteCount });
  await expect(restoreBackup(themeStore, backup)).rejects.toThrow('Simulated write failure');

  await restoreBackup(themeStore, backup);

  expect(storage.documents).toEqual((await restoreInto({}, FULL_CONTENT)).storage.documents);
});

describe('themes', () => {
  it('keeps a newer edit on the phone', async () => {
    const restored = await restoreInto(
      { themes: [createTheme({ fontSize: 28, updatedAt: LATER })] },
      { themes: [createTheme({ fontSize: 12, updatedAt: EARLIER })] },
    );

    expect(restored).toMatchObject({
      customThemes: [{ fontSize: 28 }],
      counts: { outdatedThemes: 1 },
    });
  });

  it('takes a newer edit from the backup, under the same name', async () => {
    const restored = await restoreInto(
      { themes: [createTheme({ fontSize: 28, updatedAt: EARLIER })] },
      { themes: [createTheme({ fontSize: 12, updatedAt: LATER })] },
    );

    expect(restored).toMatchObject({
      customThemes: [{ name: 'Peach Fizz', fontSize: 12 }],
      counts: { addedThemes: 0, updatedThemes: 1, renamedThemes: 0 },
    });
  });

  it('numbers a name that clashes, in any case', async () => {
    const { customThemes } = await restoreInto(
      { themes: [createTheme({ id: 'stored', name: 'MINT' })] },
      { themes: [createTheme({ id: 'restored', name: 'Mint' })] },
    );

    expect(getNamesById(customThemes)).toEqual({ stored: 'MINT', restored: 'Mint 2' });
  });

  it('skips a number that another theme in the backup uses', async () => {
    const { customThemes } = await restoreInto(
      { themes: [createTheme({ id: 'stored', name: 'Mint' })] },
      {
        themes: [
          createTheme({ id: 'first', name: 'Mint' }),
          createTheme({ id: 'second', name: 'Mint 2' }),
        ],
      },
    );

    expect(getNamesById(customThemes)).toEqual({
      stored: 'Mint',
      first: 'Mint 3',
      second: 'Mint 2',
    });
  });

  it('counts a theme whose unknown font is replaced', async () => {
    const { themeStore } = await openStore({});
    const themes = [createTheme({ fontFamily: 'Unknown-Bold' })];
    const text = encodeBackup({ createdAt: LATER, themes, results: [], preferences: {} });

    const counts = await restoreBackup(themeStore, decodeBackup(text));

    expect(counts).toMatchObject({ addedThemes: 1, repairedThemes: 1, invalidEntries: 0 });
  });
});

describe('preferences', () => {
  it('keeps a preference that was chosen on the phone', async () => {
    const restored = await restoreInto(
      { settings: { layoutId: 'dvorak' } },
      { settings: { layoutId: 'azerty' } },
    );

    expect(restored).toMatchObject({
      settings: { layoutId: 'dvorak' },
      counts: { keptPreferences: 1 },
    });
  });

  it('ignores an active theme that does not exist', async () => {
    const { themeStore } = await openStore({});
    const backup = { ...(await createBackupOf({})), preferences: { activeThemeId: 'missing' } };

    expect(await restoreBackup(themeStore, backup)).toMatchObject({ restoredPreferences: 0 });
  });
});

describe('for any stored and backed-up themes', () => {
  const themesArbitrary = fc
    .uniqueArray(
      fc.record({
        id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
        name: fc.constantFrom('Mint', 'mint', 'Mint 2', 'Mint 3', 'W'.repeat(30), 'Ocean'),
        updatedAt: fc.constantFrom(EARLIER, LATER),
      }),
      { comparator: (a, b) => a.id === b.id || getNameKey(a.name) === getNameKey(b.name) },
    )
    .map(overridesList => overridesList.map(createTheme));

  function assertProperty(check) {
    return fc.assert(fc.asyncProperty(themesArbitrary, themesArbitrary, check), { seed: 1 });
  }

  it('keeps the latest edit of every theme', () =>
    assertProperty(async (storedThemes, backupThemes) => {
      const { customThemes } = await restoreInto(
        { themes: storedThemes },
        { themes: backupThemes },
      );

      const lostThemes = [...storedThemes, ...backupThemes].filter(
        ({ id, updatedAt }) =>
          !customThemes.some(theme => theme.id === id && theme.updatedAt >= updatedAt),
      );
      expect(lostThemes).toEqual([]);
    }));

  it('writes nothing when it is repeated', () =>
    assertProperty(async (storedThemes, backupThemes) => {
      const { customThemes } = await restoreInto(
        { themes: storedThemes },
        { themes: backupThemes },
      );

      const { storage } = await restoreInto({ themes: customThemes }, { themes: backupThemes });

      expect(storage.writtenKeys).toEqual([]);
    }));
});
