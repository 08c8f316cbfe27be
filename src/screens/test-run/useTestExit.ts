import { useEffect } from 'react';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { showToast } from '../../components/toast';
import { createReport, type TestSession } from '../../domain/typing-test/testSession';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';

const { run } = strings.speedTest;

/** Leaves the run view: with a report when the test ends, and without one in the background. */
export function useTestExit(
  session: TestSession,
  navigation: RootScreenProps<'TestRun'>['navigation'],
): void {
  const finishedSession = session.isFinished ? session : undefined;
  const hasStarted = session.startedAtMs !== undefined;

  useEffect(() => {
    // A closed screen stays mounted during its transition, and its clock can expire there.
    if (!finishedSession || !navigation.isFocused()) {
      return;
    }
    const completedAt = new Date().toISOString();
    const report = createReport(finishedSession, { id: createUuid(), completedAt });
    navigation.popTo('Tabs', { screen: 'SpeedTest', params: { report } });
    if (!report) {
      showToast({ kind: 'info', title: run.nothingTyped });
    }
  }, [finishedSession, navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'background' || !navigation.isFocused()) {
        return;
      }
      navigation.goBack();
      if (hasStarted) {
        showToast({ kind: 'info', title: run.cancelled, detail: run.cancelledDetail });
      }
    });
    return () => subscription.remove();
  }, [hasStarted, navigation]);
}
