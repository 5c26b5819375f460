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

  async function readBase64(name: string): Promise<string> {
    const file = read(name);
    if (!file) {
      throw new Error(`There is no file named ${name}.`);
    }
    return file.base64;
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
    readBase64,
    read: async name => fromBase64(await readBase64(name)),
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

export function fromBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), letter => letter.charCodeAt(0));
}
