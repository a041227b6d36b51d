import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** Deletes a file, or a directory with its contents. `unlink` alone rejects a missing path. */
export const deleteIfExists = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};
