import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  copyFile,
  exists,
  readFile,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import {AppState, Linking, Platform} from 'react-native';
import type {IncomingFile, IncomingFiles} from '../Interfaces/Files';
import {deleteIfExists} from './deleteIfExists';

// iOS copies an opened file here, because Info.plist disables opening in place.
const IOS_INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;
const ANDROID_COPY_PATH = `${CachesDirectoryPath}/incoming-file`;
const lockAndroidCopy = pLimit(1);

// `Linking.getInitialURL` returns the same URL on every call.
const reportedUrls = new Set<string>();

const createAndroidFile = (contentUri: string): IncomingFile => ({
  // `stat` needs a file path, which a document provider does not expose.
  // `copyFile` streams, so an oversized file is measured without being loaded.
  getByteCount: () =>
    lockAndroidCopy(async () => {
      try {
        await copyFile(contentUri, ANDROID_COPY_PATH);
        return (await stat(ANDROID_COPY_PATH)).size;
      } finally {
        await deleteIfExists(ANDROID_COPY_PATH);
      }
    }),
  readText: () => readFile(contentUri, 'utf8'),
});

// react-native-fs does not percent-decode a file URL.
const decodePath = (fileUrl: string): string =>
  decodeURIComponent(fileUrl.slice('file://'.length));

const getFileName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

const readAndDeleteInboxFile = async (path: string): Promise<string> => {
  try {
    return await readFile(path, 'utf8');
  } finally {
    // Deleting by name cannot affect a file outside the Inbox.
    await deleteIfExists(`${IOS_INBOX_DIRECTORY}/${getFileName(path)}`);
  }
};

const createIosFile = (fileUrl: string): IncomingFile => {
  const path = decodePath(fileUrl);
  let textPromise: Promise<string> | undefined;
  return {
    getByteCount: async () => (await stat(path)).size,
    readText: () => (textPromise ??= readAndDeleteInboxFile(path)),
  };
};

export const linkingIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    let isSubscribed = true;

    const reportUrl = (url: string): void => {
      reportedUrls.add(url);
      if (Platform.OS === 'android' && url.startsWith('content://')) {
        listener(createAndroidFile(url));
      } else if (Platform.OS === 'ios' && url.startsWith('file://')) {
        listener(createIosFile(url));
      }
    };

    const subscription = Linking.addEventListener('url', ({url}) =>
      reportUrl(url),
    );
    Linking.getInitialURL().then(url => {
      if (isSubscribed && url && !reportedUrls.has(url)) {
        reportUrl(url);
      }
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
      // On Android this module outlives an activity that is destroyed in the
      // background, and the user can launch the next one with the same file.
      if (Platform.OS === 'android' && AppState.currentState === 'background') {
        reportedUrls.clear();
      }
    };
  },
};

/**
 * Deletes the copies that an unread file or an interrupted read left behind.
 * The file that launched the app is kept, since its read can still be pending;
 * `readText` deletes that one.
 */
export const deleteIncomingCopies = async (): Promise<void> => {
  if (Platform.OS === 'android') {
    await lockAndroidCopy(() => deleteIfExists(ANDROID_COPY_PATH));
  } else if (await exists(IOS_INBOX_DIRECTORY)) {
    const launchUrl = await Linking.getInitialURL();
    const launchFileName = launchUrl && getFileName(decodePath(launchUrl));
    for (const fileName of await readdir(IOS_INBOX_DIRECTORY)) {
      // A URL can hold a name such as バックアップ in decomposed form.
      if (fileName.normalize() !== launchFileName?.normalize()) {
        await deleteIfExists(`${IOS_INBOX_DIRECTORY}/${fileName}`);
      }
    }
  }
};
