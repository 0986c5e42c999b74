import type { PhotoPickerService } from '../../src/services/photos/photoPicker';

export class FakePhotoPicker implements PhotoPickerService {
  /** An empty list cancels the picker. */
  nextResult: string[] | 'denied' = [];
  settingsOpenCount = 0;

  async pickPhotos(): Promise<string[] | 'denied'> {
    return this.nextResult;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
