import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider, useTheme, type DefaultTheme } from 'styled-components/native/core';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const LIGHT_THEME: DefaultTheme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: DefaultTheme = { isDark: true, colors: DARK_COLORS };

/** Provides the app's own colours, which follow the system and never alter a keyboard theme. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}

/** Gives `children` the other colour scheme, so that an overlay stands out from the cards. */
export function InverseThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { isDark } = useTheme();
  return <ThemeProvider theme={isDark ? LIGHT_THEME : DARK_THEME}>{children}</ThemeProvider>;
}

export function useColors(): Colors {
  return useTheme().colors;
}
