import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

/** Each value is null while it is unknown. An unknown value never blocks the user. */
export interface KeyboardStatus {
  isEnabled: boolean | null;
  isSelected: boolean | null;
  hasFullAccess: boolean | null;
}

interface KeyboardStatusContextValue extends KeyboardStatus {
  refreshStatus(): Promise<KeyboardStatus>;
}

const KeyboardStatusContext = createContext<KeyboardStatusContextValue | null>(null);

/** Queries the status each time the app returns to the foreground. Startup makes the first query. */
export function KeyboardStatusProvider({ children }: PropsWithChildren): ReactElement {
  const { keyboardStatus } = useServices();
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);
  const [isSelected, setIsSelected] = useState<boolean | null>(null);
  const [hasFullAccess, setHasFullAccess] = useState<boolean | null>(null);

  const refreshStatus = useCallback(async () => {
    const answers = await Promise.all([
      keyboardStatus.isKeyboardEnabled().catch(() => null),
      keyboardStatus.isKeyboardSelected().catch(() => null),
      keyboardStatus.hasFullAccess().catch(() => null),
    ]);
    setIsEnabled(answers[0]);
    setIsSelected(answers[1]);
    setHasFullAccess(answers[2]);
    return { isEnabled: answers[0], isSelected: answers[1], hasFullAccess: answers[2] };
  }, [keyboardStatus]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [refreshStatus]);

  const value = useMemo(
    () => ({ isEnabled, isSelected, hasFullAccess, refreshStatus }),
    [isEnabled, isSelected, hasFullAccess, refreshStatus],
  );
  return <KeyboardStatusContext value={value}>{children}</KeyboardStatusContext>;
}

export function useKeyboardStatus(): KeyboardStatusContextValue {
  const value = useContext(KeyboardStatusContext);
  if (value === null) {
    throw new Error('useKeyboardStatus requires a KeyboardStatusProvider');
  }
  return value;
}
