import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { fileExchange } from '@/services/device/fileExchange';

/** File contents by URI. */
const mockFiles = new Map();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');
  const listUris = (prefix) => [...mockFiles.keys()].filter((uri) => uri.startsWith(`${prefix}/`));
  return {
    Paths: { cache: 'file:///cache' },
    Directory: function (...parts) {
      const uri = joinUri(parts);
      return {
        uri,
        exists: listUris(uri).length > 0,
        create: () => {},
        delete: () => listUris(uri).forEach((fileUri) => mockFiles.delete(fileUri)),
      };
    },
    File: function (...parts) {
      const uri = joinUri(parts);
      return {
        uri,
        size: mockFiles.get(uri)?.length,
        text: async () => mockFiles.get(uri),
        write: (text) => mockFiles.set(uri, text),
        copy: async (destination) => mockFiles.set(destination.uri, mockFiles.get(uri)),
      };
    },
  };
});

function getSharedContent() {
  return mockFiles.get(shareAsync.mock.lastCall[0]);
}

beforeEach(() => mockFiles.clear());

test('a shared JSON file holds the text', async () => {
  await fileExchange.shareJsonFile('backup.json', '{"version":1}');

  expect(getSharedContent()).toBe('{"version":1}');
});

test.each(['/captures/card.png', 'file:///captures/card.png'])(
  'the capture %s is shared',
  async (uri) => {
    mockFiles.set('file:///captures/card.png', 'pixels');

    await fileExchange.shareImage(uri);

    expect(getSharedContent()).toBe('pixels');
  },
);

test('cancelling the picker yields no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFile()).toBeNull();
});

test('the size comes from the file when the provider omits it', async () => {
  mockFiles.set('content://backup', '12345');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://backup', name: 'a.json' }] });

  expect(await fileExchange.pickFile()).toMatchObject({ name: 'a.json', sizeBytes: 5 });
});

test('deleting temporary files removes shared and picked copies only', async () => {
  mockFiles.set('file:///cache/DocumentPicker/a.json', '{}');
  mockFiles.set('file:///cache/model.tflite', 'weights');
  await fileExchange.shareJsonFile('backup.json', '{}');

  await fileExchange.deleteTemporaryFiles();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/model.tflite']);
});
