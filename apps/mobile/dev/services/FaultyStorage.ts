import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

export const STORAGE_FAULTS = ['none', 'slow', 'full', 'unavailable'] as const;

type StorageFault = (typeof STORAGE_FAULTS)[number];

const SLOW_DELAY_MS = 2_000;

/** Real storage behind a switch, for seeing the loading and failure states. */
export class FaultyStorage implements KeyValueStorage {
  fault: StorageFault = 'none';

  constructor(private readonly storage: KeyValueStorage) {}

  getItem: KeyValueStorage['getItem'] = async key => (await this.connect()).getItem(key);

  getAllKeys: KeyValueStorage['getAllKeys'] = async () => (await this.connect()).getAllKeys();

  multiGet: KeyValueStorage['multiGet'] = async keys => (await this.connect()).multiGet(keys);

  multiRemove: KeyValueStorage['multiRemove'] = async keys =>
    (await this.connect()).multiRemove(keys);

  setItem: KeyValueStorage['setItem'] = (key, value) => this.multiSet([[key, value]]);

  multiSet: KeyValueStorage['multiSet'] = async entries => {
    if (this.fault === 'full') throw new Error('storage is full');
    await (await this.connect()).multiSet(entries);
  };

  private async connect(): Promise<KeyValueStorage> {
    if (this.fault === 'unavailable') throw new Error('storage is unavailable');
    if (this.fault === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    return this.storage;
  }
}
