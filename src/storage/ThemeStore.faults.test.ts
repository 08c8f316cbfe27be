import { createDocuments, createResult, createTheme, createThemes } from '../../test/factories';
import { InMemoryStorage } from '../../test/InMemoryStorage';
import { openStore, readAfterRelaunch } from '../../test/openStore';
import { ThemeStore } from './ThemeStore';

const activeTheme = createTheme();
const DOCUMENTS = createDocuments({
  themes: [activeTheme, ...createThemes(1)],
  results: [createResult()],
  settings: { activeThemeId: activeTheme.id },
});

/** Each operation, with the number of writes that it makes. */
const OPERATIONS = [
  [
    'saveTheme of a new theme',
    1,
    store => store.saveTheme(createTheme({ id: 'new', name: 'New' })),
  ],
  ['saveTheme of the active theme', 2, store => store.saveTheme({ ...activeTheme, fontSize: 12 })],
  ['deleteTheme of an inactive theme', 1, store => store.deleteTheme('theme-1')],
  ['deleteTheme of the active theme', 2, store => store.deleteTheme(activeTheme.id)],
  ['clearThemes', 2, store => store.clearThemes()],
  ['saveSettings', 1, store => store.saveSettings({ activeThemeId: 'theme-1' })],
  ['addResult', 1, store => store.addResult(createResult({ id: 'new' }))],
  ['deleteResult', 1, store => store.deleteResult(createResult().id)],
  ['clearResults', 1, store => store.clearResults()],
];

const FAILURES = OPERATIONS.flatMap(([name, writeCount, runOperation]) =>
  Array.from({ length: writeCount }, (_, writeIndex) => ({ name, writeIndex, runOperation })),
);

describe.each(FAILURES)(
  '$name with a failure at write $writeIndex',
  ({ writeIndex, runOperation }) => {
    async function runFailingOperation() {
      const { storage, themeStore } = await openStore(DOCUMENTS);
      await themeStore.listResults();
      storage.failNextWrite({ skippedWriteCount: writeIndex });
      await expect(runOperation(themeStore)).rejects.toThrow('Simulated write failure');
      return { storage, themeStore };
    }

    it('leaves memory equal to storage', async () => {
      const { storage, themeStore } = await runFailingOperation();

      expect(themeStore.getSnapshot()).toEqual(await readAfterRelaunch(storage));
    });

    it('gives the documents of an uninterrupted run after a retry', async () => {
      const expected = await openStore(DOCUMENTS);
      await runOperation(expected.themeStore);
      const { storage, themeStore } = await runFailingOperation();

      await runOperation(themeStore);

      expect(storage.documents).toEqual(expected.storage.documents);
    });
  },
);

describe('a failed read', () => {
  it.each(['themes', 'settings'])('of %s rejects the launch', async key => {
    const storage = new InMemoryStorage(DOCUMENTS);
    storage.failNextRead(key);

    await expect(new ThemeStore(storage).load()).rejects.toThrow('Simulated read failure');
  });

  it('is not treated as an empty document by a write', async () => {
    const { storage, themeStore } = await openStore(DOCUMENTS);
    storage.failNextRead('results');

    await expect(themeStore.addResult(createResult({ id: 'new' }))).rejects.toThrow();

    expect(storage.documents.get('results')).toBe(DOCUMENTS.results);
  });
});

describe('launch', () => {
  it('recomputes an appearance that an interrupted save left out of date', async () => {
    const { storage } = await openStore(DOCUMENTS);

    expect(storage.parseDocument('settings').customAppearance.backgroundColor).toBe('#FFC59E');
  });

  it('succeeds when the recomputed appearance cannot be written', async () => {
    const storage = new InMemoryStorage(DOCUMENTS);
    storage.failNextWrite();

    await expect(new ThemeStore(storage).load()).resolves.toBeUndefined();
  });

  it('repairs damaged settings, so that the keyboards draw the active theme', async () => {
    const { settings } = createDocuments({ settings: { activeThemeId: 'neon' } });

    const { storage } = await openStore({ settings: settings.slice(0, -1) });

    expect(storage.parseDocument('settings').settings.activeThemeId).toBe('neon');
  });

  it('activates Minimal when the active theme is missing', async () => {
    const { themeStore } = await openStore(
      createDocuments({ settings: { activeThemeId: 'missing' } }),
    );

    expect((await themeStore.getSettings()).activeThemeId).toBe('minimal');
  });

  it('keeps the stored appearance when the themes document is unreadable', async () => {
    const settings = (await openStore(DOCUMENTS)).storage.documents.get('settings');

    const { storage } = await openStore({ settings, themes: 'not json' });

    expect(storage.documents.get('settings')).toBe(settings);
  });
});

describe('a document with a newer version', () => {
  const newerThemes = JSON.stringify({ version: 2, themes: [activeTheme] });

  it.each(OPERATIONS.slice(0, 5))(
    'is not overwritten by %s',
    async (_name, _count, runOperation) => {
      const { storage, themeStore } = await openStore({ ...DOCUMENTS, themes: newerThemes });

      await expect(runOperation(themeStore)).rejects.toMatchObject({ code: 'newer_version' });

      expect(storage.writtenKeys).toEqual([]);
    },
  );

  it('is not overwritten when its notice is acknowledged', async () => {
    const { storage, themeStore } = await openStore({ ...DOCUMENTS, themes: newerThemes });

    await themeStore.acknowledgeNotice({ documentKey: 'themes', condition: 'newer' });

    expect(storage.documents.get('themes')).toBe(newerThemes);
  });
});

describe('a damaged document', () => {
  const damagedThemes = DOCUMENTS.themes.slice(0, -20);
  const openDamagedStore = () => openStore({ ...DOCUMENTS, themes: damagedThemes });
  const listBackups = storage =>
    [...storage.documents].filter(([key]) => key.includes('-backup-')).map(([, text]) => text);

  it('is reported', async () => {
    const { themeStore } = await openDamagedStore();

    expect(themeStore.getSnapshot().notice).toEqual({
      documentKey: 'themes',
      condition: 'damaged',
    });
  });

  it('is backed up once, before the first write replaces it', async () => {
    const { storage, themeStore } = await openDamagedStore();

    await themeStore.saveTheme(createTheme({ id: 'first', name: 'First' }));
    await themeStore.saveTheme(createTheme({ id: 'second', name: 'Second' }));

    expect(listBackups(storage)).toEqual([damagedThemes]);
  });

  it('still lets a recovered theme be applied', async () => {
    const { storage, themeStore } = await openStore({
      ...createDocuments(),
      themes: damagedThemes,
    });

    await themeStore.saveSettings({ activeThemeId: activeTheme.id });

    expect(storage.parseDocument('settings').customAppearance.backgroundColor).toBe('#FFC59E');
  });

  it('is not replaced when its backup fails', async () => {
    const { storage, themeStore } = await openDamagedStore();
    storage.failNextWrite();

    await expect(themeStore.saveTheme(createTheme({ id: 'new', name: 'New' }))).rejects.toThrow();

    expect(storage.documents.get('themes')).toBe(damagedThemes);
  });

  it('does not overwrite the backup of earlier damage', async () => {
    const { storage, themeStore } = await openDamagedStore();
    await themeStore.clearThemes();
    const next = await openStore({ ...Object.fromEntries(storage.documents), themes: '{' });

    await next.themeStore.clearThemes();

    expect(listBackups(next.storage)).toEqual([damagedThemes, '{']);
  });

  it('opens intact with its valid rows after its notice is acknowledged', async () => {
    const { storage, themeStore } = await openDamagedStore();

    await themeStore.acknowledgeNotice(themeStore.getSnapshot().notice);

    expect(await readAfterRelaunch(storage)).toMatchObject({
      customThemes: [activeTheme],
      notice: undefined,
    });
  });
});
