import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState } from 'react';

import { showSaveError, showToast } from '../../components/toast';
import { useServices, type FileService } from '../../context/services';
import { useThemeStore } from '../../context/store';
import { strings } from '../../localization/strings';
import {
  BackupError,
  decodeBackup,
  encodeBackup,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_MB,
  type DecodedBackup,
} from '../../storage/backup/backupFile';
import { createBackup, restoreBackup } from '../../storage/backup/backupOperations';

const text = strings.settings.backup;

interface BackupActions {
  /** True while the share sheet, the file picker or a restore is in progress. */
  isBusy: boolean;
  shareBackup(): void;
  restoreFromFile(): void;
}

/** Resolves null if the user cancels the picker. */
async function pickBackup(files: FileService): Promise<DecodedBackup | null> {
  const file = await files.pickJsonFile();
  if (file === null) {
    return null;
  }
  try {
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new BackupError(
        'too_large',
        `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${file.sizeBytes}`,
      );
    }
    return decodeBackup(await file.readText());
  } finally {
    // The system eventually deletes a temporary copy that remains.
    await file.release().catch(() => {});
  }
}

function showFileError(error: unknown): void {
  const code = error instanceof BackupError ? error.code : 'unreadable';
  showToast({ kind: 'error', ...text.fileErrors(MAX_BACKUP_SIZE_MB)[code] });
}

export function useBackup(): BackupActions {
  const navigation = useNavigation();
  const themeStore = useThemeStore();
  const { files } = useServices();
  const [isBusy, setIsBusy] = useState(false);

  const share = async (): Promise<void> => {
    const now = new Date();
    const backup = await createBackup(themeStore, now);
    const fileName = `keyhue-backup-${format(now, 'yyyy-MM-dd')}.json`;
    if (await files.shareJsonFile(fileName, encodeBackup(backup))) {
      const detail = text.backedUpDetail(backup.themes.length, backup.results.length);
      showToast({ title: text.backedUp, detail });
    }
  };

  const restore = async (): Promise<void> => {
    const backup = await pickBackup(files).catch(showFileError);
    if (backup) {
      const counts = await restoreBackup(themeStore, backup);
      navigation.navigate('RestoreSummary', { backupCreatedAt: backup.createdAt, counts });
    }
  };

  const runTask = (task: () => Promise<void>, showError: (error: unknown) => void): void => {
    setIsBusy(true);
    task()
      .catch(showError)
      .finally(() => setIsBusy(false));
  };

  return {
    isBusy,
    shareBackup: () => runTask(share, () => showToast({ kind: 'error', ...text.backUpError })),
    restoreFromFile: () => runTask(restore, showSaveError),
  };
}
