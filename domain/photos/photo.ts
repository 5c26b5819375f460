import { MAX_SESSION_PHOTOS } from '../logbook/session';

/** For a list's row, for a card, and for the whole screen. */
export const PHOTO_SIZES = ['row', 'thumb', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** In pixels. A row's photo is square. */
export const LONG_EDGE: Record<PhotoSize, number> = {
  row: 168,
  thumb: 640,
  full: 1600,
};

/** What a photo can belong to. */
export const RECORD_KINDS = ['place', 'session'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const MAX_PHOTOS: Record<RecordKind, number> = {
  place: 6,
  session: MAX_SESSION_PHOTOS,
};

export interface RecordWithPhotos {
  id: string;
  photoIds: string[];
}

/** A photo, and the place or session that it belongs to. */
export interface Attachment {
  photoId: string;
  kind: RecordKind;
  recordId: string;
}

export interface Dimensions {
  width: number;
  height: number;
}

/** The size at which a photo is uploaded. A small one is not enlarged. */
export function reducedSize({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, LONG_EDGE.full / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A download that was cut off lacks the marker that ends a JPEG. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}
