/** Clip files. Every `fileUri` is relative to the document directory, as in `Clip.fileUri`. */
export type ClipStorage = {
  /** Resolves `fileUri` against the current document directory. */
  getAbsoluteUri(fileUri: string): string;
  listFiles(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileUri: string): Promise<void>;
};
