import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBestPath } from '../../domain/typing-test/alignment';
import { getMarks, MARKS } from '../../domain/typing-test/marks';
import type { PassageLine } from '../../domain/typing-test/passageLayout';
import { useColors } from '../../styles/appTheme';
import type { PassageGrid } from './passageGrid';
import { useSessionValue, type TestSessionStore } from './TestSessionStore';

const UNDERLINE_THICKNESS = 2;
const EXTRA_DOT_SIZE = 6;
/** The distance from the middle of a line to its error marks, as a fraction of the font size. */
const OFFSET_RATIO = 0.62;
const TRAILING_CORRECT_MARKS = new RegExp(`${MARKS.correct}+$`);

interface ErrorMarksProps {
  store: TestSessionStore;
  line: PassageLine;
  grid: PassageGrid;
}

/**
 * Underlines wrong and skipped characters, and puts a dot where extra ones were typed. These are
 * views because a text underline is not drawn under a space at the end of a line.
 */
export function ErrorMarks({ store, line, grid }: ErrorMarksProps): ReactElement[] {
  const backgroundColor = useColors().destructive;
  // The marks stop at the last error, so a correct keystroke does not change them.
  const marks = useSessionValue(store, ({ alignment }) =>
    getMarks(getBestPath(alignment), line).replace(TRAILING_CORRECT_MARKS, ''),
  );
  const top = grid.lineHeight / 2 + grid.fontSize * OFFSET_RATIO;
  return [...marks].flatMap((mark, column) => {
    if (mark === MARKS.correct) {
      return [];
    }
    const shape =
      mark === MARKS.afterExtra ? styles.extraDot : [styles.underline, { width: grid.charWidth }];
    return (
      <View
        key={column}
        testID="error-mark"
        style={[shape, { top, left: column * grid.charWidth, backgroundColor }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  underline: { position: 'absolute', height: UNDERLINE_THICKNESS },
  extraDot: {
    position: 'absolute',
    width: EXTRA_DOT_SIZE,
    height: EXTRA_DOT_SIZE,
    marginTop: (UNDERLINE_THICKNESS - EXTRA_DOT_SIZE) / 2,
    marginLeft: -EXTRA_DOT_SIZE / 2,
    borderRadius: EXTRA_DOT_SIZE / 2,
  },
});
