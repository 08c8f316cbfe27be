import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { WpmChart } from '../../components/WpmChart';
import { selectResultPoints } from '../../domain/history/chartData';
import { formatDayAndTime, getDateLabels } from '../../domain/history/resultDates';
import type { TestResult } from '../../domain/typing-test/testResult';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { RADIUS, SPACING } from '../../styles/tokens';

const CHART_HEIGHT = 150;

const text = strings.history;
const { formatAccuracy, formatSeconds, formatWpmWithUnit } = strings.speedTest;

interface ResultsChartProps {
  /** At least one result, newest first. */
  results: readonly TestResult[];
  todayMs: number;
}

function SelectedResult({
  result,
  todayMs,
}: {
  result: TestResult;
  todayMs: number;
}): ReactElement {
  return (
    <>
      <AppText variant="label" centered>
        {`${formatWpmWithUnit(result.wpm)} · ${formatDayAndTime(result.completedAt, todayMs)}`}
      </AppText>
      <AppText variant="caption" color="secondaryText" centered>
        {text.resultDetail(formatAccuracy(result.accuracy), formatSeconds(result.durationSec))}
      </AppText>
    </>
  );
}

export function ResultsChart({ results, todayMs }: ResultsChartProps): ReactElement {
  const colors = useColors();
  const points = useMemo(() => selectResultPoints(results), [results]);
  const [selectedResultId, setSelectedResultId] = useState<string>();
  const selectedIndex = points.findIndex(point => point.result.id === selectedResultId);
  const selectedResult = points[selectedIndex]?.result;
  return (
    <>
      <WpmChart
        label={text.chart(results.length)}
        points={points}
        xLabels={getDateLabels(results, todayMs)}
        height={CHART_HEIGHT}
        selectedIndex={selectedIndex}
        onSelect={index => setSelectedResultId(points[index]?.result.id)}
      />
      <View
        testID="chart-selection"
        aria-live="polite"
        style={[
          styles.selection,
          { backgroundColor: selectedResult ? colors.selected : colors.inset },
        ]}
      >
        {selectedResult ? (
          <SelectedResult result={selectedResult} todayMs={todayMs} />
        ) : (
          <AppText variant="caption" color="secondaryText" centered>
            {points.length < results.length ? text.sampledChartHint : text.chartHint}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    minHeight: 46,
    justifyContent: 'center',
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
});
