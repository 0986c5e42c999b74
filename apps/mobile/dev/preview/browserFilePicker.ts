import { getDocumentAsync } from 'expo-document-picker';

import type { FilePickerService } from '../../src/services/filePicker';

export const browserFilePicker: FilePickerService = {
  pickFile: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  openFile: url => {
    throw new Error(`a browser cannot read the local file "${url}"`);
  },
};
