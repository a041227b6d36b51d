import type {IncomingFile} from '../../lib/Interfaces/Files';
import type {SharedFile} from '../../lib/Interfaces/Share';
import {createWriteControl} from './writeControl';

export const createFakeFiles = () => {
  const {startWrite, ...writeControl} = createWriteControl();
  const contentsByPath = new Map<string, string>();
  return {
    ...writeControl,
    contentsByPath,
    async writeShareFile(fileName: string, content: string) {
      await startWrite();
      const path = `/cache/${fileName}`;
      contentsByPath.set(path, content);
      return path;
    },
    deleteShareFiles: async () => contentsByPath.clear(),
  };
};

export const createFakeShare = () => {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file: SharedFile) {
      sharedFiles.push(file);
    },
  };
};

export const createIncomingFile = (text: string): IncomingFile => ({
  getByteCount: async () => new TextEncoder().encode(text).length,
  readText: async () => text,
});

export const createFakeIncomingFiles = () => {
  const listeners = new Set<(file: IncomingFile) => void>();
  return {
    subscribe(listener: (file: IncomingFile) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    openFile: (file: IncomingFile) =>
      listeners.forEach(listener => listener(file)),
  };
};
