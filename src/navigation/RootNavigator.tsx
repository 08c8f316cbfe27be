import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native/core';

import { AboutScreen } from '../screens/about/AboutScreen';
import { LicenseScreen } from '../screens/about/LicenseScreen';
import { KeyboardLayoutScreen } from '../screens/settings/KeyboardLayoutScreen';
import { RestoreSummaryScreen } from '../screens/settings/RestoreSummaryScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { TestRunScreen } from '../screens/test-run/TestRunScreen';
import { ThemeDetailScreen } from '../screens/theme-detail/ThemeDetailScreen';
import { ThemeEditorScreen } from '../screens/theme-editor/ThemeEditorScreen';
import { ThemeImportScreen } from '../screens/theme-import/ThemeImportScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

function useNavigationTheme(): ReactNavigation.Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.link,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
      },
    };
  }, [isDark, colors]);
}

export function RootNavigator({
  initialRouteName,
}: {
  initialRouteName: 'Setup' | 'Tabs';
}): ReactElement {
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ThemeDetail" component={ThemeDetailScreen} />
        <Stack.Screen
          name="ThemeEditor"
          component={ThemeEditorScreen}
          // After a refused swipe back, the stack would reopen the keyboard over the discard dialog.
          options={{ keyboardHandlingEnabled: false }}
        />
        <Stack.Screen name="ThemeImport" component={ThemeImportScreen} />
        <Stack.Screen name="TestRun" component={TestRunScreen} />
        <Stack.Screen name="KeyboardLayout" component={KeyboardLayoutScreen} />
        <Stack.Screen name="RestoreSummary" component={RestoreSummaryScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
