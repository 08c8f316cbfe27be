import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Each query resolves null when the platform cannot determine the value. */
export interface Spec extends TurboModule {
  isKeyboardEnabled(): Promise<boolean | null>;
  /** Always null on iOS. */
  isKeyboardSelected(): Promise<boolean | null>;
  /** Always true on Android, which has no such permission. */
  hasFullAccess(): Promise<boolean | null>;
  /** Opens the system settings page where the keyboard is enabled. */
  openSettings(): Promise<void>;
  /** Shows Android's input method picker. iOS has none, and resolves without an effect. */
  showKeyboardPicker(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyboardStatus');
