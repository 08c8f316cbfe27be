import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DURATION_SEGMENTS } from '../../components/durationSegments';
import { IconTile } from '../../components/IconTile';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { Card } from '../../components/surfaces';
import type { DurationFilter } from '../../domain/history/resultStatistics';
import type { TestResult } from '../../domain/typing-test/testResult';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { ResultsChart } from './ResultsChart';

const text = strings.history;

const FILTER_SEGMENTS: readonly Segment<DurationFilter>[] = [
  { value: 'all', label: text.allDurations },
  ...DURATION_SEGMENTS,
];

interface ChartCardProps {
  /** The results that match `filter`, newest first. */
  results: readonly TestResult[];
  filter: DurationFilter;
  todayMs: number;
  onFilterChange(filter: DurationFilter): void;
}

function NoMatchMessage({ durationSec }: { durationSec: number }): ReactElement {
  return (
    <View style={styles.noMatch}>
      <IconTile icon="timer-outline" size={48} />
      <AppText variant="row" centered style={styles.noMatchTitle}>
        {text.noMatchTitle(strings.speedTest.formatSeconds(durationSec))}
      </AppText>
      <AppText variant="caption" color="secondaryText" centered>
        {text.noMatchMessage}
      </AppText>
    </View>
  );
}

export function ChartCard({
  results,
  filter,
  todayMs,
  onFilterChange,
}: ChartCardProps): ReactElement {
  return (
    <Card>
      <SegmentedControl
        label={text.filter}
        segments={FILTER_SEGMENTS}
        value={filter}
        onChange={onFilterChange}
      />
      {filter !== 'all' && results.length === 0 ? (
        <NoMatchMessage durationSec={filter} />
      ) : (
        <ResultsChart results={results} todayMs={todayMs} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  noMatch: { minHeight: 218, alignItems: 'center', justifyContent: 'center', gap: 2 },
  noMatchTitle: { marginTop: SPACING.md },
});
