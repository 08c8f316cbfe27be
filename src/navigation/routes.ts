import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { TestDurationSec } from '../domain/settings/settings';
import type { ThemeStyle } from '../domain/theme/theme';
import type { TestReport } from '../domain/typing-test/testSession';
import type { RestoreCounts } from '../storage/backup/backupOperations';

export type ThemeEditorParams =
  | { mode: 'create' }
  | { mode: 'edit'; themeId: string }
  | { mode: 'duplicate'; themeId: string }
  | { mode: 'import'; name: string; style: ThemeStyle };

export type TabParamList = {
  Themes: undefined;
  /** With a report, the tab shows the result view in place of the start view. */
  SpeedTest: { report?: TestReport } | undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ThemeDetail: { themeId: string };
  ThemeEditor: ThemeEditorParams;
  ThemeImport: undefined;
  TestRun: { durationSec: TestDurationSec };
  KeyboardLayout: undefined;
  RestoreSummary: { backupCreatedAt: string | null; counts: RestoreCounts };
  About: undefined;
  License: { licenseId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
