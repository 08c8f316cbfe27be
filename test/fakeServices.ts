import { View } from 'react-native';

import type { KeyboardStatus } from '../src/context/keyboardStatus';
import type { FileService, PickedFile, Services } from '../src/context/services';
import { InMemoryStorage } from './InMemoryStorage';

/** Returns a status service that answers from its mutable `status`. */
export function createFakeKeyboardStatus(initialStatus: Partial<KeyboardStatus> = {}) {
  const status = { isEnabled: true, isSelected: null, hasFullAccess: false, ...initialStatus };
  return {
    status,
    isKeyboardEnabled: jest.fn(async () => status.isEnabled),
    isKeyboardSelected: jest.fn(async () => status.isSelected),
    hasFullAccess: jest.fn(async () => status.hasFullAccess),
    openSettings: jest.fn(async () => {}),
    showKeyboardPicker: jest.fn(async () => {}),
  };
}

export function createPickedFile(text: string, sizeBytes = Buffer.byteLength(text)): PickedFile {
  return { sizeBytes, readText: jest.fn(async () => text), release: jest.fn(async () => {}) };
}

/** Returns a file service whose picker yields `pickedFile`; null is a cancelled picker. */
export function createFakeFiles(pickedFile: PickedFile | null = null): FileService {
  return {
    shareJsonFile: jest.fn(async () => true),
    pickJsonFile: jest.fn(async () => pickedFile),
  };
}

/** Returns the services of an iPhone whose keyboard is enabled, without full access. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    platform: 'ios',
    sharedStorage: new InMemoryStorage(),
    keyboardStatus: createFakeKeyboardStatus(),
    files: createFakeFiles(),
    shareText: jest.fn(async () => {}),
    LinearGradient: View,
    ...overrides,
  };
}
