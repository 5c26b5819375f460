/** The app's own copy of a file that the user picked. */
export interface PickedFile {
  name: string;
  uri: string;
  size: number;
}

export interface FileServices {
  /** Opens the phone's file picker. Closing it gives no files. */
  pickFiles: (count: 'one' | 'many') => Promise<PickedFile[]>;
  readFilePiece: (uri: string, offset: number, length: number) => Uint8Array;
  /** Removes the copies. The user's own files stay as they are. */
  forgetPickedFiles: () => void;
}
