import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { PassageLine } from '../../domain/typing-test/passageLayout';
import { useColors } from '../../styles/appTheme';
import { FONT_FAMILY } from '../../styles/typography';
import { ErrorMarks } from './ErrorMarks';
import type { PassageGrid } from './passageGrid';
import type { TestSessionStore } from './TestSessionStore';
import { WordText } from './WordText';

interface LineViewProps {
  store: TestSessionStore;
  line: PassageLine;
  grid: PassageGrid;
  /** Other lines are plain text, which keeps a keystroke's work independent of its position. */
  isMarked: boolean;
}

export const LineView = memo(function LineViewContent({
  store,
  line,
  grid,
  isMarked,
}: LineViewProps): ReactElement {
  const color = useColors().secondaryText;
  return (
    <View style={[styles.line, { height: grid.lineHeight }]}>
      {/* The grid has already applied the font scale. */}
      <Text allowFontScaling={false} style={[styles.text, { fontSize: grid.fontSize, color }]}>
        {isMarked
          ? line.words.map(word => <WordText key={word.startIndex} store={store} word={word} />)
          : line.text}
      </Text>
      {isMarked && <ErrorMarks store={store} line={line} grid={grid} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The spare width stops the platform from wrapping a line again.
  line: { width: '150%', justifyContent: 'center' },
  text: { fontFamily: FONT_FAMILY.mono },
});
