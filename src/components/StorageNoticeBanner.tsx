import type { ReactElement } from 'react';

import { useStoreValue, useThemeStore } from '../context/store';
import { strings } from '../localization/strings';
import { showSaveError } from './toast';
import { WarningBanner } from './WarningBanner';

/** Explains a document that was recovered or is from a newer release; otherwise renders nothing. */
export function StorageNoticeBanner(): ReactElement | null {
  const themeStore = useThemeStore();
  const notice = useStoreValue(snapshot => snapshot.notice);
  if (!notice) {
    return null;
  }
  const { titles, message } = strings.storage.notices[notice.condition];
  return (
    <WarningBanner
      title={titles[notice.documentKey]}
      message={message}
      actionLabel={strings.common.ok}
      onAction={() => themeStore.acknowledgeNotice(notice).catch(showSaveError)}
    />
  );
}
