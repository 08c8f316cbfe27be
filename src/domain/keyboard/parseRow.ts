import { getKeyType, type KeyDefinition } from './key';

/** Width of a row, in units of one letter key. */
const ROW_WIDTH_UNITS = 10;
const GAP_ID = 'gap';
const TOKEN_PATTERN = /^(.+?)(?::(\*|\d+(?:\.\d+)?))?$/u;

interface RowToken {
  id: string;
  /** Null for a key that shares the row's remaining width. */
  widthUnits: number | null;
}

function parseToken(token: string): RowToken {
  const [, id = token, width = '1'] = TOKEN_PATTERN.exec(token) ?? [];
  return { id, widthUnits: width === '*' ? null : Number(width) };
}

function roundFraction(fraction: number): number {
  return Math.round(fraction * 1e5) / 1e5;
}

/**
 * Parses a row of space-separated tokens: `id`, `id:<width in units>` or `id:*`. A row narrower
 * than ROW_WIDTH_UNITS is centred, and a wider one is scaled down.
 */
export function parseRow(source: string, omittedIds: readonly string[] = []): KeyDefinition[] {
  const tokens = source
    .split(' ')
    .map(parseToken)
    .filter(token => !omittedIds.includes(token.id));
  const fixedUnits = tokens.reduce((sum, token) => sum + (token.widthUnits ?? 0), 0);
  const flexibleCount = tokens.filter(token => token.widthUnits === null).length;
  const rowUnits = Math.max(ROW_WIDTH_UNITS, fixedUnits);
  const remainingUnits = rowUnits - fixedUnits;

  const keys: KeyDefinition[] = [];
  let offsetUnits = flexibleCount === 0 ? remainingUnits / 2 : 0;
  for (const { id, widthUnits } of tokens) {
    const units = widthUnits ?? remainingUnits / flexibleCount;
    if (id !== GAP_ID) {
      keys.push({
        id,
        ...getKeyType(id),
        x: roundFraction(offsetUnits / rowUnits),
        width: roundFraction(units / rowUnits),
      });
    }
    offsetUnits += units;
  }
  return keys;
}
