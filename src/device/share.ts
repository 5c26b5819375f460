import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** Android shares only from the cache, and may read the file after this returns. */
export async function shareJsonFile(
  fileName: string,
  json: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await Share.open({
    url: file.uri,
    type: 'application/json',
    failOnCancel: false,
  });
}
