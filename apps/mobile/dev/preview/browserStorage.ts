import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { FileService } from '../../src/services/files';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

/** Uses IndexedDB, because AsyncStorage's localStorage holds only a few feature scripts. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('fanoos-storage', 'values');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    multiGet: async requestedKeys => {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: entries => setMany(entries, store),
    multiRemove: removedKeys => delMany([...removedKeys], store),
  };
}

export function createBrowserFiles(): FileService {
  const store = createStore('fanoos-files', 'texts');
  return {
    readText: async path => (await get<string>(path, store)) ?? '',
    writeText: (path, text) => set(path, text, store),
    listDirectory: async path =>
      (await keys<string>(store))
        .filter(key => key.startsWith(`${path}/`))
        .map(key => key.slice(path.length + 1)),
    removeFile: path => del(path, store),
  };
}
