import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Stat, StatRow } from '../../components/Stat';
import { Card, Divider } from '../../components/surfaces';
import { getRemark } from '../../domain/typing-test/feedback';
import type { TestReport } from '../../domain/typing-test/testSession';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { SPACING } from '../../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Confetti } from './Confetti';

const text = strings.speedTest;

/** Below this screen height the score and its details share one row, so that neither scrolls. */
const MIN_STACKED_HEIGHT = 500;

function PersonalBestBadge(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.warningFill }]}>
      <Icon name="trophy" color="warningText" size={15} />
      <AppText variant="label" color="warningText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {text.result.personalBest}
      </AppText>
    </View>
  );
}

interface ScoreCardProps {
  report: TestReport;
  isNewBest: boolean;
}

export function ScoreCard({ report, isNewBest }: ScoreCardProps): ReactElement {
  const { result, consistency } = report;
  const { width, height } = useSafeAreaFrame();
  const isSideBySide = height < MIN_STACKED_HEIGHT && width > height;
  return (
    <Card style={isSideBySide && styles.row}>
      <View style={isSideBySide && styles.half}>
        {isNewBest && <Confetti />}
        {isNewBest && <PersonalBestBadge />}
        <View accessible>
          <AppText
            variant="title"
            color="link"
            centered
            maxFontSizeMultiplier={1}
            style={styles.wpm}
          >
            {text.formatWpm(result.wpm)}
          </AppText>
          <AppText variant="caption" color="secondaryText" centered style={styles.unit}>
            {text.result.wordsPerMinute}
          </AppText>
        </View>
      </View>
      <View style={isSideBySide && styles.half}>
        <AppText role="heading" variant="heading" centered style={styles.feedback}>
          {result.feedback}
        </AppText>
        <AppText color="secondaryText" centered>
          {getRemark(result)}
        </AppText>
        <Divider style={styles.divider} />
        <StatRow>
          <Stat label={text.accuracy} value={text.formatAccuracy(result.accuracy)} />
          <Stat label={text.result.time} value={text.formatSeconds(result.elapsedSec)} />
          <Stat label={text.result.consistency} value={text.formatPercent(consistency)} />
        </StatRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  half: { flex: 1 },
  divider: { marginVertical: SPACING.md },
  badge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: 999,
  },
  wpm: { fontSize: 72, lineHeight: 84, letterSpacing: -2.5 },
  unit: { marginTop: -6 },
  // The width limit breaks the accuracy suffix into two even lines.
  feedback: { maxWidth: 260, alignSelf: 'center', marginTop: SPACING.sm, marginBottom: 2 },
});
