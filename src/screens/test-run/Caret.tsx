import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CaretPosition } from '../../domain/typing-test/passageLayout';
import { useColors } from '../../styles/appTheme';
import type { PassageGrid } from './passageGrid';
import { useAnimatedTarget } from './useAnimatedTarget';

const CARET_WIDTH = 2;
const HIGHLIGHT_PADDING = 4;

interface CaretProps {
  position: CaretPosition;
  grid: PassageGrid;
}

/** The caret and the highlight of its word, drawn behind the text. */
export function Caret({ position, grid }: CaretProps): ReactElement {
  const colors = useColors();
  const { lineIndex, column, word } = position;
  const { charWidth, lineHeight } = grid;
  const caretX = useAnimatedTarget(column * charWidth);
  const caretStyle = useAnimatedStyle(() => ({ transform: [{ translateX: caretX.get() }] }));
  return (
    <View style={[styles.line, { top: lineIndex * lineHeight, height: lineHeight }]}>
      <View
        style={[
          styles.highlight,
          {
            left: word.column * charWidth - HIGHLIGHT_PADDING,
            width: word.text.trimEnd().length * charWidth + 2 * HIGHLIGHT_PADDING,
            backgroundColor: colors.selected,
          },
        ]}
      />
      <Animated.View
        testID="typing-caret"
        style={[styles.caret, { backgroundColor: colors.link }, caretStyle]}
      />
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
