import type { ClipboardService } from '../../src/services/clipboard';

export class InMemoryClipboard implements ClipboardService {
  text = '';

  async readText(): Promise<string> {
    return this.text;
  }

  async writeText(text: string): Promise<void> {
    this.text = text;
  }
}
