import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { createFakePermission } from './createFakePermission.js';
import { deviceState } from './deviceState.js';
import { drawCameraScene } from './drawCameraScene.js';

function FakeCameraView({ ref, facing, onReady, onError, style }) {
  const scene = useMemo(() => drawCameraScene(facing), [facing]);
  const reportStart = useEffectEvent(() =>
    deviceState.isCameraBroken ? onError?.(new Error('isCameraBroken is set')) : onReady?.(),
  );

  useImperativeHandle(ref, () => ({ takePicture: async () => scene }));
  useEffect(() => {
    reportStart();
  }, []);

  return (
    <View style={style} aria-hidden>
      <Image source={{ uri: scene.uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** @type {import('@podmoga/mobile/core/adapters/types.js').CameraAdapter} */
export const fakeCamera = {
  ...createFakePermission('camera'),
  CameraView: FakeCameraView,
  // The pictures are data URLs, so there is no file.
  async deletePictures() {},
};
