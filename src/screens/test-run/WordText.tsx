import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { getBestPath } from '../../domain/typing-test/alignment';
import { getMarks, MARKS } from '../../domain/typing-test/marks';
import { containsIndex, type PassageWord } from '../../domain/typing-test/passageLayout';
import { useColors } from '../../styles/appTheme';
import { useSessionValue, type TestSessionStore } from './TestSessionStore';

interface WordTextProps {
  store: TestSessionStore;
  word: PassageWord;
}

const MARK_RUN_PATTERN = /(.)\1*/g;

/** A word inside its line's Text, with one span for each run of equal marks. */
export function WordText({ store, word }: WordTextProps): ReactElement {
  const colors = useColors();
  const marks = useSessionValue(store, ({ alignment }) => getMarks(getBestPath(alignment), word));
  const isCurrent = useSessionValue(store, ({ alignment }) =>
    containsIndex(word, getBestPath(alignment).passageIndex),
  );
  const untypedText = word.text.slice(marks.length);
  return (
    <>
      {[...marks.matchAll(MARK_RUN_PATTERN)].map(({ 0: run, 1: mark, index }) => {
        const isError = mark === MARKS.wrong || mark === MARKS.skipped;
        return (
          <Text key={index} style={{ color: isError ? colors.destructive : colors.correct }}>
            {word.text.slice(index, index + run.length)}
          </Text>
        );
      })}
      {isCurrent ? <Text style={{ color: colors.text }}>{untypedText}</Text> : untypedText}
    </>
  );
}
