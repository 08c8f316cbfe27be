import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { strings } from '../localization/strings';
import { findWriteFailureCause } from '../storage/storageErrors';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;

export interface ToastContent {
  kind?: 'success' | 'error' | 'info';
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  const isLong = content.kind === 'error' || content.action !== undefined;
  Toast.show({
    type: 'app',
    props: content,
    // An action stays within reach of a thumb; other toasts stay clear of any keyboard.
    position: content.action ? 'bottom' : 'top',
    visibilityTime: isLong ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.detail ?? ''}`);
}

export function hideToast(): void {
  Toast.hide();
}

/** Returns the text under the save error, if the cause of `error` is known. */
export function describeWriteFailure(error: unknown): string | undefined {
  const cause = findWriteFailureCause(error);
  return cause && strings.storage.writeFailureCauses[cause];
}

export function showSaveError(error: unknown, action?: ToastContent['action']): void {
  showToast({
    kind: 'error',
    title: strings.storage.saveError,
    detail: describeWriteFailure(error),
    action,
  });
}
