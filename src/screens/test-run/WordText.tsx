import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import { MARKS } from '../../domain/typing-test/marks';
import { useColors } from '../../styles/appTheme';

interface WordTextProps {
  text: string;
  /** One mark for each character up to the caret. */
  marks: string;
  isCurrent: boolean;
}

const MARK_RUN_PATTERN = /(.)\1*/g;

/** A word inside its line's Text, with one span for each run of equal marks. */
export const WordText = memo(function WordTextContent({
  text,
  marks,
  isCurrent,
}: WordTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text style={{ color: isCurrent ? colors.text : colors.secondaryText }}>
      {[...marks.matchAll(MARK_RUN_PATTERN)].map(({ 0: run, 1: mark, index }) => {
        const isError = mark === MARKS.wrong || mark === MARKS.skipped;
        return (
          <Text key={index} style={{ color: isError ? colors.destructive : colors.correct }}>
            {text.slice(index, index + run.length)}
          </Text>
        );
      })}
      {text.slice(marks.length)}
    </Text>
  );
});
