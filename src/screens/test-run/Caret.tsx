import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getBestPath } from '../../domain/typing-test/alignment';
import { containsIndex, type PassageLine } from '../../domain/typing-test/passageLayout';
import { useColors } from '../../styles/appTheme';
import type { PassageGrid } from './passageGrid';
import { useSessionValue, type TestSessionStore } from './TestSessionStore';
import { RUN_TIMING } from './useAnimatedTarget';

const CARET_WIDTH = 2;
const HIGHLIGHT_PADDING = 4;

interface CaretProps {
  store: TestSessionStore;
  /** The line that has the caret. */
  line: PassageLine;
  grid: PassageGrid;
}

function WordHighlight({ store, line, grid: { charWidth } }: CaretProps): ReactElement | null {
  const colors = useColors();
  const word = useSessionValue(store, ({ alignment }) =>
    line.words.find(candidate => containsIndex(candidate, getBestPath(alignment).passageIndex)),
  );
  if (!word) {
    return null;
  }
  const left = (word.startIndex - line.startIndex) * charWidth - HIGHLIGHT_PADDING;
  const width = word.text.trimEnd().length * charWidth + 2 * HIGHLIGHT_PADDING;
  return <View style={[styles.highlight, { left, width, backgroundColor: colors.selected }]} />;
}

/** Follows the store through a shared value, so that a keystroke does not render it. */
function CaretBar({ store, line, grid: { charWidth } }: CaretProps): ReactElement {
  const colors = useColors();
  const getColumn = useCallback(
    () => getBestPath(store.getSession().alignment).passageIndex - line.startIndex,
    [store, line],
  );
  const column = useSharedValue(getColumn());
  useEffect(() => {
    const moveCaret = (): void => column.set(withTiming(getColumn(), RUN_TIMING));
    moveCaret();
    return store.subscribe(moveCaret);
  }, [store, column, getColumn]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: column.get() * charWidth }] }));
  return (
    <Animated.View
      testID="typing-caret"
      style={[styles.caret, { backgroundColor: colors.link }, style]}
    />
  );
}

/** The caret and the highlight of its word, drawn behind the text. */
export function Caret({
  lineIndex,
  ...caretProps
}: CaretProps & { lineIndex: number }): ReactElement {
  const { lineHeight } = caretProps.grid;
  return (
    <View style={[styles.line, { top: lineIndex * lineHeight, height: lineHeight }]}>
      <WordHighlight {...caretProps} />
      {/* The key makes the bar jump to a new line rather than slide back across it. */}
      <CaretBar key={lineIndex} {...caretProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0 },
  highlight: { position: 'absolute', top: '8%', bottom: '8%', borderRadius: 6 },
  caret: {
    position: 'absolute',
    top: '16%',
    bottom: '16%',
    left: -CARET_WIDTH / 2,
    width: CARET_WIDTH,
    borderRadius: CARET_WIDTH / 2,
  },
});
