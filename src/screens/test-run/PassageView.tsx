import { memo, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getBestPath, type Alignment } from '../../domain/typing-test/alignment';
import { getMarks } from '../../domain/typing-test/marks';
import {
  breakLines,
  findCaretPosition,
  findFirstVisibleLineIndex,
} from '../../domain/typing-test/passageLayout';
import { SPACING } from '../../styles/tokens';
import { Caret } from './Caret';
import { LineView } from './LineView';
import type { PassageGrid } from './passageGrid';
import { useAnimatedTarget } from './useAnimatedTarget';

interface PassageViewProps {
  alignment: Alignment;
  grid: PassageGrid;
  columnCount: number;
  visibleLineCount: number;
}

function ScrolledContent({
  offset,
  children,
}: PropsWithChildren<{ offset: number }>): ReactElement {
  const translateY = useAnimatedTarget(-offset);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

export const PassageView = memo(function PassageViewContent({
  alignment,
  grid,
  columnCount,
  visibleLineCount,
}: PassageViewProps): ReactElement {
  const { passageText } = alignment;
  const lines = useMemo(() => breakLines(passageText, columnCount), [passageText, columnCount]);
  const path = getBestPath(alignment);
  const caret = findCaretPosition(lines, path.passageIndex);
  const firstLineIndex = findFirstVisibleLineIndex(caret.lineIndex, visibleLineCount);
  // Only the visible lines, and the one that is scrolling out, have marks. That keeps the work of
  // a keystroke independent of its position in the passage.
  const marksStartIndex = lines[firstLineIndex - 1]?.startIndex ?? 0;
  const marks = getMarks(path, marksStartIndex);
  return (
    <View
      testID="typing-passage"
      style={[styles.viewport, { height: visibleLineCount * grid.lineHeight }]}
    >
      <ScrolledContent offset={firstLineIndex * grid.lineHeight}>
        {/* The key makes the caret jump to a new line rather than slide back across it. */}
        <Caret key={`caret-${caret.lineIndex}`} position={caret} grid={grid} />
        {lines.map((line, lineIndex) => {
          const offset = line.startIndex - marksStartIndex;
          return (
            <LineView
              key={lineIndex}
              line={line}
              grid={grid}
              marks={offset < 0 ? '' : marks.slice(offset, offset + line.length)}
              currentWordColumn={lineIndex === caret.lineIndex ? caret.word.column : undefined}
            />
          );
        })}
      </ScrolledContent>
    </View>
  );
});

const styles = StyleSheet.create({
  // The padding keeps the highlight of a line's first word inside the clip.
  viewport: { overflow: 'hidden', paddingHorizontal: SPACING.sm, marginHorizontal: -SPACING.sm },
});
