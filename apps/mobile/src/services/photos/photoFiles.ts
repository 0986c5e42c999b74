import { Directory, File, Paths } from 'expo-file-system';

/** Image files in the app's document directory. Paths are relative to that directory. */
export interface PhotoFileService {
  /** Resolves to null for a missing file. Never store the URI: iOS moves the app's container. */
  getUri: (path: string) => Promise<string | null>;
  /** Creates missing directories. */
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  removeFile: (path: string) => Promise<void>;
  /** Does nothing when the directory is missing. */
  removeDirectory: (path: string) => Promise<void>;
}

function removeEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const devicePhotoFiles: PhotoFileService = {
  getUri: async path => {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  copyFile: async (sourceUri, path) => {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
  },
  removeFile: async path => removeEntry(new File(Paths.document, path)),
  removeDirectory: async path => removeEntry(new Directory(Paths.document, path)),
};
