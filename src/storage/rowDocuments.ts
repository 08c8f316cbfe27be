import * as v from 'valibot';

import { MINIMAL_THEME } from '../data/builtInThemes';
import { customThemeSchema } from '../domain/theme/customTheme';
import type { Theme } from '../domain/theme/theme';
import { testResultSchema, type TestResult } from '../domain/typing-test/testResult';
import {
  objectSchema,
  type DecodedContent,
  type DocumentFormat,
  type DocumentKey,
} from './documentFormat';

interface Row {
  id: string;
}

interface RowRules<R extends Row> {
  key: DocumentKey;
  schema: v.GenericSchema<unknown, R>;
  getTimestamp(row: R): string;
  /** Returns a corrected candidate for a row that `schema` rejected. */
  repair?(row: Record<string, unknown>): unknown;
}

export interface RowDocumentFormat<R extends Row> extends DocumentFormat<readonly R[]> {
  /** Returns `rows` with `newRows` added or replaced by id, newest first. */
  upsert(rows: readonly R[], newRows: readonly R[]): readonly R[];
}

function sortNewestFirst<R extends Row>(rules: RowRules<R>, rows: R[]): R[] {
  return rows.sort((first, second) => {
    const firstTimestamp = rules.getTimestamp(first);
    const secondTimestamp = rules.getTimestamp(second);
    if (firstTimestamp === secondTimestamp) {
      return 0;
    }
    return firstTimestamp > secondTimestamp ? -1 : 1;
  });
}

function repairRow<R extends Row>(rules: RowRules<R>, candidate: unknown): R | undefined {
  if (!rules.repair || !v.is(objectSchema, candidate)) {
    return undefined;
  }
  const repaired = v.safeParse(rules.schema, rules.repair(candidate));
  return repaired.success ? repaired.output : undefined;
}

/** Keeps every valid row. Rows that share an id but differ are all kept, under distinct ids. */
function decodeRows<R extends Row>(
  rules: RowRules<R>,
  candidates: unknown[],
): DecodedContent<readonly R[]> {
  const rowsById = new Map<string, R>();
  let isValid = true;
  candidates.forEach((candidate, index) => {
    const parsed = v.safeParse(rules.schema, candidate);
    const row = parsed.success ? parsed.output : repairRow(rules, candidate);
    const rowWithSameId = row && rowsById.get(row.id);
    isValid &&= parsed.success && !rowWithSameId;
    if (row && !rowWithSameId) {
      rowsById.set(row.id, row);
    } else if (row && JSON.stringify(row) !== JSON.stringify(rowWithSameId)) {
      const id = `${row.id}-${index}`;
      rowsById.set(id, { ...row, id });
    }
  });
  return { value: sortNewestFirst(rules, [...rowsById.values()]), isValid };
}

function createRowDocumentFormat<R extends Row>(rules: RowRules<R>): RowDocumentFormat<R> {
  return {
    key: rules.key,
    emptyValue: [],
    decode: fields => {
      const candidates = fields[rules.key];
      return Array.isArray(candidates)
        ? decodeRows(rules, candidates)
        : { value: [], isValid: false };
    },
    salvage: objects => decodeRows(rules, objects).value,
    encode: rows => ({ [rules.key]: rows }),
    upsert: (rows, newRows) => {
      const newRowsById = new Map(newRows.map(row => [row.id, v.parse(rules.schema, row)]));
      const otherRows = rows.filter(row => !newRowsById.has(row.id));
      return sortNewestFirst(rules, [...newRowsById.values(), ...otherRows]);
    },
  };
}

export const THEMES_FORMAT = createRowDocumentFormat<Theme>({
  key: 'themes',
  schema: customThemeSchema,
  getTimestamp: theme => theme.createdAt,
  // A theme with an unknown font keeps its name, colours and shape.
  repair: row => ({ ...row, fontFamily: MINIMAL_THEME.fontFamily }),
});

export const RESULTS_FORMAT = createRowDocumentFormat<TestResult>({
  key: 'results',
  schema: testResultSchema,
  getTimestamp: result => result.completedAt,
});
