import { useCallback, useEffect, useState } from 'react';

export interface LoadState {
  status: 'loading' | 'loaded' | 'failed';
  retry(): void;
}

/** Calls `load` on mount and on each retry. `load` must keep its identity between renders. */
export function useLoad(load: () => Promise<unknown>): LoadState {
  const [status, setStatus] = useState<LoadState['status']>('loading');
  const runLoad = useCallback(() => {
    load().then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [load]);
  useEffect(runLoad, [runLoad]);
  return { status, retry: runLoad };
}
