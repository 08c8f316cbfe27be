import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DURATION_SEGMENTS } from '../../components/durationSegments';
import { ScreenTitle } from '../../components/headers';
import { IconTile } from '../../components/IconTile';
import { ResultsErrorState } from '../../components/ResultsErrorState';
import { ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Card } from '../../components/surfaces';
import { filterByDuration, findBestResult } from '../../domain/history/resultStatistics';
import type { TestDurationSec } from '../../domain/settings/settings';
import { useResults } from '../../hooks/useResults';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { TEXT_VARIANTS } from '../../styles/typography';
import { BestLine } from './BestLine';
import { RecentResults } from './RecentResults';
import { useDurationChoice } from './useDurationChoice';

/** Below this height, the icon would push the Start button off the first screen. */
const MIN_HEIGHT_FOR_ICON = 500;

const { start, title } = strings.speedTest;

export function StartView({
  onStart,
}: {
  onStart(durationSec: TestDurationSec): void;
}): ReactElement {
  const { height } = useSafeAreaFrame();
  const [durationSec, chooseDuration] = useDurationChoice();
  const { results, hasReadFailed, retry } = useResults();
  const bestResult = results && findBestResult(filterByDuration(results, durationSec));
  return (
    <ScreenScrollView>
      <ScreenTitle title={title} />
      <Card style={styles.card}>
        {height >= MIN_HEIGHT_FOR_ICON && (
          <View style={styles.icon}>
            <IconTile icon="speedometer" size={60} />
          </View>
        )}
        <View style={styles.headings}>
          <AppText role="heading" variant="heading" centered>
            {start.heading}
          </AppText>
          <AppText color="secondaryText" centered>
            {start.subheading}
          </AppText>
        </View>
        <SegmentedControl
          label={start.duration}
          segments={DURATION_SEGMENTS}
          value={durationSec}
          onChange={chooseDuration}
        />
        {!hasReadFailed && (
          <View style={styles.best}>
            {results && <BestLine durationSec={durationSec} bestWpm={bestResult?.wpm} />}
          </View>
        )}
        <Button label={start.action} onPress={() => onStart(durationSec)} />
      </Card>
      {results && <RecentResults results={results} bestResult={bestResult} />}
      {hasReadFailed && <ResultsErrorState onRetry={retry} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  icon: { alignItems: 'center', marginTop: SPACING.sm },
  headings: { gap: 2, marginBottom: SPACING.xs },
  // Holds the line's height while results load, so that the Start button does not move.
  best: { minHeight: TEXT_VARIANTS.body.lineHeight },
});
