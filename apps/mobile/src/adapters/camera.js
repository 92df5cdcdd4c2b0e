import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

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

/** @type {import('../core/adapters/types.js').CameraAdapter} */
export const camera = {
  CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
};
