import { readFileSync } from 'node:fs';

import { createResult, createTheme } from '../../../test/factories';
import { decodeBackup, encodeBackup } from './backupFile';

const FIXTURE_TEXT = readFileSync('test/fixtures/v1/backup.json', 'utf8');

function createBackupText(overrides) {
  return JSON.stringify({ ...JSON.parse(FIXTURE_TEXT), ...overrides });
}

function getErrorCode(text) {
  try {
    decodeBackup(text);
  } catch (error) {
    return error.code;
  }
}

it('opens a version 1 backup', () => {
  expect(decodeBackup(FIXTURE_TEXT)).toMatchObject({
    createdAt: '2027-01-09T18:30:00.000Z',
    themes: [{ name: 'Crème brûlée 🍮', backgroundEndColor: null }, createTheme()],
    results: [{ wpm: 62.4, accuracy: 97.5 }, createResult()],
    preferences: { layoutId: 'azerty', keyboardHeight: 'tall', soundsEnabled: true },
    invalidEntryCount: 0,
  });
});

it('decodes what it encodes', () => {
  const backup = {
    createdAt: '2027-01-09T18:30:00.000Z',
    themes: [createTheme()],
    results: [createResult()],
    preferences: { hapticsEnabled: true },
  };

  expect(decodeBackup(encodeBackup(backup))).toMatchObject(backup);
});

it('accepts a byte order mark and CRLF line endings', () => {
  const text = `\uFEFF${FIXTURE_TEXT.replaceAll('\n', '\r\n')}`;

  expect(decodeBackup(text)).toEqual(decodeBackup(FIXTURE_TEXT));
});

it.each(['', 'hello', 'null', '[]', '{"version":1,"themes":[]}'])(
  'rejects %j as not a backup',
  text => {
    expect(getErrorCode(text)).toBe('not_a_backup');
  },
);

it('rejects a newer version, whatever its content', () => {
  expect(getErrorCode('{"format":"keyhue-backup","version":2}')).toBe('newer_version');
});

it.each([{ version: '1' }, { version: 0 }, { themes: null }, { results: {} }])(
  'rejects a backup with %j as damaged',
  overrides => {
    expect(getErrorCode(createBackupText(overrides))).toBe('damaged');
  },
);

it('rejects a backup that is truncated anywhere after its format name as damaged', () => {
  const text = createBackupText({});
  const lengths = Array.from(text.split('').keys()).slice('{"format":"keyhue-backup"'.length);

  const errorCodes = lengths.map(length => getErrorCode(text.slice(0, length)));

  expect(new Set(errorCodes)).toEqual(new Set(['damaged']));
});

it('keeps the content of a backup whose date is invalid', () => {
  const backup = decodeBackup(createBackupText({ createdAt: 'today' }));

  expect(backup).toEqual({ ...decodeBackup(FIXTURE_TEXT), createdAt: null });
});

it('keeps the valid rows and counts the invalid ones', () => {
  const text = createBackupText({
    themes: [createTheme(), createTheme({ id: 'other', keyColor: 'red' })],
    results: [null, createResult()],
  });

  expect(decodeBackup(text)).toMatchObject({
    themes: [createTheme()],
    results: [createResult()],
    invalidEntryCount: 2,
  });
});

it('omits an invalid preference instead of giving it its default', () => {
  const text = createBackupText({ preferences: { layoutId: 'bepo', soundsEnabled: true } });

  expect(decodeBackup(text).preferences).toEqual({ soundsEnabled: true });
});

it('never reads setupCompleted from a backup', () => {
  const text = createBackupText({ preferences: { setupCompleted: true } });

  expect(decodeBackup(text).preferences).toEqual({});
});
