import { useState } from 'react';

import { showSaveError } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import type { TestDurationSec } from '../../domain/settings/settings';
import { useSetting } from '../../hooks/useSetting';

/** Returns the remembered duration and its setter. A choice applies even if it cannot be saved. */
export function useDurationChoice(): [TestDurationSec, (durationSec: TestDurationSec) => void] {
  const themeStore = useThemeStore();
  const storedDurationSec = useSetting('lastTestDurationSec');
  const [unsavedDurationSec, setUnsavedDurationSec] = useState<TestDurationSec>();
  const chooseDuration = (durationSec: TestDurationSec): void => {
    setUnsavedDurationSec(durationSec);
    themeStore
      .saveSettings({ lastTestDurationSec: durationSec })
      .then(
        () => setUnsavedDurationSec(current => (current === durationSec ? undefined : current)),
        showSaveError,
      );
  };
  return [unsavedDurationSec ?? storedDurationSec, chooseDuration];
}
