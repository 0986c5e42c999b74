import { SCRIPT_FILE_EXTENSIONS } from '@fanoos/screenplay';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { i18n } from '../i18n/i18n';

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

/** iOS copies a file from another app to this directory, backs it up, and never clears it. */
const INBOX_FILE_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

/**
 * An Android content URL ends in an id such as "0.1" or "primary:Draft.fdx", not in the file's
 * name. The importer infers the format from the content when the name has no extension.
 */
function getOpenedFileName({ name }: File): string {
  const isScriptName = SCRIPT_FILE_EXTENSIONS.some(extension =>
    name.toLowerCase().endsWith(`.${extension}`),
  );
  return isScriptName ? name.replace(/^[\w-]+:(?=\S)/, '') : i18n.t('library:import.unnamedFile');
}

async function removeInboxCopy(file: File): Promise<void> {
  if (INBOX_FILE_PATTERN.test(file.uri)) file.delete();
}

async function readOpenedFile(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes();
  // A copy that cannot be removed does not fail the import.
  await Promise.allSettled([removeInboxCopy(file)]);
  return bytes;
}

export const deviceFilePicker: FilePickerService = {
  pickFile: async () => {
    // Providers report no consistent MIME type for screenplay files, so none is filtered out.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  openFile: url => {
    const file = new File(url);
    return {
      name: getOpenedFileName(file),
      byteCount: file.size,
      readBytes: () => readOpenedFile(file),
    };
  },
};
