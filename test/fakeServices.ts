import { View } from 'react-native';

import type { Services } from '../src/context/services';
import { InMemoryStorage } from './InMemoryStorage';

/** Returns the services of an iPhone whose keyboard is enabled, without full access. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    platform: 'ios',
    sharedStorage: new InMemoryStorage(),
    keyboardStatus: {
      isKeyboardEnabled: async () => true,
      isKeyboardSelected: async () => null,
      hasFullAccess: async () => false,
      openSettings: async () => {},
      showKeyboardPicker: async () => {},
    },
    shareText: jest.fn(async () => {}),
    LinearGradient: View,
    ...overrides,
  };
}
