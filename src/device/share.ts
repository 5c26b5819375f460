import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { SharedFile } from '../services/phone';

const SHARED = new Directory(Paths.cache, 'shared');

export function clearSharedFiles(): void {
  if (SHARED.exists) {
    SHARED.delete();
  }
}

/** Android shares only from the cache, and may read the file after this returns. */
export async function shareFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const file = new File(SHARED, name);
  file.create({ overwrite: true, intermediates: true });
  for await (const piece of typeof content === 'string' ? [content] : content) {
    file.write(piece, { append: true });
  }
  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
}

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}
