import * as v from 'valibot';

import { timestampSchema } from '../../domain/commonSchemas';
import { settingsSchema, type Settings } from '../../domain/settings/settings';
import type { Theme } from '../../domain/theme/theme';
import type { TestResult } from '../../domain/typing-test/testResult';
import { objectSchema, type DocumentFormat } from '../documentFormat';
import { RESULTS_FORMAT, THEMES_FORMAT } from '../rowDocuments';
import { SETTINGS_FORMAT } from '../settingsDocument';

const BACKUP_FORMAT_NAME = 'keyhue-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_SIZE_MB = 20;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

/** The settings that move between phones. Each phone completes its own setup. */
const preferencesSchema = v.omit(settingsSchema, ['setupCompleted']);

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export interface Backup {
  createdAt: string | null;
  themes: readonly Theme[];
  results: readonly TestResult[];
  preferences: Partial<Preferences>;
}

export interface DecodedBackup extends Backup {
  /** Themes, results and preferences that were omitted because they are invalid. */
  invalidEntryCount: number;
  /** Themes whose unknown font was replaced by the default font. */
  repairedThemeIds: ReadonlySet<string>;
}

export type BackupErrorCode = 'not_a_backup' | 'newer_version' | 'damaged' | 'too_large';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());
const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT_NAME), version: v.number() });
const contentSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  // The date is only displayed, so an invalid one does not prevent a restore.
  createdAt: v.fallback(v.nullable(timestampSchema), null),
  themes: v.array(v.unknown()),
  results: v.array(v.unknown()),
  preferences: objectSchema,
});

export function pickPreferences(settings: Settings): Preferences {
  return v.parse(preferencesSchema, settings);
}

export function encodeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT_NAME, version: BACKUP_VERSION, ...backup });
}

function decodeRows<Row>(
  format: DocumentFormat<readonly Row[]>,
  candidates: unknown[],
): { rows: readonly Row[]; repairedRows: readonly Row[]; invalidCount: number } {
  const { value: rows, isValid } = format.decode({ [format.key]: candidates });
  const faultyRows = (isValid ? [] : candidates)
    .map(candidate => format.decode({ [format.key]: [candidate] }))
    .filter(decoded => !decoded.isValid);
  const repairedRows = faultyRows.flatMap(decoded => decoded.value);
  return { rows, repairedRows, invalidCount: faultyRows.length - repairedRows.length };
}

/** Omits a missing or invalid field, so that a restore leaves that setting unchanged. */
function decodePreferences(candidate: Record<string, unknown>): {
  values: Partial<Preferences>;
  invalidCount: number;
} {
  const { settings } = SETTINGS_FORMAT.decode({ settings: candidate }).value;
  const entries = Object.entries(pickPreferences(settings)).filter(([name]) => name in candidate);
  const validEntries = entries.filter(([name, value]) => candidate[name] === value);
  return {
    values: Object.fromEntries(validEntries),
    invalidCount: entries.length - validEntries.length,
  };
}

function parseContent(text: string): v.InferOutput<typeof contentSchema> {
  const json = v.safeParse(jsonSchema, text).output;
  if (!v.is(headerSchema, json)) {
    throw text.includes(`"${BACKUP_FORMAT_NAME}"`)
      ? new BackupError('damaged', 'text must be one JSON object with a numeric version')
      : new BackupError('not_a_backup', `format must be "${BACKUP_FORMAT_NAME}"`);
  }
  if (json.version > BACKUP_VERSION) {
    throw new BackupError(
      'newer_version',
      `version must be at most ${BACKUP_VERSION}, received ${json.version}`,
    );
  }
  const content = v.safeParse(contentSchema, json);
  if (!content.success) {
    throw new BackupError('damaged', `${v.getDotPath(content.issues[0])} is missing or invalid`);
  }
  return content.output;
}

/** Returns everything valid in a backup file. Throws a BackupError if the file is unusable. */
export function decodeBackup(text: string): DecodedBackup {
  const content = parseContent(text);
  const themes = decodeRows(THEMES_FORMAT, content.themes);
  const results = decodeRows(RESULTS_FORMAT, content.results);
  const preferences = decodePreferences(content.preferences);
  return {
    createdAt: content.createdAt,
    themes: themes.rows,
    results: results.rows,
    preferences: preferences.values,
    invalidEntryCount: themes.invalidCount + results.invalidCount + preferences.invalidCount,
    repairedThemeIds: new Set(themes.repairedRows.map(theme => theme.id)),
  };
}
