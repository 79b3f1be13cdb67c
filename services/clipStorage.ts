/** Clip files. Every `fileUri` is relative to the document directory, as in `Clip.fileUri`. */
export type ClipStorage = {
  /** Resolves `fileUri` against the current document directory. */
  getAbsoluteUri(fileUri: string): string;
  listFiles(): Promise<string[]>;
  /** Also deletes the thumbnail. Does nothing when the file does not exist. */
  deleteFile(fileUri: string): Promise<void>;
  hasFile(fileUri: string): boolean;
  /** Creates the clip directory and excludes it from backups. Call it before each recording. */
  prepareDirectory(): Promise<void>;
  /** Null when the system does not report it. */
  getFreeBytes(): number | null;
  /** The size of all clip files, summed off the JavaScript thread. */
  getUsedBytes(): Promise<number>;
  /**
   * Resolves to the URI of an image of the frame at `timeMs`, which is extracted once per file.
   * Rejects when the file cannot be decoded, or when `signal` aborts before the extraction starts.
   */
  loadThumbnail(fileUri: string, timeMs: number, signal: AbortSignal): Promise<string>;
};
