import type { ExternalFile, FilePickerService } from '../../src/services/filePicker';

export function createTextFile(name: string, text: string): ExternalFile {
  const bytes = new TextEncoder().encode(text);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export class FakeFilePicker implements FilePickerService {
  /** Null cancels the picker. */
  nextFile: ExternalFile | null = null;

  async pickFile(): Promise<ExternalFile | null> {
    return this.nextFile;
  }

  openFile(url: string): ExternalFile {
    if (!this.nextFile) throw new Error(`no file exists at "${url}"`);
    return this.nextFile;
  }
}
