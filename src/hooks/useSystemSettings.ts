import { showToast } from '../components/toast';
import { useServices } from '../context/services';
import { strings } from '../localization/strings';

interface SystemSettings {
  openSettings(): void;
  showKeyboardPicker(): void;
}

/** Opens the system's keyboard screens, and gives the manual route if the system refuses. */
export function useSystemSettings(): SystemSettings {
  const { keyboardStatus } = useServices();
  return {
    openSettings: () =>
      keyboardStatus
        .openSettings()
        .catch(() => showToast({ kind: 'error', ...strings.setup.openSettingsError })),
    showKeyboardPicker: () =>
      keyboardStatus
        .showKeyboardPicker()
        .catch(() => showToast({ kind: 'error', ...strings.setup.chooseKeyboardError })),
  };
}
