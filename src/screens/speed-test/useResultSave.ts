import { useCallback, useEffect, useState } from 'react';

import { showSaveError } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import { isPersonalBest } from '../../domain/history/resultStatistics';
import type { TestResult } from '../../domain/typing-test/testResult';

interface ResultSave {
  isSaved: boolean;
  /** Set from a failed save until one succeeds. */
  failure: { error: unknown } | undefined;
  isNewBest: boolean;
  retry(): void;
}

/** Saves `result` on mount. A retry reuses its id, so it is never stored twice. */
export function useResultSave(result: TestResult): ResultSave {
  const themeStore = useThemeStore();
  const [isSaved, setIsSaved] = useState(false);
  const [failure, setFailure] = useState<ResultSave['failure']>();
  const [isNewBest, setIsNewBest] = useState(false);

  const saveResult = useCallback(async () => {
    setIsNewBest(isPersonalBest(result, await themeStore.listResults()));
    await themeStore.addResult(result);
    setIsSaved(true);
    setFailure(undefined);
  }, [result, themeStore]);

  useEffect(() => {
    saveResult().catch(error => setFailure({ error }));
  }, [saveResult]);

  // The banner does not change when a retry fails, so a toast confirms the attempt.
  return { isSaved, failure, isNewBest, retry: () => saveResult().catch(showSaveError) };
}
