import { useCallback } from 'react';

import { showSaveError, showToast } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import type { TestResult } from '../../domain/typing-test/testResult';
import { strings } from '../../localization/strings';

/** Returns a function that deletes a result, offers undo, and resolves whether it was deleted. */
export function useResultDeletion(): (result: TestResult) => Promise<boolean> {
  const themeStore = useThemeStore();
  return useCallback(
    async result => {
      // After a failed undo the toast holds the only copy of the result, so it offers undo again.
      const restoreResult = (): void => {
        themeStore.addResult(result).catch(error => showSaveError(error, action));
      };
      const action = { label: strings.history.undo, onPress: restoreResult };
      try {
        await themeStore.deleteResult(result.id);
      } catch (error) {
        showSaveError(error);
        return false;
      }
      showToast({ title: strings.history.deleted, action });
      return true;
    },
    [themeStore],
  );
}
