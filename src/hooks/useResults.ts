import { useCallback } from 'react';

import { useStoreValue, useThemeStore } from '../context/store';
import type { TestResult } from '../domain/typing-test/testResult';
import { useLoad } from './useLoad';

export interface ResultsState {
  /** Newest first; undefined while loading and after a failed read. */
  results: readonly TestResult[] | undefined;
  hasReadFailed: boolean;
  retry(): void;
}

/** Reads the results on first use, so that their count does not affect launch. */
export function useResults(): ResultsState {
  const themeStore = useThemeStore();
  const { status, retry } = useLoad(useCallback(() => themeStore.listResults(), [themeStore]));
  const results = useStoreValue(snapshot => snapshot.results);
  return { results, hasReadFailed: results === undefined && status === 'failed', retry };
}
