import { useState } from 'react';

import { showSaveError } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import type { Settings } from '../../domain/settings/settings';
import { useSetting } from '../../hooks/useSetting';

/** Shows a new value at once. If its write fails, reverts to the stored value and reports it. */
export function useEditableSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const themeStore = useThemeStore();
  const storedValue = useSetting(name);
  const [pendingEdit, setPendingEdit] = useState<{ value: Settings[Name] }>();

  const saveValue = (value: Settings[Name]): void => {
    const edit = { value };
    setPendingEdit(edit);
    themeStore
      .saveSettings({ [name]: value })
      .catch(showSaveError)
      // A later edit stays on screen until its own write settles.
      .finally(() => setPendingEdit(latestEdit => (latestEdit === edit ? undefined : latestEdit)));
  };

  return [pendingEdit ? pendingEdit.value : storedValue, saveValue];
}
