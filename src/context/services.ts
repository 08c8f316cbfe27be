import { createContext, useContext, type ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { SharedStorage } from '../storage/SharedStorage';

/** Each query resolves null when the platform cannot determine the value. */
export interface KeyboardStatusService {
  isKeyboardEnabled(): Promise<boolean | null>;
  isKeyboardSelected(): Promise<boolean | null>;
  hasFullAccess(): Promise<boolean | null>;
  openSettings(): Promise<void>;
  showKeyboardPicker(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes any temporary copy. The user's own file is never changed. */
  release(): Promise<void>;
}

export interface FileService {
  /** Opens the system share sheet with a JSON file. Resolves true if the system confirms a share. */
  shareJsonFile(fileName: string, json: string): Promise<boolean>;
  /** Opens the system file picker. Resolves null if the user cancels. */
  pickJsonFile(): Promise<PickedFile | null>;
}

export interface LinearGradientProps extends ViewProps {
  /** From top to bottom. */
  colors: (string | number)[];
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  platform: 'ios' | 'android';
  sharedStorage: SharedStorage;
  keyboardStatus: KeyboardStatusService;
  files: FileService;
  /** Opens the system share sheet with `message`. */
  shareText(message: string): Promise<void>;
  LinearGradient: ComponentType<LinearGradientProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
