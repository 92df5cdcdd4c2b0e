import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from './imagePicker.js';

const mockManipulate = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate: (uri) => mockManipulate(uri),
}));

const IMAGE = { uri: 'file:///cache/photo.heic', width: 3000, height: 4000 };
const PICKER_RESULT = { canceled: false, assets: [{ ...IMAGE, fileName: 'photo.heic' }] };

/** Simulates the native context, which keeps the aspect ratio when given one side. */
function mockDecodedImage(decodedSize) {
  let size = decodedSize;
  const context = {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
    },
    renderAsync: jest.fn(async () => ({
      ...size,
      saveAsync: async ({ format, base64 }) => ({
        ...size,
        uri: `file:///cache/result.${format}`,
        base64: base64 ? 'AAAA' : undefined,
      }),
      release() {},
    })),
    release: jest.fn(),
  };
  mockManipulate.mockReturnValue(context);
  return context;
}

test('returns the image picked from the library', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);

  expect(await imagePicker.pickImage()).toEqual(IMAGE);
});

test('returns null when the picker is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('opens the system camera with the requested facing', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);

  expect(await imagePicker.takePhoto({ facing: 'front' })).toEqual(IMAGE);
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ cameraType: 'front' }),
  );
});

test.each([
  ['an image', PICKER_RESULT, IMAGE],
  ['nothing', null, null],
  ['an error', { code: 'ERR_FAILED', message: 'failed' }, null],
])('reads a pending result that holds %s', async (_name, pendingResult, expectedImage) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await imagePicker.getPendingImage()).toEqual(expectedImage);
});

test.each([
  ['portrait', { width: 3000, height: 4000 }, { width: 750, height: 1000 }],
  ['landscape', { width: 4000, height: 2000 }, { width: 1000, height: 500 }],
  ['small', { width: 300, height: 400 }, { width: 300, height: 400 }],
])('fits a %s image within maxSide by its decoded size', async (_name, size, expectedSize) => {
  mockDecodedImage(size);

  const result = await imagePicker.prepareImage(
    { ...IMAGE, width: 0, height: 0 },
    { maxSide: 1000 },
  );

  expect(result).toEqual({ ...expectedSize, uri: 'file:///cache/result.jpeg', base64: 'AAAA' });
});

test('rejects a file that is not an image and releases its context', async () => {
  const context = mockDecodedImage(IMAGE);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(imagePicker.prepareImage(IMAGE, { maxSide: 1000 })).rejects.toThrow(
    'Could not load',
  );
  expect(context.release).toHaveBeenCalled();
});

test('deletes a temporary file, and ignores one that is already deleted', async () => {
  const file = new File(Paths.cache, 'passport.jpg');
  file.create();

  await imagePicker.deleteImage(file.uri);
  await imagePicker.deleteImage(file.uri);

  expect(file.exists).toBe(false);
});
