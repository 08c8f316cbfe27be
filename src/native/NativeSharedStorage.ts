import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves null when the document does not exist; rejects on an I/O error. */
  read(key: string): Promise<string | null>;
  /** Replaces the document atomically. Rejects with code `disk_full` or `write_failed`. */
  write(key: string, json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SharedStorage');
