export type FileEncoding = 'utf8' | 'base64';

export interface Files {
  /** Writes to the cache and returns the path. `fileName` is unique and ASCII. */
  writeShareFile(
    fileName: string,
    content: string,
    encoding: FileEncoding,
  ): Promise<string>;
  /** Deletes every file that `writeShareFile` wrote. */
  deleteShareFiles(): Promise<void>;
}

/** A file that the user opened with Shimepen from another app. */
export interface IncomingFile {
  getByteCount(): Promise<number>;
  readText(): Promise<string>;
}

export interface IncomingFiles {
  /**
   * Reports the file that launched the app, once, and each later one.
   * Returns the unsubscribe function.
   */
  subscribe(listener: (file: IncomingFile) => void): () => void;
}
