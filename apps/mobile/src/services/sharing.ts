import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Text, or the URI of a temporary file that the delivery consumes. */
  content: { text: string } | { uri: string };
}

export interface SharingService {
  /** Resolves when the share sheet closes. The platforms do not report whether the file was sent. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Resolves to false when the user closes the directory picker. Never replaces a file. */
  saveToDirectory: (file: OutgoingFile) => Promise<boolean>;
}

/** Returns `name`, numbered as in "Draft (2).lantern" if `usedNames` holds it in any case. */
export function getUnusedFileName(name: string, usedNames: readonly string[]): string {
  const toKey = (fileName: string): string => fileName.normalize('NFC').toLowerCase();
  const usedKeys = new Set(usedNames.map(toKey));
  let candidate = name;
  for (let copyNumber = 2; usedKeys.has(toKey(candidate)); copyNumber += 1) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

async function writeContent(target: File, { content }: OutgoingFile): Promise<void> {
  if ('text' in content) return target.write(content.text);
  const source = new File(content.uri);
  target.write(await source.bytes());
  source.delete();
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // Android rejects with ERR_PICKER_CANCELLED and iOS with ERR_FILE_PICKING_CANCELLED.
    if (error instanceof Error && 'code' in error && /CANCELLED$/.test(String(error.code))) {
      return null;
    }
    throw error;
  }
}

export const deviceSharing: SharingService = {
  shareFile: async file => {
    // The receiving app may read the file after the sheet closes, so the system clears it.
    const directoryUri = Paths.join(Paths.cache, 'exports');
    // `Paths.join` leaves "[", "]" and "^" unescaped, and Android refuses a URI that holds them.
    const target = new File(`${directoryUri}/${encodeURIComponent(file.name)}`);
    target.create({ intermediates: true, overwrite: true });
    await writeContent(target, file);
    await shareAsync(target.uri, { mimeType: file.mimeType, dialogTitle: file.name });
  },
  saveToDirectory: async file => {
    const directory = await pickDirectory();
    if (!directory) return false;
    const usedNames = directory.list().map(entry => entry.name);
    const target = directory.createFile(getUnusedFileName(file.name, usedNames), file.mimeType);
    try {
      await writeContent(target, file);
    } catch (error) {
      // A truncated file would pass for a backup.
      target.delete();
      throw error;
    }
    return true;
  },
};
