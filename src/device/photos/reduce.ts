import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { reducedSize } from '../../../domain/photos/photo';
import { deleteIfThere } from './folder';

const JPEG_QUALITY = 0.85;

/** The library turns a photo upright as it loads it, and saves only its pixels. */
export async function reducePhoto(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const reduced = await context.resize(reducedSize(upright)).renderAsync();
  const saved = await reduced.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded photo takes tens of megabytes, too much to leave to the collector.
  [context, upright, reduced].forEach(held => held.release());

  const jpeg = await new File(saved.uri).bytes();
  deleteIfThere(new File(saved.uri));
  deleteIfThere(new File(uri));
  return jpeg;
}
