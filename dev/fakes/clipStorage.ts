import type { ClipStorage } from '@/services/clipStorage';

/** `videoUri` is what a player receives; by default, the file's path in `documentDirectory`. */
export type FakeClipFile = { byteCount: number; videoUri?: string; thumbnailUri?: string };

export type FakeClipStorage = ClipStorage & {
  /** By `fileUri`. */
  files: Map<string, FakeClipFile>;
  documentDirectory: string;
  freeBytes: number | null;
  writeFile(absoluteUri: string, file: FakeClipFile): void;
};

/** `onChange` is called after each write and deletion. */
export function createFakeClipStorage(onChange?: () => void): FakeClipStorage {
  const files = new Map<string, FakeClipFile>();
  const storage: FakeClipStorage = {
    files,
    documentDirectory: 'file:///documents/',
    freeBytes: 32e9,

    getAbsoluteUri: (fileUri) =>
      files.get(fileUri)?.videoUri ?? storage.documentDirectory + fileUri,
    hasFile: (fileUri) => files.has(fileUri),
    listFiles: async () => Array.from(files.keys()),
    prepareDirectory: async () => {},
    getFreeBytes: () => storage.freeBytes,
    getUsedBytes: async () =>
      Array.from(files.values()).reduce((total, { byteCount }) => total + byteCount, 0),

    writeFile(absoluteUri, file) {
      files.set(absoluteUri.slice(storage.documentDirectory.length), file);
      onChange?.();
    },
    async deleteFile(fileUri) {
      files.delete(fileUri);
      onChange?.();
    },
    async loadThumbnail(fileUri) {
      const thumbnailUri = files.get(fileUri)?.thumbnailUri;
      if (!thumbnailUri) throw new Error(`${fileUri} has no frame to extract.`);
      return thumbnailUri;
    },
  };
  return storage;
}
