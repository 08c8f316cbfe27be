import type { Services } from '../../src/context/services';
import { createBrowserStorage } from './browserStorage';
import { CssLinearGradient } from './CssLinearGradient';

export function createPreviewServices(parameters: URLSearchParams): Services {
  return {
    platform: parameters.get('platform') === 'android' ? 'android' : 'ios',
    sharedStorage: createBrowserStorage(parameters),
    keyboardStatus: {
      isKeyboardEnabled: async () =>
        parameters.has('scenario') || parameters.get('keyboard') === 'on',
      isKeyboardSelected: async () => null,
      hasFullAccess: async () => false,
      openSettings: async () => {},
      showKeyboardPicker: async () => {},
    },
    shareText: message => navigator.clipboard.writeText(message),
    LinearGradient: CssLinearGradient,
  };
}
