import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileServices, PickedFile } from '../services/files';

const PICKED = new Directory(Paths.cache, 'picked');

/** Phones know no type for FIT and TCX files, so a filter would grey them out. */
const ANY_FILE = { mimeTypes: ['*/*'] };

export const fileServices: FileServices = {
  pickFiles,
  readFilePiece,
  forgetPickedFiles,
};

async function pickFiles(count: 'one' | 'many'): Promise<PickedFile[]> {
  forgetPickedFiles();
  const { result } =
    count === 'many'
      ? await File.pickFileAsync({ ...ANY_FILE, multipleFiles: true })
      : await File.pickFileAsync(ANY_FILE);

  const picked: PickedFile[] = [];
  for (const file of [result ?? []].flat()) {
    picked.push(
      ...(await bringInto(new Directory(PICKED, String(picked.length)), file)),
    );
  }
  return picked;
}

/**
 * iOS hands over a copy, which is moved. Android hands over the user's own file,
 * at an address that hides its name and may not allow reading from an offset.
 */
async function bringInto(folder: Directory, file: File): Promise<PickedFile[]> {
  try {
    folder.create({ intermediates: true });
    await (Platform.OS === 'ios' ? file.move(folder) : file.copy(folder));
  } catch {
    // Given as empty, it is listed with its reason and stops no other file.
    return [{ name: file.name, uri: file.uri, size: 0 }];
  }
  return folder
    .list()
    .map(({ name, uri, size }) => ({ name, uri, size: size ?? 0 }));
}

function readFilePiece(
  uri: string,
  offset: number,
  length: number,
): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function forgetPickedFiles(): void {
  if (PICKED.exists) {
    PICKED.delete();
  }
}
