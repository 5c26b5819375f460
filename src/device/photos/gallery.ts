import { launchImageLibrary } from 'react-native-image-picker';
import { ExplainedError } from '../../api/errors';

export async function pickPhotos(limit: number): Promise<string[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    // Otherwise Android converts HEIC files itself, before they are reduced.
    assetRepresentationMode: 'current',
  });
  if (errorCode) {
    throw new ExplainedError('The gallery couldn’t give that photo.');
  }
  return assets.flatMap(asset => asset.uri ?? []);
}
