import type {Files, IncomingFiles} from '../../lib/Interfaces/Files';
import type {Share} from '../../lib/Interfaces/Share';
import {decodeBase64} from './base64';

/** An object URL stands in for a file's path. */
const fileNamesByUrl = new Map<string, string>();

export const browserFiles: Files = {
  async writeShareFile(fileName, content, encoding) {
    const url = URL.createObjectURL(
      new Blob([encoding === 'base64' ? decodeBase64(content) : content]),
    );
    fileNamesByUrl.set(url, fileName);
    return url;
  },
  async deleteShareFiles() {
    fileNamesByUrl.forEach((_, url) => URL.revokeObjectURL(url));
    fileNamesByUrl.clear();
  },
};

export const downloadShare: Share = {
  async shareFile({path}) {
    Object.assign(document.createElement('a'), {
      href: path,
      download: fileNamesByUrl.get(path),
    }).click();
  },
};

export const droppedFiles: IncomingFiles = {
  subscribe(listener) {
    const allowDrop = (event: DragEvent): void => event.preventDefault();
    const handleDrop = (event: DragEvent): void => {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) {
        listener({
          getByteCount: async () => file.size,
          readText: () => file.text(),
        });
      }
    };
    document.addEventListener('dragover', allowDrop);
    document.addEventListener('drop', handleDrop);
    return () => {
      document.removeEventListener('dragover', allowDrop);
      document.removeEventListener('drop', handleDrop);
    };
  },
};
