import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenTitle } from '../../components/headers';
import { ScreenScrollView, screenStyles } from '../../components/Screen';
import { describeWriteFailure } from '../../components/toast';
import { WarningBanner } from '../../components/WarningBanner';
import type { TestReport } from '../../domain/typing-test/testSession';
import { strings } from '../../localization/strings';
import type { TabParamList } from '../../navigation/routes';
import { CARD_GAP, SPACING } from '../../styles/tokens';
import { PaceCard } from './PaceCard';
import { ScoreCard } from './ScoreCard';
import { useInputGuard } from './useInputGuard';
import { useResultSave } from './useResultSave';

const text = strings.speedTest.result;

interface ResultViewProps {
  report: TestReport;
  onTryAgain(): void;
  onOpenHistory(): void;
  onClose(): void;
}

export function ResultView({
  report,
  onTryAgain,
  onOpenHistory,
  onClose,
}: ResultViewProps): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const { isSaved, failure, isNewBest, retry } = useResultSave(report.result);
  const isGuarded = useInputGuard();
  // Closing the view during its save would hide a failure, and lose the result.
  const areButtonsDisabled = isGuarded || (!isSaved && !failure);

  // A saved result closes when another tab opens. An unsaved one stays, with its retry.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        if (isSaved && routes[index]?.name !== 'SpeedTest') {
          onClose();
        }
      }),
    [isSaved, navigation, onClose],
  );

  return (
    <>
      <ScreenScrollView style={styles.content} contentContainerStyle={styles.cards}>
        <ScreenTitle title={text.title}>
          <Button
            compact
            variant="plain"
            label={text.done}
            disabled={areButtonsDisabled}
            onPress={onClose}
          />
        </ScreenTitle>
        {failure && (
          <WarningBanner
            title={strings.storage.saveError}
            message={describeWriteFailure(failure.error)}
            actionLabel={text.retrySave}
            onAction={retry}
          />
        )}
        <ScoreCard report={report} isNewBest={isNewBest} />
        <PaceCard samples={report.paceSamples} />
      </ScreenScrollView>
      <View style={[screenStyles.column, styles.actions]}>
        <Button
          variant="secondary"
          label={text.history}
          disabled={areButtonsDisabled}
          onPress={onOpenHistory}
          style={styles.action}
        />
        <Button
          label={strings.common.tryAgain}
          disabled={areButtonsDisabled}
          onPress={onTryAgain}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons follow the content, and stay on screen when it has to scroll.
  content: { flexGrow: 0 },
  cards: { paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', gap: CARD_GAP, paddingVertical: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
