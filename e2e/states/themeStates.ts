import type { ScreenState } from './screenState';

export const themeStates: ScreenState[] = [];
