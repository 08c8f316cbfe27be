import { useCallback, useState, type ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { Page } from '../../components/surfaces';
import { useServices } from '../../context/services';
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
  const { keyboardStatus } = useServices();
  const [initialRouteName, setInitialRouteName] = useState<InitialRouteName>();

  const { status, retry } = useLoad(
    useCallback(async () => {
      const [isKeyboardEnabled] = await Promise.all([
        // An unknown status never blocks the user.
        keyboardStatus.isKeyboardEnabled().catch(() => null),
        themeStore.load(),
      ]);
      const { setupCompleted } = themeStore.getSnapshot().settings;
      setInitialRouteName(setupCompleted && isKeyboardEnabled !== false ? 'Tabs' : 'Setup');
    }, [keyboardStatus, themeStore]),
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
