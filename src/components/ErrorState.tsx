import type { ReactElement } from 'react';

import { strings } from '../localization/strings';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      accent="destructive"
      title={title}
      message={message}
      actionLabel={strings.common.tryAgain}
      onAction={onRetry}
    />
  );
}
