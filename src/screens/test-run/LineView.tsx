import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { MARKS } from '../../domain/typing-test/marks';
import type { PassageLine } from '../../domain/typing-test/passageLayout';
import { useColors } from '../../styles/appTheme';
import { FONT_FAMILY } from '../../styles/typography';
import type { PassageGrid } from './passageGrid';
import { WordText } from './WordText';

const UNDERLINE_THICKNESS = 2;
const EXTRA_DOT_SIZE = 6;
/** The distance from the middle of a line to its error marks, as a fraction of the font size. */
const ERROR_OFFSET_RATIO = 0.62;

interface LineViewProps {
  line: PassageLine;
  grid: PassageGrid;
  /** One mark for each character up to the caret. */
  marks: string;
  currentWordColumn: number | undefined;
}

/**
 * Underlines wrong and skipped characters, and puts a dot where extra ones were typed. These are
 * views because a text underline is not drawn under a space at the end of a line.
 */
function ErrorMarks({ marks, grid }: Pick<LineViewProps, 'marks' | 'grid'>): ReactElement[] {
  const backgroundColor = useColors().destructive;
  const top = grid.lineHeight / 2 + grid.fontSize * ERROR_OFFSET_RATIO;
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

export const LineView = memo(function LineViewContent({
  line,
  grid,
  marks,
  currentWordColumn,
}: LineViewProps): ReactElement {
  const { fontSize, lineHeight } = grid;
  return (
    <View style={[styles.line, { height: lineHeight }]}>
      {/* The grid has already applied the font scale. */}
      <Text allowFontScaling={false} style={[styles.text, { fontSize }]}>
        {line.words.map(({ text, column }) => (
          <WordText
            key={column}
            text={text}
            marks={marks.slice(column, column + text.length)}
            isCurrent={column === currentWordColumn}
          />
        ))}
      </Text>
      <ErrorMarks marks={marks} grid={grid} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The spare width stops the platform from wrapping a line again.
  line: { width: '150%', justifyContent: 'center' },
  text: { fontFamily: FONT_FAMILY.mono },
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
