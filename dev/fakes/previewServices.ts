import type { Services } from '../../src/context/services';
import { browserFiles } from './browserFiles';
import { createBrowserStorage } from './browserStorage';
import { CssLinearGradient } from './CssLinearGradient';
import { createSimulatedKeyboardStatus } from './simulatedKeyboardStatus';

export function createPreviewServices(parameters: URLSearchParams): Services {
  const platform = parameters.get('platform') === 'android' ? 'android' : 'ios';
  return {
    platform,
    sharedStorage: createBrowserStorage(parameters),
    keyboardStatus: createSimulatedKeyboardStatus(platform, parameters),
    files: browserFiles,
    shareText: message => navigator.clipboard.writeText(message),
    LinearGradient: CssLinearGradient,
  };
}
