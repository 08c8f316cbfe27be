import type { Path } from './alignment';
import type { PassageRange } from './passageLayout';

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

/** Returns a mark for each character of `range` that `lastPath` has passed. */
export function getMarks(lastPath: Path, { startIndex, text }: PassageRange): string {
  const endIndex = startIndex + text.length;
  let marks = '';
  for (let path = lastPath; path.previous && path.passageIndex > startIndex; path = path.previous) {
    if (path.previous.passageIndex < endIndex) {
      const charCount =
        Math.min(endIndex, path.passageIndex) - Math.max(startIndex, path.previous.passageIndex);
      marks = getMark(path).repeat(charCount) + marks;
    }
  }
  return marks;
}
