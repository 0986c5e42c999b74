import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A file outside the app. Its size is known before its content is read. */
export interface ExternalFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FilePickerService {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<ExternalFile | null>;
  /** Opens the `file:` or `content:` URL of a file that another app sent. */
  openFile: (url: string) => ExternalFile;
}

function toExternalFile(file: File, name = file.name): ExternalFile {
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

export const deviceFilePicker: FilePickerService = {
  pickFile: async () => {
    // Providers report no consistent MIME type for screenplay files, so none is filtered out.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    return asset ? toExternalFile(new File(asset.uri), asset.name) : null;
  },
  openFile: url => toExternalFile(new File(url)),
};
