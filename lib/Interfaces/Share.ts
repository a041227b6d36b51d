export interface SharedFile {
  /** A path that `Files.writeShareFile` returned. */
  path: string;
  mimeType: 'image/png' | 'application/json';
}

export interface Share {
  /** Opens the system share sheet. Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
