import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { PhotoFileService } from '../../src/services/photos/photoFiles';

export function createBrowserPhotoFiles(): PhotoFileService {
  const store = createStore('fanoos-photos', 'blobs');
  return {
    getUri: async path => {
      const blob = await get<Blob>(path, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    copyFile: async (sourceUri, path) => set(path, await (await fetch(sourceUri)).blob(), store),
    removeFile: path => del(path, store),
    removeDirectory: async path => {
      const filePaths = (await keys<string>(store)).filter(key => key.startsWith(`${path}/`));
      await delMany(filePaths, store);
    },
  };
}
