import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange } from '../fileExchange';

const SHARE_DIRECTORY_NAME = 'Share';
/** Fixed by expo-document-picker. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const IMAGE_FILE_NAME = 'senbon.png';

/** The file must outlive the share sheet: on Android, the receiving app reads it later. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** view-shot returns a bare path on iOS and a file URI on Android. */
function getFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}

export const fileExchange: FileExchange = {
  async shareImage(imageUri) {
    const file = prepareSharedFile(IMAGE_FILE_NAME);
    await new File(getFileUri(imageUri)).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  async shareJsonFile(fileName, text) {
    const file = prepareSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Mail and cloud apps label JSON files inconsistently, so no type is filtered out.
      type: '*/*',
      // Android would copy a file of any size on the main thread; its content URI is readable.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
  },

  async deleteTemporaryFiles() {
    for (const name of [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
