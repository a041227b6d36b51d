import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {Files} from '../Interfaces/Files';
import {deleteIfExists} from './deleteIfExists';
import {deleteIncomingCopies} from './linkingIncomingFiles';

// On Android, react-native-share's FileProvider serves the cache directory but
// no other internal storage.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const cacheFiles: Files = {
  async writeShareFile(fileName, content, encoding) {
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await mkdir(SHARE_DIRECTORY);
    await writeFile(path, content, encoding);
    return path;
  },

  async deleteShareFiles() {
    await Promise.all([
      deleteIfExists(SHARE_DIRECTORY),
      deleteIncomingCopies(),
    ]);
  },
};
