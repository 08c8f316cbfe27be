import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { strings } from '../../localization/strings';
import { ResetThemesRow } from './ResetThemesRow';
import { useBackup } from './useBackup';

const text = strings.settings.backup;

export function DataSettings(): ReactElement {
  const { isBusy, shareBackup, restoreFromFile } = useBackup();
  return (
    <RowGroup>
      <ButtonRow
        icon="share"
        title={text.backUp}
        subtitle={text.backUpDetail}
        hasChevron={false}
        disabled={isBusy}
        onPress={shareBackup}
      />
      <ButtonRow
        icon="download"
        accent="violet"
        title={text.restore}
        subtitle={text.restoreDetail}
        hasChevron={false}
        disabled={isBusy}
        onPress={restoreFromFile}
      />
      <ResetThemesRow />
    </RowGroup>
  );
}
