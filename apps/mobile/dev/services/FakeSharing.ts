import type { OutgoingFile, SharingService } from '../../src/services/sharing';

export class FakeSharing implements SharingService {
  readonly sharedFiles: OutgoingFile[] = [];

  readonly savedFiles: OutgoingFile[] = [];

  cancelsDirectoryPicker = false;

  async shareFile(file: OutgoingFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async saveToDirectory(file: OutgoingFile): Promise<boolean> {
    if (this.cancelsDirectoryPicker) return false;
    this.savedFiles.push(file);
    return true;
  }
}
