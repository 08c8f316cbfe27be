export interface PassageWord {
  /** Includes the space after the word. */
  text: string;
  column: number;
}

export interface PassageLine {
  /** The passage index of the line's first character. */
  startIndex: number;
  length: number;
  words: PassageWord[];
}

export interface CaretPosition {
  lineIndex: number;
  column: number;
  word: PassageWord;
}

/** Breaks monospaced text into lines of at most `columnCount` characters, between words. */
export function breakLines(passageText: string, columnCount: number): PassageLine[] {
  let line: PassageLine = { startIndex: 0, length: 0, words: [] };
  const lines = [line];
  for (const text of passageText.match(/\S+ ?/g) ?? []) {
    if (line.length > 0 && line.length + text.length > columnCount) {
      line = { startIndex: line.startIndex + line.length, length: 0, words: [] };
      lines.push(line);
    }
    line.words.push({ text, column: line.length });
    line.length += text.length;
  }
  return lines;
}

export function findCaretPosition(
  lines: readonly PassageLine[],
  passageIndex: number,
): CaretPosition {
  const lineIndex = lines.filter(line => line.startIndex <= passageIndex).length - 1;
  const { startIndex, words } = lines[lineIndex] as PassageLine;
  const column = passageIndex - startIndex;
  const word = words.filter(candidate => candidate.column <= column).at(-1) as PassageWord;
  return { lineIndex, column, word };
}

/** Keeps one typed line above the caret, if that leaves a line to read below it. */
export function findFirstVisibleLineIndex(
  caretLineIndex: number,
  visibleLineCount: number,
): number {
  return Math.max(0, caretLineIndex - (visibleLineCount >= 3 ? 1 : 0));
}
