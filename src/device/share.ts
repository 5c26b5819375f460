import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

const SHARED = new Directory(Paths.cache, 'shared');

export function clearSharedFiles(): void {
  if (SHARED.exists) {
    SHARED.delete();
  }
}

/** Android shares only from the cache, and may read the file after this returns. */
export async function shareJsonFile(
  fileName: string,
  json: string,
): Promise<void> {
  const file = new File(SHARED, fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(json);
  await Share.open({
    url: file.uri,
    type: 'application/json',
    failOnCancel: false,
  });
}
