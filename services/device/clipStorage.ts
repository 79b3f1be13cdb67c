import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
// The current API lists and measures a directory synchronously, which is too slow for thousands
// of files.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { CLIP_DIRECTORY_NAME } from '@/lib/clips/clipFiles';
import { createTaskQueue } from '@/lib/clips/createTaskQueue';

import type { ClipStorage } from '../clipStorage';
import { saveVideoFrame } from './saveVideoFrame';

/** Implemented in modules/backup-exclusion. On Android, the manifest turns backups off. */
type BackupExclusionModule = { excludeFromBackup(uri: string): Promise<void> };

const getClipDirectory = (): Directory => new Directory(Paths.document, CLIP_DIRECTORY_NAME);
const getClipFile = (fileUri: string): File => new File(Paths.document, fileUri);

/** The system may empty the cache directory at any time, and never backs it up. */
const getThumbnailFile = (fileUri: string): File => new File(Paths.cache, `${fileUri}.jpg`);

async function writeThumbnail(fileUri: string, timeMs: number): Promise<void> {
  const thumbnail = getThumbnailFile(fileUri);
  if (thumbnail.exists) return;
  const frame = new File(await saveVideoFrame(getClipFile(fileUri).uri, timeMs));
  thumbnail.parentDirectory.create({ idempotent: true });
  await frame.move(thumbnail);
  // The clip may have been deleted during the extraction.
  if (!getClipFile(fileUri).exists) await deleteAsync(thumbnail.uri, { idempotent: true });
}

export function createClipStorage(): ClipStorage {
  const enqueueExtraction = createTaskQueue();

  return {
    getAbsoluteUri: (fileUri) => getClipFile(fileUri).uri,
    hasFile: (fileUri) => getClipFile(fileUri).exists,
    getFreeBytes: () => Paths.availableDiskSpace ?? null,

    async listFiles() {
      const directory = getClipDirectory();
      const fileNames = directory.exists ? await readDirectoryAsync(directory.uri) : [];
      return fileNames.map((fileName) => `${CLIP_DIRECTORY_NAME}/${fileName}`);
    },

    async deleteFile(fileUri) {
      await deleteAsync(getThumbnailFile(fileUri).uri, { idempotent: true });
      await deleteAsync(getClipFile(fileUri).uri, { idempotent: true });
    },

    async prepareDirectory() {
      const directory = getClipDirectory();
      directory.create({ idempotent: true });
      if (Platform.OS !== 'ios') return;
      const backupExclusion = requireNativeModule<BackupExclusionModule>('BackupExclusion');
      await backupExclusion.excludeFromBackup(directory.uri);
    },

    async getUsedBytes() {
      const info = await getInfoAsync(getClipDirectory().uri);
      return info.exists ? info.size : 0;
    },

    async loadThumbnail(fileUri, timeMs, signal) {
      const thumbnail = getThumbnailFile(fileUri);
      if (!thumbnail.exists) await enqueueExtraction(() => writeThumbnail(fileUri, timeMs), signal);
      return thumbnail.uri;
    },
  };
}
