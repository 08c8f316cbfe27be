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

export interface LinearGradientProps extends ViewProps {
  /** From top to bottom. */
  colors: (string | number)[];
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  platform: 'ios' | 'android';
  sharedStorage: SharedStorage;
  keyboardStatus: KeyboardStatusService;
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
