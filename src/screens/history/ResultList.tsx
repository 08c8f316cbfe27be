import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ScreenTitle } from '../../components/headers';
import { screenStyles, useBottomPadding } from '../../components/Screen';
import { StorageNoticeBanner } from '../../components/StorageNoticeBanner';
import {
  calculateAverageWpm,
  filterByDuration,
  findBestResult,
  type DurationFilter,
} from '../../domain/history/resultStatistics';
import type { TestResult } from '../../domain/typing-test/testResult';
import { useToday } from '../../hooks/useToday';
import { strings } from '../../localization/strings';
import { CARD_GAP } from '../../styles/tokens';
import { ChartCard } from './ChartCard';
import { ClearAllButton } from './ClearAllButton';
import { SummaryCard } from './SummaryCard';
import { SwipeableResultRow } from './SwipeableResultRow';
import { useResultDeletion } from './useResultDeletion';

/** The rows under the chart on a phone's first screen. */
const INITIAL_ROW_COUNT = 6;
/** In screen heights. Each row has its own gestures, so few are kept mounted. */
const WINDOW_SIZE = 4;

/** `results` has at least one result, newest first. */
export function ResultList({ results }: { results: readonly TestResult[] }): ReactElement {
  const paddingBottom = useBottomPadding();
  const todayMs = useToday();
  const deleteResult = useResultDeletion();
  const [filter, setFilter] = useState<DurationFilter>('all');
  const filteredResults = useMemo(() => filterByDuration(results, filter), [results, filter]);
  const bestResult = findBestResult(filteredResults);
  return (
    <FlatList
      testID="history-list"
      data={filteredResults}
      keyExtractor={result => result.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[screenStyles.column, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenTitle title={strings.history.title}>
            <ClearAllButton resultCount={results.length} />
          </ScreenTitle>
          <StorageNoticeBanner />
          <SummaryCard
            bestWpm={bestResult?.wpm}
            averageWpm={calculateAverageWpm(filteredResults)}
            resultCount={filteredResults.length}
          />
          <ChartCard
            results={filteredResults}
            filter={filter}
            todayMs={todayMs}
            onFilterChange={setFilter}
          />
        </View>
      }
      renderItem={({ item: result, index }) => (
        <SwipeableResultRow
          result={result}
          todayMs={todayMs}
          isBest={result === bestResult}
          isFirst={index === 0}
          isLast={index === filteredResults.length - 1}
          onDelete={deleteResult}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
