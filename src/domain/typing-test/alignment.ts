import { countCommonPrefix, normalizeFieldText } from './fieldText';

/**
 * Edit costs. A wrong character is the cheapest edit, so it shows as soon as it is typed. The
 * other edits cost at most two wrong characters, so they win within the next three characters.
 */
const COSTS = { correct: 0, wrong: 2, extra: 3, skippedChar: 3, skippedWord: 4 };

/** Paths that end further than this from the cheapest path are dropped. */
const BAND_RADIUS = 24;

type Edit = keyof typeof COSTS;

/** A sequence of edits from the start of the passage, as a linked list from its last edit. */
export interface Path {
  edit: Edit;
  previous: Path | undefined;
  cost: number;
  /** The index of the next passage character. */
  passageIndex: number;
  correctChars: number;
  typedChars: number;
  /** True directly after an ignored full stop, where keyboards turn shift on. */
  allowsCapital: boolean;
}

/** The edit-distance row of one typed character, linked to the rows of the earlier ones. */
interface Row {
  previous: Row | undefined;
  char: string;
  /** The cheapest path to each passage index in the band. */
  paths: readonly Path[];
  bestPath: Path;
}

/** The typed text matched to the passage. It depends only on that text, not on its edit history. */
export interface Alignment {
  passageText: string;
  typedText: string;
  lastRow: Row;
}

const EMPTY_PATH: Path = {
  edit: 'correct',
  previous: undefined,
  cost: 0,
  passageIndex: 0,
  correctChars: 0,
  typedChars: 0,
  allowsCapital: false,
};

/** Keeps the cheapest path to each passage index within BAND_RADIUS of `centerIndex`. */
class Band {
  private readonly startIndex: number;
  private readonly endIndex: number;
  private readonly paths: (Path | undefined)[];

  constructor(centerIndex: number, passageLength: number) {
    this.startIndex = Math.max(0, centerIndex - BAND_RADIUS);
    this.endIndex = Math.min(passageLength, centerIndex + BAND_RADIUS);
    this.paths = new Array(this.endIndex - this.startIndex + 1).fill(undefined);
  }

  addEmptyPath(): void {
    this.paths[0] = EMPTY_PATH;
  }

  /** Adds `path` followed by `edit`, if that is the cheapest path to `passageIndex` so far. */
  extend(path: Path, edit: Edit, passageIndex: number, allowsCapital = false): void {
    if (passageIndex < this.startIndex || passageIndex > this.endIndex) {
      return;
    }
    const offset = passageIndex - this.startIndex;
    const cost = path.cost + COSTS[edit];
    if (cost < (this.paths[offset]?.cost ?? Infinity)) {
      const isTyped = edit !== 'skippedChar' && edit !== 'skippedWord';
      this.paths[offset] = {
        edit,
        previous: path,
        cost,
        passageIndex,
        correctChars: path.correctChars + (edit === 'correct' ? 1 : 0),
        typedChars: path.typedChars + (isTyped ? 1 : 0),
        allowsCapital,
      };
    }
  }

  /** Visits paths in passage order, including those that `visit` adds at a later index. */
  forEachPath(visit: (path: Path) => void): void {
    this.paths.forEach(path => path && visit(path));
  }
}

/** Extends the band's paths over untyped characters, and returns them as a row. */
function completeRow(band: Band, passageText: string, char: string, previous?: Row): Row {
  const paths: Path[] = [];
  band.forEachPath(path => {
    paths.push(path);
    band.extend(path, 'skippedChar', path.passageIndex + 1);
    const spaceIndex = passageText.indexOf(' ', path.passageIndex);
    if (spaceIndex !== -1) {
      band.extend(path, 'skippedWord', spaceIndex);
      band.extend(path, 'skippedWord', spaceIndex + 1);
    }
  });
  const bestPath = paths.reduce((best, path) => (path.cost < best.cost ? path : best));
  return { previous, char, paths, bestPath };
}

function appendRow(row: Row, passageText: string, char: string): Row {
  const band = new Band(row.bestPath.passageIndex, passageText.length);
  for (const path of row.paths) {
    const expectedChar = passageText[path.passageIndex];
    const isCorrect =
      char === expectedChar || (path.allowsCapital && char.toLowerCase() === expectedChar);
    band.extend(path, isCorrect ? 'correct' : 'wrong', path.passageIndex + 1);
    band.extend(path, 'extra', path.passageIndex);
  }
  // Keyboards turn a double space into ". ", which counts as the space that the passage expects.
  if (char === ' ' && row.char === '.') {
    for (const path of row.previous?.paths ?? []) {
      if (passageText[path.passageIndex] === ' ') {
        band.extend(path, 'correct', path.passageIndex + 1, true);
      }
    }
  }
  return completeRow(band, passageText, char, row);
}

export function createAlignment(passageText: string): Alignment {
  const band = new Band(0, passageText.length);
  band.addEmptyPath();
  return { passageText, typedText: '', lastRow: completeRow(band, passageText, '') };
}

/** Aligns `fieldText`, and reuses the rows of the prefix that it shares with `alignment`. */
export function updateAlignment(alignment: Alignment, fieldText: string): Alignment {
  const { passageText } = alignment;
  const typedText = normalizeFieldText(fieldText);
  const prefixLength = countCommonPrefix(alignment.typedText, typedText);
  let { lastRow } = alignment;
  for (let length = alignment.typedText.length; length > prefixLength; length--) {
    lastRow = lastRow.previous as Row;
  }
  for (const char of typedText.slice(prefixLength)) {
    lastRow = appendRow(lastRow, passageText, char);
  }
  return { passageText, typedText, lastRow };
}

export function getBestPath(alignment: Alignment): Path {
  return alignment.lastRow.bestPath;
}
