import { getClipFileUri } from '@/lib/clips/clipFiles';
import { createClipStorage } from '@/services/device/clipStorage';
import { saveVideoFrame } from '@/services/device/saveVideoFrame';

const mockFileUris = new Set<string>();
const mockExcludeFromBackup = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));
jest.mock('@/services/device/saveVideoFrame', () => ({ saveVideoFrame: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  deleteAsync: async (uri) => mockFileUris.delete(uri),
  // Both platforms return bare file names.
  readDirectoryAsync: async () => [...mockFileUris].map((uri) => uri.split('/').pop()),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return [...mockFileUris].some((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
    }
    get parentDirectory() {
      return this;
    }
    create() {}
    async move(destination) {
      mockFileUris.add(destination.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents', cache: 'cache' } };
});

const loadThumbnail = (storage, name, signal = new AbortController().signal) =>
  storage.loadThumbnail(`clips/${name}.mp4`, 800, signal);

beforeEach(() => {
  mockFileUris.clear();
  mockFileUris.add('documents/clips/a.mp4').add('documents/clips/b.mp4');
  jest.mocked(saveVideoFrame).mockReset().mockResolvedValue('cache/frame.jpg');
});

test('the clip directory is excluded from iCloud backup', async () => {
  await createClipStorage().prepareDirectory();
  expect(mockExcludeFromBackup).toHaveBeenCalledWith('documents/clips');
});

test('listFiles returns the URIs that clip records hold', async () => {
  expect(await createClipStorage().listFiles()).toEqual(['a', 'b'].map(getClipFileUri));
});

test('two requests for one thumbnail extract it once', async () => {
  const storage = createClipStorage();
  await Promise.all([loadThumbnail(storage, 'a'), loadThumbnail(storage, 'a')]);
  expect(saveVideoFrame).toHaveBeenCalledTimes(1);
});

test('a request that is aborted while it waits extracts nothing', async () => {
  const storage = createClipStorage();
  const controller = new AbortController();
  const requests = [loadThumbnail(storage, 'a'), loadThumbnail(storage, 'b', controller.signal)];
  controller.abort();
  await Promise.allSettled(requests);
  expect(jest.mocked(saveVideoFrame).mock.calls).toEqual([['documents/clips/a.mp4', 800]]);
});

test('a failed extraction does not block the next', async () => {
  const storage = createClipStorage();
  jest.mocked(saveVideoFrame).mockRejectedValueOnce(new Error('The video failed to load.'));
  const results = await Promise.allSettled(['a', 'b'].map((name) => loadThumbnail(storage, name)));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('deleting a clip deletes its thumbnail', async () => {
  const storage = createClipStorage();
  await loadThumbnail(storage, 'a');
  await storage.deleteFile('clips/a.mp4');
  expect([...mockFileUris]).toEqual(['documents/clips/b.mp4']);
});

test('a clip that is deleted during the extraction leaves no thumbnail', async () => {
  const storage = createClipStorage();
  jest.mocked(saveVideoFrame).mockImplementationOnce(async () => {
    await storage.deleteFile('clips/a.mp4');
    return 'cache/frame.jpg';
  });
  await loadThumbnail(storage, 'a');
  expect([...mockFileUris]).toEqual(['documents/clips/b.mp4']);
});
