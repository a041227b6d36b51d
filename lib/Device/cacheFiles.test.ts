import {
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import {cacheFiles} from './cacheFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/var/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const setExistingFiles = paths => {
  exists.mockImplementation(async prefix =>
    paths.some(path => path.startsWith(prefix)),
  );
  readdir.mockImplementation(async directory =>
    paths
      .filter(path => path.startsWith(directory))
      .map(path => path.slice(directory.length + 1)),
  );
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.getInitialURL.mockResolvedValue(null);
});

describe('writeShareFile', () => {
  test('writes into the share directory and returns the path', async () => {
    const path = await cacheFiles.writeShareFile('card.png', 'AAAA', 'base64');

    expect(path).toBe('/cache/share/card.png');
    expect(mkdir).toHaveBeenCalledWith('/cache/share');
    expect(writeFile).toHaveBeenCalledWith(path, 'AAAA', 'base64');
  });

  test('rejects when the write fails', async () => {
    writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(
      cacheFiles.writeShareFile('export.json', '{}', 'utf8'),
    ).rejects.toThrow('ENOSPC');
  });
});

describe('deleteShareFiles', () => {
  test('deletes the share directory', async () => {
    setExistingFiles(['/cache/share/card.png']);

    await cacheFiles.deleteShareFiles();

    expect(unlink.mock.calls).toEqual([['/cache/share']]);
  });

  test('deletes nothing on a fresh install', async () => {
    setExistingFiles([]);

    await cacheFiles.deleteShareFiles();

    expect(unlink).not.toHaveBeenCalled();
  });

  test('deletes a leftover copy of an opened file on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setExistingFiles(['/cache/incoming-file']);

    await cacheFiles.deleteShareFiles();

    expect(unlink.mock.calls).toEqual([['/cache/incoming-file']]);
  });

  test('deletes a leftover Inbox copy on iOS', async () => {
    setExistingFiles(['/var/Documents/Inbox/old.json']);

    await cacheFiles.deleteShareFiles();

    expect(unlink.mock.calls).toEqual([['/var/Documents/Inbox/old.json']]);
  });

  test.each(['NFC', 'NFD'])(
    'keeps the unread launch file on iOS when its URL is in %s',
    async form => {
      setExistingFiles(['/var/Documents/Inbox/バックアップ.json']);
      Linking.getInitialURL.mockResolvedValue(
        encodeURI(
          'file:///private/var/Documents/Inbox/バックアップ.json'.normalize(
            form,
          ),
        ),
      );

      await cacheFiles.deleteShareFiles();

      expect(unlink).not.toHaveBeenCalled();
    },
  );
});
