import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '@/services/device/clock';
import type { Services } from '@/services/types';

import { getSampleClip, RECORDED_CLIP } from './clips/sampleClips';
import { createFakeClipRecorder } from './fakes/clipRecorder';
import { createFakeClipStorage, type FakeClipStorage } from './fakes/clipStorage';
import { isPersistentScenario, type Scenario } from './scenario';
import type { StoredRecords } from './storedRecords';

const FILE_LIST_KEY = 'dev:clipFileUris';
const LOW_FREE_BYTES = 150e6;

type ScenarioClips = Pick<Services, 'clipRecorder' | 'clipStorage'> & {
  /** The given records, with each clip's timing set to that of its sample video. */
  records: StoredRecords | null;
};

/** Keeps the list of recorded files across reloads, as the `stored` history keeps its records. */
function createPersistentClipStorage(): FakeClipStorage {
  const storage = createFakeClipStorage(() => {
    void AsyncStorage.setItem(FILE_LIST_KEY, JSON.stringify(Array.from(storage.files.keys())));
  });
  void AsyncStorage.getItem(FILE_LIST_KEY).then((text) => {
    const fileUris: string[] = JSON.parse(text ?? '[]');
    fileUris.forEach((fileUri) => storage.files.set(fileUri, RECORDED_CLIP.file));
  });
  return storage;
}

export function createScenarioClips(
  scenario: Scenario,
  records: StoredRecords | null,
): ScenarioClips {
  const clipStorage = isPersistentScenario(scenario)
    ? createPersistentClipStorage()
    : createFakeClipStorage();
  const clipRecorder = createFakeClipRecorder({
    clock: systemClock,
    clipStorage,
    recordedFile: RECORDED_CLIP.file,
  });

  const newestFirst = [...(records?.clips ?? [])].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const clips = newestFirst.map((clip, index) => {
    const { file, ...timing } = getSampleClip(index);
    clipStorage.files.set(clip.fileUri, file);
    return { ...clip, ...timing };
  });

  const newestUri = clips[0]?.fileUri ?? '';
  const newestFile = clipStorage.files.get(newestUri);
  if (scenario.clips === 'lowStorage') clipStorage.freeBytes = LOW_FREE_BYTES;
  if (scenario.clips === 'failingRecorder') clipRecorder.fault = 'finish';
  if (scenario.clips === 'missingFile') clipStorage.files.delete(newestUri);
  if (scenario.clips === 'damagedFile' && newestFile) {
    // A player fails on an image as it does on a damaged video.
    const { byteCount, thumbnailUri } = newestFile;
    clipStorage.files.set(newestUri, { byteCount, videoUri: thumbnailUri });
  }

  return { clipRecorder, clipStorage, records: records && { ...records, clips } };
}
