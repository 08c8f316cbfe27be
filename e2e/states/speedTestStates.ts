import type { ScreenState } from './screenState';

export const speedTestStates: ScreenState[] = [];
