import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { formatDayAndTime } from '../domain/history/resultDates';
import type { TestResult } from '../domain/typing-test/testResult';
import { strings } from '../localization/strings';
import { SPACING } from '../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const { formatAccuracy, formatSeconds, formatWpm, formatWpmWithUnit, wpmUnit } = strings.speedTest;

interface ResultRowProps extends ViewProps {
  result: TestResult;
  todayMs: number;
  isBest?: boolean;
}

export function ResultRow({
  result,
  todayMs,
  isBest = false,
  ...viewProps
}: ResultRowProps): ReactElement {
  const date = formatDayAndTime(result.completedAt, todayMs);
  const detail = strings.history.resultDetail(
    formatAccuracy(result.accuracy),
    formatSeconds(result.durationSec),
  );
  const label = [
    formatWpmWithUnit(result.wpm),
    isBest && strings.history.personalBest,
    detail,
    date,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="group" aria-label={label} {...viewProps}>
      <Row title={date} subtitle={detail}>
        <View style={styles.score}>
          {isBest && <Icon name="trophy" color="amber" size={16} />}
          <View style={styles.wpm}>
            <AppText variant="section" tabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {formatWpm(result.wpm)}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {` ${wpmUnit}`}
            </AppText>
          </View>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -SPACING.sm },
  wpm: { flexDirection: 'row', alignItems: 'baseline' },
});
