import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoSource, PickResult } from './photo-picker';

/** The largest size that the server keeps. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Not in the cache directory, which the system may empty while a draft still needs the file. */
function getStoredFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

/** iOS returns HEIC files unchanged, and the server does not read them. Returns the URI of a cache file. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own `width` and `height` can be 0.
    const original = await context.renderAsync();
    const longerSide = original.width >= original.height ? 'width' : 'height';
    const resized = await context
      .resize({ [longerSide]: Math.min(original[longerSide], MAX_SIDE_PIXELS) })
      .renderAsync();
    const savedImage = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return savedImage.uri;
  } finally {
    context.release();
  }
}

/** One at a time, because a decoded photo takes tens of megabytes. */
async function storePhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<PickResult> {
  const result: PickResult = { fileNames: [], failure: null };
  for (const { uri } of assets) {
    try {
      const file = new File(await convertToJpeg(uri));
      await file.move(getStoredFile(file.name));
      result.fileNames.push(file.name);
    } catch {
      result.failure = 'unreadable';
    }
  }
  return result;
}

/** The system's library picker needs no permission. */
function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  return source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
      });
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { fileNames: [], failure: 'cameraDenied' };
    }
    const { assets } = await launchPicker(source, maxCount);
    return storePhotos(assets ?? []);
  },

  getUri: (fileName) => getStoredFile(fileName).uri,

  getFilePart(fileName) {
    const file = getStoredFile(fileName);
    // Android rejects a part without `type`.
    return file.exists ? { uri: file.uri, name: fileName, type: 'image/jpeg' } : null;
  },

  deletePhoto(fileName) {
    const file = getStoredFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
