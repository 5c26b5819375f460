import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from '../../services/photos';

const UNFINISHED = 'unfinished';

export function openPhotoFolder(folderName: string): PhotoFolder {
  const directory = new Directory(Paths.document, 'photos', folderName);

  return {
    list: () =>
      (directory.exists ? directory.list() : [])
        .filter(entry => entry instanceof File)
        .map(file => ({ name: file.name, writtenAt: file.lastModified ?? 0 })),
    uriOf(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : undefined;
    },
    read: name => new File(directory, name).bytes(),
    readBase64: name => new File(directory, name).base64(),
    // A write that is cut short must not leave half a photo under its name.
    write(name, jpeg) {
      directory.create({ intermediates: true, idempotent: true });
      const file = new File(directory, UNFINISHED);
      file.write(jpeg);
      file.moveSync(new File(directory, name), { overwrite: true });
    },
    remove: name => deleteIfThere(new File(directory, name)),
    clear: () => deleteIfThere(directory),
  };
}

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
