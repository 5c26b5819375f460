import type { ComponentType, Ref } from 'react';
import type { Instant } from '../../domain/calendar/days';

/** A folder in the app's documents, which the system never empties. */
export interface PhotoFolder {
  list(): { name: string; writtenAt: Instant }[];
  /** What an image view can show, if the folder holds this file. */
  uriOf(name: string): string | undefined;
  read(name: string): Promise<Uint8Array>;
  readBase64(name: string): Promise<string>;
  write(name: string, jpeg: Uint8Array): void;
  /** Does nothing if there is no such file. */
  remove(name: string): void;
  clear(): void;
}

export interface Shutter {
  /** Gives the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady: () => void;
  onError: () => void;
}

export interface PhotoServices {
  /** Asks if it has not asked before, and tells whether the camera is allowed. */
  requestCamera: () => Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
  /**
   * Opens the system's picker, which needs no permission. Gives the URIs of
   * temporary copies, or none if the user cancels.
   */
  pickPhotos: (limit: number) => Promise<string[]>;
  /**
   * Turns a temporary file into an upright JPEG of `reducedSize` with no
   * location, and deletes the file.
   */
  reducePhoto: (uri: string) => Promise<Uint8Array>;
  openPhotoFolder: (name: string) => PhotoFolder;
}
