import { useEffect } from 'react';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { showToast } from '../../components/toast';
import { createReport } from '../../domain/typing-test/testSession';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';
import { useSessionValue, type TestSessionStore } from './TestSessionStore';

const { run } = strings.speedTest;

/** A toast that is shown in the background expires before the user can read it. */
function showCancellationOnReturn(): void {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      subscription.remove();
      showToast({ kind: 'info', title: run.cancelled, detail: run.cancelledDetail });
    }
  });
}

/** Leaves the run view: with a report when the test ends, and without one in the background. */
export function useTestExit(
  store: TestSessionStore,
  navigation: RootScreenProps<'TestRun'>['navigation'],
): void {
  const isFinished = useSessionValue(store, session => session.isFinished);

  useEffect(() => {
    // A closed screen stays mounted during its transition, and its clock can expire there.
    if (!isFinished || !navigation.isFocused()) {
      return;
    }
    const completedAt = new Date().toISOString();
    const report = createReport(store.getSession(), { id: createUuid(), completedAt });
    navigation.popTo('Tabs', { screen: 'SpeedTest', params: { report } });
    if (!report) {
      showToast({ kind: 'info', title: run.nothingTyped });
    }
  }, [isFinished, navigation, store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'background' || !navigation.isFocused()) {
        return;
      }
      navigation.goBack();
      if (store.getSession().startedAtMs !== undefined) {
        showCancellationOnReturn();
      }
    });
    return () => subscription.remove();
  }, [navigation, store]);
}
