import { editorStates } from './editorStates';
import { settingsStates } from './settingsStates';
import { speedTestStates } from './speedTestStates';
import { themeStates } from './themeStates';

export const SCREEN_STATES = [
  ...themeStates,
  ...editorStates,
  ...speedTestStates,
  ...settingsStates,
];
