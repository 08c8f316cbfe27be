import type { Path } from './alignment';

/** One character per mark, so that a word's marks are a string that compares by value. */
export const MARKS = {
  correct: 'c',
  /** Correct, with extra characters typed before it. */
  afterExtra: 'e',
  wrong: 'w',
  skipped: 's',
} as const;

function getMark({ edit, previous }: Path): string {
  if (edit === 'correct') {
    return previous?.edit === 'extra' ? MARKS.afterExtra : MARKS.correct;
  }
  return edit === 'wrong' ? MARKS.wrong : MARKS.skipped;
}

/** Returns a mark for each passage character from `startIndex` to the end of `lastPath`. */
export function getMarks(lastPath: Path, startIndex: number): string {
  let marks = '';
  for (let path = lastPath; path.previous && path.passageIndex > startIndex; path = path.previous) {
    const charCount = path.passageIndex - Math.max(startIndex, path.previous.passageIndex);
    marks = getMark(path).repeat(charCount) + marks;
  }
  return marks;
}
