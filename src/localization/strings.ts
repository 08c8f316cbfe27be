import { commonStrings, storageStrings } from './commonStrings';
import { editorStrings } from './editorStrings';
import { historyStrings } from './historyStrings';
import { settingsStrings } from './settingsStrings';
import { setupStrings } from './setupStrings';
import { sharingStrings } from './sharingStrings';
import { speedTestStrings } from './speedTestStrings';
import { themeDetailStrings, themesStrings } from './themeStrings';

/** Every string that users see, by screen. */
export const strings = {
  common: commonStrings,
  storage: storageStrings,
  setup: setupStrings,
  themes: themesStrings,
  themeDetail: themeDetailStrings,
  editor: editorStrings,
  sharing: sharingStrings,
  speedTest: speedTestStrings,
  history: historyStrings,
  settings: settingsStrings,
};
