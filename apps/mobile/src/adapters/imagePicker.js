import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const JPEG_QUALITY = 0.8;
const IOS_DISMISSAL_DURATION_MS = 600;

// A cancelled picker has `assets: null`; a pending result may also be null or an error object.
function toLocalImage(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

// expo-image-picker resolves while its controller is still sliding out, and iOS drops a modal that
// is presented during a dismissal. The library reports no event for the end of it.
async function awaitPicker(pickerResult) {
  const image = toLocalImage(await pickerResult);
  if (image && Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
  return image;
}

function pickImage() {
  return awaitPicker(ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] }));
}

function takePhoto({ facing = 'back' } = {}) {
  const cameraType = ImagePicker.CameraType[facing];
  return awaitPicker(ImagePicker.launchCameraAsync({ mediaTypes: ['images'], cameraType }));
}

async function getPendingImage() {
  return toLocalImage(await ImagePicker.getPendingResultAsync());
}

async function prepareImage({ uri }, { maxSide }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The picker may report a size of 0, so the limit is applied to the decoded, upright bitmap.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxSide) {
      const fullSizeImage = image;
      context.resize(width > height ? { width: maxSide } : { height: maxSide });
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  } finally {
    // Native bitmaps take tens of megabytes and would wait for JavaScript's garbage collector.
    image?.release();
    context.release();
  }
}

async function deleteImage(uri) {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

/** @type {import('../core/adapters/types.js').ImagePickerAdapter} */
export const imagePicker = {
  requestLibraryPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
  requestCameraPermission: () => ImagePicker.requestCameraPermissionsAsync(),
  pickImage,
  takePhoto,
  getPendingImage,
  prepareImage,
  deleteImage,
};
