import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import type { TestDurationSec } from '../../domain/settings/settings';
import type { TabParamList } from '../../navigation/routes';
import { ResultView } from './ResultView';
import { StartView } from './StartView';

export function SpeedTestScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'SpeedTest'>): ReactElement {
  const rootNavigation = useNavigation();
  const report = route.params?.report;
  const startTest = (durationSec: TestDurationSec): void =>
    rootNavigation.navigate('TestRun', { durationSec });
  const closeReport = useCallback(() => navigation.setParams({ report: undefined }), [navigation]);
  return (
    <Screen>
      {report ? (
        <ResultView
          key={report.result.id}
          report={report}
          onTryAgain={() => startTest(report.result.durationSec)}
          onOpenHistory={() => navigation.navigate('History')}
          onClose={closeReport}
        />
      ) : (
        <StartView onStart={startTest} />
      )}
    </Screen>
  );
}
