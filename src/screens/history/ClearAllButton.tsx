import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { hideToast, showSaveError } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import { strings } from '../../localization/strings';

const text = strings.history;

/** `resultCount` is the total of all durations, whatever the filter. */
export function ClearAllButton({ resultCount }: { resultCount: number }): ReactElement {
  const themeStore = useThemeStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearResults = (): void => {
    setIsConfirming(false);
    // The toast of an earlier deletion would still offer to restore its result.
    themeStore.clearResults().then(hideToast, showSaveError);
  };
  return (
    <>
      <Button compact variant="plain" label={text.clearAll} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={text.clearTitle(resultCount)}
        message={text.clearMessage}
        confirmLabel={text.clearConfirm}
        onConfirm={clearResults}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
