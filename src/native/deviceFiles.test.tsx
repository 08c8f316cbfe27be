import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { deviceFiles } from './deviceFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: {},
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    cp: jest.fn(),
    exists: async () => true,
    mkdir: jest.fn(),
    stat: async () => ({ size: 1234 }),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

it('shares the file that it wrote to the cache directory', async () => {
  await deviceFiles.shareJsonFile('backup.json', '{}');

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/shared-files/backup.json', '{}');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/shared-files/backup.json', failOnCancel: false }),
  );
});

it('resolves null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await deviceFiles.pickJsonFile()).toBeNull();
});

it('measures a file whose provider reports no size', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/1', size: null }]);

  expect(await deviceFiles.pickJsonFile()).toMatchObject({ sizeBytes: 1234 });
});

it('deletes the temporary copy on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  pick.mockResolvedValue([{ uri: 'file:///tmp/Inbox/backup.json', size: 2 }]);

  await (await deviceFiles.pickJsonFile()).release();

  expect(FileSystem.unlink).toHaveBeenCalledWith('file:///tmp/Inbox/backup.json');
});

it("never deletes the user's file on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  pick.mockResolvedValue([{ uri: 'content://documents/1', size: 2 }]);

  await (await deviceFiles.pickJsonFile()).release();

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});
