import type { FileService } from '../../src/services/files';
import { WriteFaults } from './WriteFaults';

export class InMemoryFiles implements FileService {
  readonly texts = new Map<string, string>();

  constructor(readonly faults = new WriteFaults()) {}

  async readText(path: string): Promise<string> {
    const text = this.texts.get(path);
    if (text === undefined) throw new Error(`file "${path}" does not exist`);
    return text;
  }

  /** Takes two operations, so that a kill between them leaves a truncated file. */
  async writeText(path: string, text: string): Promise<void> {
    this.faults.checkWrite();
    this.texts.set(path, text.slice(0, text.length / 2));
    this.faults.checkWrite();
    this.texts.set(path, text);
  }

  async listDirectory(path: string): Promise<string[]> {
    const prefix = `${path}/`;
    return [...this.texts.keys()]
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  async removeFile(path: string): Promise<void> {
    this.faults.checkRemoval();
    this.texts.delete(path);
  }
}
