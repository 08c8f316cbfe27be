import type { ReactElement } from 'react';

import { strings } from '../localization/strings';
import { ErrorState } from './ErrorState';

export function ResultsErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <ErrorState
      title={strings.history.readErrorTitle}
      message={strings.storage.readErrorMessage}
      onRetry={onRetry}
    />
  );
}
