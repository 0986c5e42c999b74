import type { PhotoFileService } from '../../src/services/photos/photoFiles';
import { WriteFaults } from './WriteFaults';

/** A file is represented by the URI that it was first copied from. */
export class InMemoryPhotoFiles implements PhotoFileService {
  readonly urisByPath = new Map<string, string>();

  constructor(readonly faults = new WriteFaults()) {}

  async getUri(path: string): Promise<string | null> {
    return this.urisByPath.get(path) ?? null;
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    this.faults.checkWrite();
    this.urisByPath.set(path, sourceUri);
  }

  async removeFile(path: string): Promise<void> {
    this.faults.checkRemoval();
    this.urisByPath.delete(path);
  }

  async removeDirectory(path: string): Promise<void> {
    for (const filePath of this.urisByPath.keys()) {
      if (filePath.startsWith(`${path}/`)) await this.removeFile(filePath);
    }
  }
}
