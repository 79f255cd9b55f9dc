import { randomUUID } from 'expo-crypto';

import type { PhotoPicker, PhotoSource, PickFailure, PickResult } from '@/device/photo-picker';

/** Base64, by file extension. The image has 4 by 3 pixels. */
const FILE_CONTENTS = {
  png: 'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAsTAAALEwEAmpwYAAAALklEQVQI12OItIgIMfIBokTHWIZOv+jjNaEnqkM3JaUw6Kr5aav56Gn4ebskAQD10Aw65N+RQgAAAABJRU5ErkJggg==',
  txt: btoa('This is no image.'),
};

export interface PhotoScript {
  /** What the user chooses each time. Empty stands for cancelling. */
  fileTypes: (keyof typeof FILE_CONTENTS)[];
  failure: PickFailure | null;
}

/** The content follows from the name, so that a draft's photos outlive a page reload. */
function getContent(fileName: string): string {
  return fileName.endsWith('.png') ? FILE_CONTENTS.png : FILE_CONTENTS.txt;
}

export class FakePhotoPicker implements PhotoPicker {
  /** A test may change it at any time. */
  readonly script: PhotoScript;
  readonly deletedFileNames: string[] = [];

  constructor(script: Partial<PhotoScript> = {}) {
    this.script = { fileTypes: ['png'], failure: null, ...script };
  }

  async pickPhotos(_source: PhotoSource, maxCount: number): Promise<PickResult> {
    const { fileTypes, failure } = this.script;
    return { fileNames: fileTypes.slice(0, maxCount).map((fileType) => `${randomUUID()}.${fileType}`), failure };
  }

  getUri(fileName: string): string {
    return `data:image/png;base64,${getContent(fileName)}`;
  }

  getFilePart(fileName: string): Blob {
    const bytes = Uint8Array.from(atob(getContent(fileName)), (character) => character.charCodeAt(0));
    return new Blob([bytes], { type: 'image/png' });
  }

  deletePhoto(fileName: string): void {
    this.deletedFileNames.push(fileName);
  }
}
