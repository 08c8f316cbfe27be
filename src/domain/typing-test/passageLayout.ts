export interface PassageRange {
  /** The passage index of the first character. */
  startIndex: number;
  text: string;
}

/** A word's text includes the space after it. */
export type PassageWord = PassageRange;

export interface PassageLine extends PassageRange {
  words: PassageWord[];
}

export function containsIndex({ startIndex, text }: PassageRange, passageIndex: number): boolean {
  return passageIndex >= startIndex && passageIndex < startIndex + text.length;
}

/** Breaks monospaced text into lines of at most `columnCount` characters, between words. */
export function breakLines(passageText: string, columnCount: number): PassageLine[] {
  const lines: PassageLine[] = [];
  for (const { 0: text, index: startIndex } of passageText.matchAll(/\S+ ?/g)) {
    const line = lines.at(-1);
    if (line && line.text.length + text.length <= columnCount) {
      line.text += text;
      line.words.push({ startIndex, text });
    } else {
      lines.push({ startIndex, text, words: [{ startIndex, text }] });
    }
  }
  return lines;
}

/** Returns the last line for the end of the passage. */
export function findLineIndex(lines: readonly PassageLine[], passageIndex: number): number {
  return lines.filter(line => line.startIndex <= passageIndex).length - 1;
}

/** Keeps one typed line above the caret, if that leaves a line to read below it. */
export function findFirstVisibleLineIndex(
  caretLineIndex: number,
  visibleLineCount: number,
): number {
  return Math.max(0, caretLineIndex - (visibleLineCount >= 3 ? 1 : 0));
}
