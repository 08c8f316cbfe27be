import { useCallback, useState, type ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { Page } from '../../components/surfaces';
import { useKeyboardStatus } from '../../context/keyboardStatus';
import { useThemeStore } from '../../context/store';
import { useLoad } from '../../hooks/useLoad';
import { strings } from '../../localization/strings';
import { CenteredScreen } from './CenteredScreen';

type InitialRouteName = 'Setup' | 'Tabs';

interface StartupProps {
  children(initialRouteName: InitialRouteName): ReactElement;
}

/** Shows the launch screen's colour until storage and the keyboard status select the first screen. */
export function Startup({ children }: StartupProps): ReactElement {
  const themeStore = useThemeStore();
  const { refreshStatus } = useKeyboardStatus();
  const [initialRouteName, setInitialRouteName] = useState<InitialRouteName>();

  const { status, retry } = useLoad(
    useCallback(async () => {
      const [{ isEnabled }] = await Promise.all([refreshStatus(), themeStore.load()]);
      const { setupCompleted } = themeStore.getSnapshot().settings;
      setInitialRouteName(setupCompleted && isEnabled !== false ? 'Tabs' : 'Setup');
    }, [refreshStatus, themeStore]),
  );

  if (initialRouteName) {
    return children(initialRouteName);
  }
  if (status !== 'failed') {
    return <Page />;
  }
  return (
    <CenteredScreen>
      <ErrorState
        title={strings.storage.readErrorTitle}
        message={strings.storage.readErrorMessage}
        onRetry={retry}
      />
    </CenteredScreen>
  );
}
