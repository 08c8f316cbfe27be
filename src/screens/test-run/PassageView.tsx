import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getBestPath } from '../../domain/typing-test/alignment';
import {
  breakLines,
  findFirstVisibleLineIndex,
  findLineIndex,
  type PassageLine,
} from '../../domain/typing-test/passageLayout';
import { SPACING } from '../../styles/tokens';
import { Caret } from './Caret';
import { LineView } from './LineView';
import type { PassageGrid } from './passageGrid';
import { useSessionValue, type TestSessionStore } from './TestSessionStore';
import { useAnimatedTarget } from './useAnimatedTarget';

interface PassageViewProps {
  store: TestSessionStore;
  grid: PassageGrid;
  columnCount: number;
  visibleLineCount: number;
}

export function PassageView({
  store,
  grid,
  columnCount,
  visibleLineCount,
}: PassageViewProps): ReactElement {
  const passageText = useSessionValue(store, session => session.passage.text);
  const lines = useMemo(() => breakLines(passageText, columnCount), [passageText, columnCount]);
  const caretLineIndex = useSessionValue(store, ({ alignment }) =>
    findLineIndex(lines, getBestPath(alignment).passageIndex),
  );
  const firstLineIndex = findFirstVisibleLineIndex(caretLineIndex, visibleLineCount);
  const translateY = useAnimatedTarget(-firstLineIndex * grid.lineHeight);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return (
    <View
      testID="typing-passage"
      style={[styles.viewport, { height: visibleLineCount * grid.lineHeight }]}
    >
      <Animated.View style={scrollStyle}>
        <Caret
          store={store}
          line={lines[caretLineIndex] as PassageLine}
          lineIndex={caretLineIndex}
          grid={grid}
        />
        {lines.map((line, lineIndex) => (
          <LineView
            key={lineIndex}
            store={store}
            line={line}
            grid={grid}
            // The line above the first is in view while it scrolls out.
            isMarked={lineIndex >= firstLineIndex - 1 && lineIndex <= caretLineIndex}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the highlight of a line's first word inside the clip.
  viewport: { overflow: 'hidden', paddingHorizontal: SPACING.sm, marginHorizontal: -SPACING.sm },
});
