import { render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';

import { camera } from './camera.js';

test('returns the picture as a local image', async () => {
  const image = { uri: 'file:///cache/selfie.jpg', width: 3000, height: 4000 };
  const ref = createRef();
  render(<camera.CameraView ref={ref} facing="front" />);
  const { instance, props } = screen.UNSAFE_getByType(ExpoCameraView);
  jest.spyOn(instance, 'takePictureAsync').mockResolvedValue({ ...image, format: 'jpg' });

  expect(props.facing).toBe('front');
  expect(await ref.current.takePicture()).toEqual(image);
});

test('reports a camera that cannot start as an Error', () => {
  const onError = jest.fn();
  render(<camera.CameraView facing="back" onError={onError} />);

  screen.UNSAFE_getByType(ExpoCameraView).props.onMountError({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

test("deletes the camera's pictures and no other cached file", async () => {
  const picture = new File(Paths.cache, 'Camera', 'passport.jpg');
  const otherFile = new File(Paths.cache, 'avatar.jpg');
  picture.create({ intermediates: true });
  otherFile.create();

  await camera.deletePictures();

  expect([picture.exists, otherFile.exists]).toEqual([false, true]);
});
