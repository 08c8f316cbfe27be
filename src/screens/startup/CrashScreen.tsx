import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../../components/EmptyState';
import { strings } from '../../localization/strings';
import { CenteredScreen } from './CenteredScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState
        icon="bandage"
        accent="amber"
        title={strings.common.crashTitle}
        message={strings.common.crashMessage}
        actionLabel={strings.common.crashAction}
        onAction={() => resetErrorBoundary()}
      />
    </CenteredScreen>
  );
}
