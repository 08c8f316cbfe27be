import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import type { FileService, PickedFile } from '../context/services';

/** react-native-share's FileProvider serves the cache directory, and no other private one. */
const SHARE_DIRECTORY = `${Dirs.CacheDir}/shared-files`;
const MEASURED_COPY_PATH = `${Dirs.CacheDir}/picked-file`;

async function removeIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

async function shareJsonFile(fileName: string, json: string): Promise<boolean> {
  // An Android app may read the file after the sheet closes, so it stays until the next share.
  await removeIfPresent(SHARE_DIRECTORY);
  await FileSystem.mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await FileSystem.writeFile(path, json);
  const { success } = await Share.open({
    url: `file://${path}`,
    type: 'application/json',
    failOnCancel: false,
  });
  return success;
}

/** Measures a file whose provider reports no size, without loading it into memory. */
async function measureFile(uri: string): Promise<number> {
  try {
    await FileSystem.cp(uri, MEASURED_COPY_PATH);
    return (await FileSystem.stat(MEASURED_COPY_PATH)).size;
  } finally {
    await removeIfPresent(MEASURED_COPY_PATH);
  }
}

async function pickJsonFile(): Promise<PickedFile | null> {
  const isIos = Platform.OS === 'ios';
  try {
    // Android providers often give a JSON file a generic MIME type, which a filter would disable.
    const type = isIos ? [types.json, types.plainText] : [types.allFiles];
    const [{ uri, size }] = await pick({ mode: 'import', type });
    return {
      sizeBytes: size ?? (await measureFile(uri)),
      readText: () => FileSystem.readFile(uri),
      // On iOS `uri` is a temporary copy. On Android it is the user's own file.
      release: async () => (isIos ? removeIfPresent(uri) : undefined),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const deviceFiles: FileService = { shareJsonFile, pickJsonFile };
