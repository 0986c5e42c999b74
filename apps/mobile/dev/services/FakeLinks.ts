import type { LinkService } from '../../src/services/links';

export class FakeLinks implements LinkService {
  initialUrl: string | null = null;

  private readonly listeners = new Set<(url: string) => void>();

  getInitialUrl = async (): Promise<string | null> => this.initialUrl;

  subscribe = (listener: (url: string) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Delivers `url` to the running app. */
  openUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
