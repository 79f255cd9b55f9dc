export type PhotoSource = 'library' | 'camera';

export type PickFailure = 'cameraDenied' | 'unreadable';

export interface PickResult {
  /** Empty when the user cancels. A failure of one file leaves the others here. */
  fileNames: string[];
  failure: PickFailure | null;
}

/** A value for FormData. React Native streams a part that has a `uri` from the disk. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** A picked photo is identified by its file name, because an iOS update moves the app's directories. */
export interface PhotoPicker {
  /** Stores each photo as a resized JPEG file, which outlives a restart and remains until `deletePhoto`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>;
  getUri(fileName: string): string;
  /** Null when the file no longer exists. */
  getFilePart(fileName: string): FilePart | null;
  deletePhoto(fileName: string): void;
}
