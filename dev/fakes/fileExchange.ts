import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/services/fileExchange';

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

/** The browser's downloads replace the share sheet, and its file chooser the document picker. */
export const fileExchange: FileExchange = {
  async shareImage(imageUri) {
    downloadFile('senbon.png', imageUri);
  },

  async shareJsonFile(fileName, text) {
    const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    downloadFile(fileName, url);
    URL.revokeObjectURL(url);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },

  async deleteTemporaryFiles() {
    // A download leaves no temporary file.
  },
};
