import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';
import { WriteFaults } from './WriteFaults';

/** Android writes a larger value but cannot read it back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage at its weakest: Android's UTF-8 values and size limit, and iOS's non-atomic batches. */
export class InMemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  constructor(readonly faults = new WriteFaults()) {}

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    const byteCount = new TextEncoder().encode(value ?? '').length;
    if (byteCount > MAX_READABLE_BYTES) {
      throw new Error(
        `value of "${key}" has ${byteCount} bytes and does not fit into CursorWindow`,
      );
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.faults.checkWrite();
    this.values.set(key, value.replace(/\p{Surrogate}/gu, '\uFFFD'));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  multiGet(keys: readonly string[]): Promise<(readonly [string, string | null])[]> {
    return Promise.all(keys.map(async key => [key, await this.getItem(key)] as const));
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.faults.checkRemoval();
      this.values.delete(key);
    }
  }
}
