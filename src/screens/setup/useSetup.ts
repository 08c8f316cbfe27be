import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { describeWriteFailure, showToast } from '../../components/toast';
import { useKeyboardStatus } from '../../context/keyboardStatus';
import { useServices } from '../../context/services';
import { useThemeStore } from '../../context/store';
import { useSetting } from '../../hooks/useSetting';
import { strings } from '../../localization/strings';
import type { RootStackParamList } from '../../navigation/routes';
import { getSetupProgress, type SetupProgress } from './setupProgress';

const POLL_INTERVAL_MS = 500;

export function useSetupProgress(): SetupProgress {
  const { platform } = useServices();
  const { refreshStatus, ...status } = useKeyboardStatus();

  // Android's keyboard picker is a dialog, so closing it is not a return to the foreground.
  useEffect(() => {
    if (platform === 'android') {
      const intervalId = setInterval(refreshStatus, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [platform, refreshStatus]);

  return getSetupProgress(platform, status);
}

/** Returns the action of "Done". It leaves the guide even if the write fails. */
export function useFinishSetup(): () => void {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const themeStore = useThemeStore();
  const { refreshStatus } = useKeyboardStatus();
  const isSetupCompleted = useSetting('setupCompleted');

  const saveCompletion = (): void => {
    themeStore.saveSettings({ setupCompleted: true }).catch(error =>
      showToast({
        kind: 'error',
        title: strings.storage.saveError,
        detail: describeWriteFailure(error) ?? strings.setup.unsavedDetail,
        action: { label: strings.common.tryAgain, onPress: saveCompletion },
      }),
    );
  };

  return () => {
    if (!isSetupCompleted) {
      saveCompletion();
    }
    // The iOS list of keyboards can lag behind the return to the foreground.
    refreshStatus();
    Keyboard.dismiss();
    navigation.popTo('Tabs');
  };
}
