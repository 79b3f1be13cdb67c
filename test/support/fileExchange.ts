import type { PickedFile } from '@/services/fileExchange';

/** A `FileExchange` of spies. Its picker is cancelled unless a test mocks `pickFile`. */
export function createFakeFileExchange() {
  return {
    shareImage: jest.fn(async (_imageUri: string) => {}),
    shareJsonFile: jest.fn(async (_fileName: string, _text: string) => {}),
    pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}
