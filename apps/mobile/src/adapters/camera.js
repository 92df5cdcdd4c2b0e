import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';

/** The directory of the cache into which expo-camera writes, on both platforms. */
const PICTURE_DIRECTORY_NAME = 'Camera';

function CameraView({ ref, facing, onReady, onError, style }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
      style={style}
    />
  );
}

async function deletePictures() {
  const directory = new Directory(Paths.cache, PICTURE_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}

/** @type {import('../core/adapters/types.js').CameraAdapter} */
export const camera = {
  CameraView,
  deletePictures,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
};
