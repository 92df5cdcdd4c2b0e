import { createFakePermission } from './createFakePermission.js';
import { deviceState } from './deviceState.js';
import { drawCameraScene } from './drawCameraScene.js';

async function decodeImage(uri) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickImage() {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  const uri = URL.createObjectURL(file);
  // Like the phone's picker, report a size of 0 for a file that cannot be decoded.
  const { width, height } = await decodeImage(uri).catch(() => ({ width: 0, height: 0 }));
  return { uri, width, height };
}

async function getPendingImage() {
  const { pendingImage } = deviceState;
  deviceState.pendingImage = null;
  return pendingImage === true ? drawCameraScene('front') : pendingImage;
}

async function prepareImage({ uri }, { maxSide }) {
  const image = await decodeImage(uri);
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  const dataUri = canvas.toDataURL('image/jpeg', 0.8);
  return { uri: dataUri, width, height, base64: dataUri.split(',')[1] };
}

/** @type {import('@podmoga/mobile/core/adapters/types.js').ImagePickerAdapter} */
export const fakeImagePicker = {
  requestLibraryPermission: createFakePermission('photos').requestPermission,
  requestCameraPermission: createFakePermission('camera').requestPermission,
  pickImage,
  takePhoto: async ({ facing = 'back' } = {}) => drawCameraScene(facing),
  getPendingImage,
  prepareImage,
  async deleteImage(uri) {
    URL.revokeObjectURL(uri);
    deviceState.deletedImageCount += 1;
  },
};
