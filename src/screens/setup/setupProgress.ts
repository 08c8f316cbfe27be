import type { KeyboardStatus } from '../../context/keyboardStatus';
import type { Services } from '../../context/services';
import { strings } from '../../localization/strings';

export interface SetupStep {
  title: string;
  detail: string;
  isComplete: boolean;
}

export interface SetupProgress {
  subtitle: string;
  steps: SetupStep[];
  /** The buttons under the steps. */
  actions: ('openSettings' | 'chooseKeyboard')[];
  /** True once nothing remains to do outside the app, which makes "Done" the main action. */
  isDonePrimary: boolean;
  isComplete: boolean;
}

const { steps, subtitles } = strings.setup;

/** iOS does not report the selected keyboard, so its last step is never marked complete. */
function getIosProgress({ isEnabled }: KeyboardStatus): SetupProgress {
  return {
    subtitle: isEnabled ? subtitles.enabled : subtitles.ios,
    steps: [
      { ...steps.openIosSettings, isComplete: isEnabled === true },
      { ...steps.enableOnIos, isComplete: isEnabled === true },
      { ...steps.selectOnIos, isComplete: false },
    ],
    // Full access is granted on the same page, so the button stays.
    actions: ['openSettings'],
    isDonePrimary: isEnabled === true,
    isComplete: false,
  };
}

function getAndroidProgress({ isEnabled, isSelected }: KeyboardStatus): SetupProgress {
  const isComplete = isEnabled === true && isSelected === true;
  const actions: SetupProgress['actions'] = [];
  if (isEnabled !== true) {
    actions.push('openSettings');
  }
  if (isEnabled !== false && !isComplete) {
    actions.push('chooseKeyboard');
  }
  const pendingSubtitle = isEnabled ? subtitles.enabled : subtitles.android;
  return {
    subtitle: isComplete ? subtitles.ready : pendingSubtitle,
    steps: [
      { ...steps.enableOnAndroid, isComplete: isEnabled === true },
      { ...steps.selectOnAndroid, isComplete },
    ],
    actions,
    isDonePrimary: isComplete,
    isComplete,
  };
}

export function getSetupProgress(
  platform: Services['platform'],
  status: KeyboardStatus,
): SetupProgress {
  return platform === 'ios' ? getIosProgress(status) : getAndroidProgress(status);
}
