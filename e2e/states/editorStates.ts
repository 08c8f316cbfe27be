import type { ScreenState } from './screenState';

export const editorStates: ScreenState[] = [];
