import {setImmediate as flushPromises} from 'node:timers/promises';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/var/Documents',
  copyFile: jest.fn(),
  exists: jest.fn(async () => true),
  readFile: jest.fn(async () => '{}'),
  stat: jest.fn(async () => ({size: 2})),
  unlink: jest.fn(),
}));

const CONTENT_URI = 'content://downloads/document/primary%3Aexport.json';
const FILE_URL = 'file:///private/var/Documents/Inbox/%E5%A4%8F%20100%25.json';

let AppState, Linking, fileSystem, linkingIncomingFiles, deleteIncomingCopies;

// The adapter remembers reported URLs, so each launch loads it again.
const launchApp = (platform, launchUrl) => {
  jest.resetModules();
  require('react-native').Platform.OS = platform;
  ({AppState, Linking} = require('react-native'));
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockReturnValue({remove: jest.fn()});
  fileSystem = require('@dr.pogodin/react-native-fs');
  ({
    linkingIncomingFiles,
    deleteIncomingCopies,
  } = require('./linkingIncomingFiles'));
};

const subscribeToFiles = async () => {
  const files = [];
  const unsubscribe = linkingIncomingFiles.subscribe(file => files.push(file));
  await flushPromises();
  return {files, unsubscribe};
};

const emitUrl = url => {
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({url});
};

describe.each([
  ['android', CONTENT_URI],
  ['ios', FILE_URL],
])('subscribe on %s', (platform, url) => {
  test('reports nothing after an ordinary launch', async () => {
    launchApp(platform, null);

    const {files} = await subscribeToFiles();

    expect(files).toHaveLength(0);
  });

  test('reports the launch file to the first subscription only', async () => {
    launchApp(platform, url);

    const first = await subscribeToFiles();
    first.unsubscribe();
    const second = await subscribeToFiles();

    expect(first.files).toHaveLength(1);
    expect(second.files).toHaveLength(0);
  });

  test('keeps the launch file when a subscription ends before it arrives', async () => {
    launchApp(platform, url);

    const unsubscribe = linkingIncomingFiles.subscribe(jest.fn());
    unsubscribe();
    const {files} = await subscribeToFiles();

    expect(files).toHaveLength(1);
  });

  test('reports a file each time it is opened in the running app', async () => {
    launchApp(platform, null);
    const {files} = await subscribeToFiles();

    emitUrl(url);
    emitUrl(url);

    expect(files).toHaveLength(2);
  });

  test('removes its Linking listener on unsubscribe', async () => {
    launchApp(platform, null);
    const remove = jest.fn();
    Linking.addEventListener.mockReturnValue({remove});
    const {unsubscribe} = await subscribeToFiles();

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test('reports the same launch file again to a new Android activity', async () => {
  launchApp('android', CONTENT_URI);
  const {unsubscribe} = await subscribeToFiles();

  AppState.currentState = 'background';
  unsubscribe();
  const {files} = await subscribeToFiles();

  expect(files).toHaveLength(1);
});

test('ignores a file URL on Android', async () => {
  launchApp('android', 'file:///data/export.json');

  const {files} = await subscribeToFiles();

  expect(files).toHaveLength(0);
});

describe('an Android file', () => {
  let file;

  beforeEach(async () => {
    launchApp('android', CONTENT_URI);
    [file] = (await subscribeToFiles()).files;
  });

  test('is measured through a copy, without being read', async () => {
    expect(await file.getByteCount()).toBe(2);
    expect(fileSystem.copyFile).toHaveBeenCalledWith(
      CONTENT_URI,
      '/cache/incoming-file',
    );
    expect(fileSystem.stat).toHaveBeenCalledWith('/cache/incoming-file');
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  test('leaves no copy after it is measured', async () => {
    await file.getByteCount();

    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/incoming-file');
  });

  test('leaves no partial copy when copying fails', async () => {
    fileSystem.copyFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(file.getByteCount()).rejects.toThrow('ENOSPC');
    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/incoming-file');
  });

  test('is measured before a concurrent cleanup deletes the copy', async () => {
    fileSystem.copyFile.mockImplementation(() => flushPromises());

    await Promise.all([file.getByteCount(), deleteIncomingCopies()]);

    expect(fileSystem.stat.mock.invocationCallOrder[0]).toBeLessThan(
      fileSystem.unlink.mock.invocationCallOrder[0],
    );
  });

  test('is read from the unchanged content URI', async () => {
    expect(await file.readText()).toBe('{}');
    expect(fileSystem.readFile).toHaveBeenCalledWith(CONTENT_URI, 'utf8');
  });
});

describe('an iOS file', () => {
  const INBOX_PATH = '/var/Documents/Inbox/夏 100%.json';
  const DECODED_PATH = `/private${INBOX_PATH}`;
  let file;

  beforeEach(async () => {
    launchApp('ios', FILE_URL);
    [file] = (await subscribeToFiles()).files;
  });

  test('is measured at its percent-decoded path', async () => {
    expect(await file.getByteCount()).toBe(2);
    expect(fileSystem.stat).toHaveBeenCalledWith(DECODED_PATH);
  });

  test('is read from its percent-decoded path', async () => {
    expect(await file.readText()).toBe('{}');
    expect(fileSystem.readFile).toHaveBeenCalledWith(DECODED_PATH, 'utf8');
  });

  test('is deleted from the Inbox after it is read', async () => {
    await file.readText();

    expect(fileSystem.unlink).toHaveBeenCalledWith(INBOX_PATH);
  });

  test('is deleted from the Inbox when the read fails', async () => {
    fileSystem.readFile.mockRejectedValue(new Error('EIO'));

    await expect(file.readText()).rejects.toThrow('EIO');
    expect(fileSystem.unlink).toHaveBeenCalledWith(INBOX_PATH);
  });

  test('returns its text again after it is deleted', async () => {
    await file.readText();
    fileSystem.readFile.mockRejectedValue(new Error('ENOENT'));

    expect(await file.readText()).toBe('{}');
  });
});
