import { sourceOf } from '../../domain/activities/files/source';
import { scanFile } from '../../domain/activities/scanFile';

export function outcomesOf(name, bytes, onRead = _length => {}) {
  const source = sourceOf({ name, size: bytes.length }, (offset, length) => {
    onRead(length);
    return bytes.subarray(offset, offset + length);
  });
  return [...scanFile(source)].filter(Boolean);
}
