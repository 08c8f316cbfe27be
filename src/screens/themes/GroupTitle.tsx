import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/headers';

export function GroupTitle({
  title,
  themeCount,
}: {
  title: string;
  themeCount: number;
}): ReactElement {
  return (
    <SectionTitle title={title}>
      {themeCount > 0 && (
        <AppText color="secondaryText" tabular>
          {themeCount}
        </AppText>
      )}
    </SectionTitle>
  );
}
