import { buildNewWorkerProfile, DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ProfileEditorScreen } from './ProfileEditorScreen.js';

const WORKER = { id: 'user1', displayName: 'Галина', roles: ['worker'] };

function renderEditor({ profile: profileFields, ...options } = {}) {
  const newProfile = buildNewWorkerProfile({
    userId: WORKER.id,
    displayName: 'Галина',
    cityId: 'moscow',
  });
  return renderScreen(ProfileEditorScreen, {
    user: WORKER,
    queryData: [
      [['workerProfile', WORKER.id], { ...newProfile, id: WORKER.id, ...profileFields }],
      [['address', 'profile'], ''],
      [['certificates', WORKER.id], []],
    ],
    ...options,
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('asks for a photo when an empty profile is published', async () => {
  await renderEditor();
  await pressButton('Опубликовать');
  expect(await screen.findByText('Добавьте фото, чтобы опубликовать анкету')).toBeOnTheScreen();
});

test('offers subjects only after Tutor is chosen', async () => {
  await renderEditor();
  expect(screen.queryByRole('checkbox', { name: 'Физика' })).toBeNull();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Репетитор' }));
  expect(screen.getByRole('checkbox', { name: 'Физика' })).toBeOnTheScreen();
});

test('turns a typed skill into a chosen chip', async () => {
  await renderEditor();
  await userEvent.paste(screen.getByLabelText('Другой навык'), ' Шахматы ');
  await pressButton('Добавить навык');
  expect(await screen.findByRole('checkbox', { name: 'Шахматы' })).toBeChecked();
});

test('previews values that are not saved', async () => {
  await renderEditor();
  await userEvent.paste(screen.getByLabelText('Опыт работы, лет'), '21');
  await pressButton('Просмотр');
  expect(await screen.findByText('21 год')).toBeOnTheScreen();
});

test('disables saving and publishing offline', async () => {
  await renderEditor({ isOnline: false });
  expect(screen.getByRole('button', { name: 'Сохранить' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Опубликовать' })).toBeDisabled();
});

test.each([
  ['Имя', 'Галина Петровна'],
  ['Год рождения', '1970'],
])('warns about the badge before saving a verified worker’s changed "%s"', async (label, text) => {
  await renderEditor({ profile: { verified: true, birthYear: 1964 } });
  await userEvent.paste(screen.getByLabelText(label), text);
  await pressButton('Сохранить');
  expect(await screen.findByText('Отметка о проверке пропадёт')).toBeOnTheScreen();
});

test('retries the upload of a pending camera result with the same uploadId', async () => {
  const uploadIds = [];
  await renderEditor({
    storedValues: { pendingImageRequest: { fieldId: 'profilePhoto' } },
    adapters: {
      imagePicker: {
        getPendingImage: async () => ({ uri: 'file:///photo.jpg', width: 600, height: 800 }),
      },
      system: { createUuid: () => `upload-${uploadIds.length}` },
    },
    callables: {
      uploadImage({ uploadId }) {
        uploadIds.push(uploadId);
        throw new DomainError(ERROR_CODE.NETWORK);
      },
    },
  });

  await pressButton('Загрузить ещё раз');

  await waitFor(() => expect(uploadIds).toEqual(['upload-0', 'upload-0']));
});

test('refuses a photo over the pixel limit on the device', async () => {
  await renderEditor({
    storedValues: { pendingImageRequest: { fieldId: 'profilePhoto' } },
    adapters: {
      imagePicker: {
        getPendingImage: async () => ({ uri: 'file:///photo.jpg', width: 16_000, height: 12_000 }),
      },
    },
  });
  expect(await screen.findByText(/до 10 МБ и 70 Мп/)).toBeOnTheScreen();
});
