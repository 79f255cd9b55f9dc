import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotoPicker } from './native-photo-picker';

const mockFileUris = new Set();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockFileUris.has(this.uri);
    }
    async move(destination) {
      mockFileUris.add(destination.uri);
    }
    delete() {
      if (!mockFileUris.delete(this.uri)) {
        throw new Error(`uri=${this.uri} does not exist`);
      }
    }
  },
}));

const resize = jest.fn().mockReturnThis();
const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/result.jpg' }));

beforeEach(() => mockFileUris.clear());

/** A file whose size is null cannot be decoded. */
function pickFromLibrary(sizesByUri, maxCount = 5) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: Object.keys(sizesByUri).map((uri) => ({ uri, width: 0, height: 0 })),
  });
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release: jest.fn(),
    renderAsync: async () =>
      sizesByUri[uri]
        ? { ...sizesByUri[uri], saveAsync, release: jest.fn() }
        : Promise.reject(new Error(`uri=${uri} is no image`)),
  }));
  return nativePhotoPicker.pickPhotos('library', maxCount);
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])('resizes a photo of %j to %j, as JPEG', async (size, expectedSize) => {
  await pickFromLibrary({ 'file:///photo.heic': size });

  expect(resize).toHaveBeenCalledWith(expectedSize);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it('keeps a photo in the document directory, and describes it as a typed form part', async () => {
  const { fileNames } = await pickFromLibrary({ 'file:///photo.heic': { width: 800, height: 600 } });

  expect(nativePhotoPicker.getFilePart(fileNames[0])).toEqual({
    uri: 'file:///documents/result.jpg',
    name: 'result.jpg',
    type: 'image/jpeg',
  });
});

it('limits the selection, and asks for no library permission', async () => {
  await pickFromLibrary({}, 3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('keeps the readable photos of a selection that has an unreadable file', async () => {
  const result = await pickFromLibrary({ 'file:///notes.jpg': null, 'file:///photo.png': { width: 800, height: 600 } });

  expect(result).toEqual({ fileNames: ['result.jpg'], failure: 'unreadable' });
});

it('returns nothing when the user cancels the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhotos('camera', 5)).toEqual({ fileNames: [], failure: null });
});

it('does not launch the camera without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoPicker.pickPhotos('camera', 5)).toEqual({ fileNames: [], failure: 'cameraDenied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('has no form part for a deleted photo, and tolerates a second deletion', () => {
  mockFileUris.add('file:///documents/result.jpg');

  nativePhotoPicker.deletePhoto('result.jpg');
  nativePhotoPicker.deletePhoto('result.jpg');

  expect(nativePhotoPicker.getFilePart('result.jpg')).toBeNull();
});
