import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { useDeleteSignedOutPictures } from './useDeleteSignedOutPictures.js';

function TestScreen() {
  useDeleteSignedOutPictures();
  return null;
}

test('a signed-in launch keeps the pictures', async () => {
  const { adapters } = await renderScreen(TestScreen);

  expect(adapters.camera.deletePictures).not.toHaveBeenCalled();
});

test('a signed-out launch deletes the pictures', async () => {
  const { adapters } = await renderScreen(TestScreen, { user: null });

  expect(adapters.camera.deletePictures).toHaveBeenCalledTimes(1);
});
