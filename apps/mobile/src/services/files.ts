import { Directory, File, Paths } from 'expo-file-system';

/** Text files in the app's document directory. Paths are relative to that directory. */
export interface FileService {
  readText: (path: string) => Promise<string>;
  /** Not atomic: a kill can leave the file truncated. Creates missing directories. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Returns the names of a directory's entries; none when the directory is missing. */
  listDirectory: (path: string) => Promise<string[]>;
  removeFile: (path: string) => Promise<void>;
}

export const deviceFiles: FileService = {
  readText: path => new File(Paths.document, path).text(),
  writeText: async (path, text) => {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },
  listDirectory: async path => {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  removeFile: async path => new File(Paths.document, path).delete(),
};
