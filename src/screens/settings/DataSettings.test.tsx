import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createResult, createTheme } from '../../../test/factories';
import { createFakeFiles, createPickedFile } from '../../../test/fakeServices';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

const BACKUP_TEXT = readFileSync('test/fixtures/v1/backup.json', 'utf8');

async function renderSettings(files, content = {}) {
  const rendered = await renderApp({ ...content, services: { files } });
  await openTab('Settings');
  return rendered;
}

async function restoreFile(pickedFile, content) {
  const rendered = await renderSettings(createFakeFiles(pickedFile), content);
  await pressButton(/^Restore,/);
  return rendered;
}

describe('Back up', () => {
  it('shares the themes, results and preferences in a dated file', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    const files = createFakeFiles();
    const rows = { themes: [createTheme()], results: [createResult()] };
    await renderSettings(files, { ...rows, settings: { layoutId: 'dvorak' } });

    await pressButton(/^Back up/);

    const [fileName, json] = files.shareJsonFile.mock.lastCall;
    expect(fileName).toBe('keyhue-backup-2027-01-09.json');
    expect(JSON.parse(json)).toMatchObject({ ...rows, preferences: { layoutId: 'dvorak' } });
  });

  it('claims no success when the share sheet is dismissed', async () => {
    const files = createFakeFiles();
    files.shareJsonFile.mockResolvedValue(false);
    await renderSettings(files);

    await pressButton(/^Back up/);

    expect(screen.queryByText('Backup shared')).toBeNull();
  });

  it('shares nothing when the results cannot be read', async () => {
    const files = createFakeFiles();
    const { storage } = await renderSettings(files);
    storage.failNextRead('results');

    await pressButton(/^Back up/);

    expect(await screen.findByText("Couldn't make a backup")).toBeOnTheScreen();
    expect(files.shareJsonFile).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  it('reports what it added and what it skipped', async () => {
    await restoreFile(createPickedFile(BACKUP_TEXT), { themes: [createTheme()] });

    expect(await screen.findByText('1 theme added')).toBeOnTheScreen();
    expect(screen.getByText('2 results added')).toBeOnTheScreen();
    expect(screen.getByText('1 theme').parent).toHaveTextContent(/Already on this phone/);
  });

  it('is available again after the picker is cancelled', async () => {
    await restoreFile(null);

    expect(screen.getByRole('button', { name: /^Restore,/ })).toBeEnabled();
  });

  it.each([
    ["That file isn't a Keyhue backup", 'Shopping list'],
    ['That backup is from a newer Keyhue', '{"format":"keyhue-backup","version":2}'],
    ['That backup is damaged or incomplete', BACKUP_TEXT.slice(0, 60)],
  ])('says "%s"', async (expectedMessage, text) => {
    await restoreFile(createPickedFile(text));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const pickedFile = createPickedFile(BACKUP_TEXT, 20_000_001);

    await restoreFile(pickedFile);

    expect(await screen.findByText('That file is over 20 MB')).toBeOnTheScreen();
    expect(pickedFile.readText).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 20 MB', async () => {
    await restoreFile(createPickedFile(BACKUP_TEXT, 20_000_000));

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  it('reports a file that cannot be read', async () => {
    const pickedFile = createPickedFile(BACKUP_TEXT);
    pickedFile.readText.mockRejectedValue(new Error('Simulated read failure'));

    await restoreFile(pickedFile);

    expect(await screen.findByText("Couldn't open that file")).toBeOnTheScreen();
  });

  it('releases a file that it rejects', async () => {
    const pickedFile = createPickedFile('Shopping list');

    await restoreFile(pickedFile);

    expect(pickedFile.release).toHaveBeenCalledTimes(1);
  });

  it('reports a failed write', async () => {
    const { storage } = await renderSettings(createFakeFiles(createPickedFile(BACKUP_TEXT)));
    storage.failNextWrite();

    await pressButton(/^Restore,/);

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});
