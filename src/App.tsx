import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ToastHost';
import { KeyboardStatusProvider } from './context/keyboardStatus';
import { ServicesContext, type Services } from './context/services';
import { ThemeStoreContext } from './context/store';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import { Startup } from './screens/startup/Startup';
import { ThemeStore } from './storage/ThemeStore';
import { AppThemeProvider } from './styles/appTheme';

export function App({ services }: { services: Services }): ReactElement {
  const themeStore = useMemo(() => new ThemeStore(services.sharedStorage), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppThemeProvider>
          <ServicesContext value={services}>
            <ThemeStoreContext value={themeStore}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <KeyboardStatusProvider>
                  <Startup>
                    {initialRouteName => <RootNavigator initialRouteName={initialRouteName} />}
                  </Startup>
                </KeyboardStatusProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeStoreContext>
          </ServicesContext>
        </AppThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
