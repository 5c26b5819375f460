import type { KeyValueStore } from '../../../src/services/core';
import type { PhotoFolder } from '../../../src/services/photos';
import { parseJson } from '../../../src/storage/stored';

interface StoredFile {
  base64: string;
  writtenAt: number;
}

/** A folder whose files are the values of a store. */
export function folderIn(store: KeyValueStore, now = Date.now): PhotoFolder {
  function read(name: string): StoredFile | undefined {
    return parseJson(store.getString(name));
  }

  return {
    list: () =>
      store
        .getAllKeys()
        .map(name => ({ name, writtenAt: read(name)?.writtenAt ?? 0 })),
    uriOf(name) {
      const file = read(name);
      return file && `data:image/jpeg;base64,${file.base64}`;
    },
    async readBase64(name) {
      const file = read(name);
      if (!file) {
        throw new Error(`There is no file named ${name}.`);
      }
      return file.base64;
    },
    write(name, jpeg) {
      const letters = Array.from(jpeg, byte => String.fromCharCode(byte));
      store.set(
        name,
        JSON.stringify({
          base64: btoa(letters.join('')),
          writtenAt: now(),
        }),
      );
    },
    remove: store.remove,
    clear: store.clearAll,
  };
}
