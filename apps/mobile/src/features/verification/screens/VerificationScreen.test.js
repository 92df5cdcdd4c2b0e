import { DomainError, ERROR_CODE, HOUR_MS } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { Button } from 'react-native';

import { useResumeVerification } from '../hooks/useVerificationDraft.js';
import { VerificationScreen } from './VerificationScreen.js';

const PASSPORT = {
  kind: 'worker_passport',
  status: 'verified',
  displayName: 'Елена',
  birthYear: 1980,
  passportMasked: '5678',
  docImageUrls: [],
  reason: null,
  submittedAt: 1000,
};

function renderVerification({ verifications = [], birthYear = 1980, ...options } = {}) {
  return renderScreen(VerificationScreen, {
    user: { roles: ['worker'] },
    queryData: [
      [['verifications', 'user1'], verifications],
      [['workerProfile', 'user1'], { birthYear }],
    ],
    ...options,
  });
}

/** A camera whose every picture is another file. */
function createCamera() {
  let pictureCount = 0;
  const takePicture = async () => {
    pictureCount += 1;
    return { uri: `file:///picture${pictureCount}.jpg`, width: 600, height: 800 };
  };
  function CameraView({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return null;
  }
  return { CameraView };
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

async function takePhoto(title) {
  await pressButton(new RegExp(`^${title}:`));
  await pressButton('Сделать снимок');
  await pressButton('Готово');
  await waitFor(() => expect(screen.queryByText('Готово')).not.toBeOnTheScreen());
}

async function fillPassportForm() {
  await takePhoto('Фото документа');
  await takePhoto('Селфи');
  await fireEventAsync.changeText(screen.getByLabelText('Серия и номер'), '45 12 345678');
}

it('names each missing part of the form', async () => {
  await renderVerification();

  await pressButton('Отправить на проверку');

  expect(await screen.findByText('Сфотографируйте документ')).toBeOnTheScreen();
  expect(screen.getByText('Сделайте селфи')).toBeOnTheScreen();
  expect(screen.getByText(/от 7 до 12 букв и цифр/)).toBeOnTheScreen();
});

it('retries only the upload that failed, and sends only the last 4 digits', async () => {
  const uploadImage = jest
    .fn()
    .mockResolvedValueOnce({ imageId: 'passport' })
    .mockRejectedValueOnce(new DomainError(ERROR_CODE.NETWORK))
    .mockResolvedValueOnce({ imageId: 'selfie' });
  const submitVerification = jest.fn();
  await renderVerification({
    adapters: { camera: createCamera() },
    callables: { uploadImage, submitVerification },
  });
  await fillPassportForm();

  await pressButton('Отправить на проверку');
  await pressButton('Отправить ещё раз');

  await waitFor(() =>
    expect(submitVerification).toHaveBeenCalledWith({
      kind: 'worker_passport',
      imageIds: ['passport', 'selfie'],
      passportMasked: '5678',
      displayName: null,
    }),
  );
});

it('deletes a retaken picture at once, and the kept one when the form closes', async () => {
  const { adapters } = await renderVerification({ adapters: { camera: createCamera() } });
  const { deleteImage } = adapters.imagePicker;
  await pressButton(/^Селфи:/);
  await pressButton('Сделать снимок');
  await pressButton('Переснять');
  await pressButton('Сделать снимок');
  await pressButton('Готово');
  expect(deleteImage.mock.calls).toEqual([['file:///picture1.jpg']]);

  await screen.unmountAsync();

  expect(deleteImage).toHaveBeenCalledWith('file:///picture2.jpg');
});

it('offers the system settings when the camera is denied', async () => {
  const requestPermission = async () => ({ granted: false, canAskAgain: false });
  const { adapters } = await renderVerification({ adapters: { camera: { requestPermission } } });

  await pressButton(/^Селфи:/);
  await pressButton(/настройки/);

  expect(adapters.system.openSettings).toHaveBeenCalled();
});

it('sends a worker without a birth year to the profile editor', async () => {
  const { onNavigate } = await renderVerification({ birthYear: null });

  await pressButton('Открыть анкету');

  expect(onNavigate).toHaveBeenCalledWith('ProfileEditor', undefined);
});

it('offers a new check after the birth year has changed', async () => {
  await renderVerification({ verifications: [PASSPORT], birthYear: 1981 });
  expect(screen.getByText('Нужна новая проверка')).toBeOnTheScreen();

  await pressButton('Отправить заново');

  expect(screen.getByText('Елена, 1981 г. р.')).toBeOnTheScreen();
});

it("counts an approved passport as the employer's check", async () => {
  await renderVerification({ user: { roles: ['employer', 'worker'] }, verifications: [PASSPORT] });

  expect(screen.getByText('Документы проверены')).toBeOnTheScreen();
});

it('asks a worker in Kazakhstan for the number of an identity card', async () => {
  await renderVerification({ user: { roles: ['worker'], cityId: 'almaty' } });

  expect(screen.getByLabelText('Номер документа')).toBeOnTheScreen();
});

describe('the draft', () => {
  const PICTURE = { uri: 'file:///passport.jpg', width: 600, height: 800 };

  function buildStoredDraft(fields) {
    const verificationDraft = {
      values: { passport: PICTURE },
      pictureUris: [PICTURE.uri],
      replacedSubmittedAt: null,
      updatedAt: Date.now(),
      ...fields,
    };
    return { storedValues: { verificationDraft } };
  }

  function Launch() {
    useResumeVerification();
    return null;
  }

  function ScreenWithExit({ navigation }) {
    return (
      <>
        <VerificationScreen navigation={navigation} />
        <Button title="Exit" onPress={() => navigation.replace('Test')} />
      </>
    );
  }

  it('holds the photos and no part of the document number', async () => {
    const { storage } = await renderVerification({ adapters: { camera: createCamera() } });

    await fillPassportForm();

    expect((await storage.getItem('verificationDraft')).values).toEqual({
      passport: expect.objectContaining({ uri: 'file:///picture1.jpg' }),
      selfie: expect.objectContaining({ uri: 'file:///picture2.jpg' }),
    });
  });

  it('restores the form that replaces a rejected submission', async () => {
    await renderVerification({
      verifications: [{ ...PASSPORT, status: 'rejected', reason: 'unreadable' }],
      ...buildStoredDraft({ replacedSubmittedAt: PASSPORT.submittedAt }),
    });

    expect(screen.getByRole('button', { name: 'Фото документа: Переснять' })).toBeOnTheScreen();
  });

  it('is erased with its files when the submission arrived before the app was killed', async () => {
    const { adapters, storage } = await renderVerification({
      verifications: [{ ...PASSPORT, status: 'pending' }],
      ...buildStoredDraft(),
    });

    expect(adapters.imagePicker.deleteImage).toHaveBeenCalledWith(PICTURE.uri);
    expect(await storage.getItem('verificationDraft')).toBeNull();
  });

  it('asks before leaving while the submission status cannot be read', async () => {
    await renderScreen(ScreenWithExit, buildStoredDraft());

    await fireEventAsync.press(screen.getByRole('button', { name: /exit/i }));

    expect(await screen.findByText('Выйти без отправки?')).toBeOnTheScreen();
  });

  it('reopens the form at launch', async () => {
    const { onNavigate } = await renderScreen(Launch, buildStoredDraft());

    expect(onNavigate).toHaveBeenCalledWith('Verification', undefined);
  });

  it('is erased with its files at a launch an hour later', async () => {
    const storedDraft = buildStoredDraft({ updatedAt: Date.now() - HOUR_MS });

    const { adapters, onNavigate } = await renderScreen(Launch, storedDraft);

    expect(adapters.imagePicker.deleteImage).toHaveBeenCalledWith(PICTURE.uri);
    expect(onNavigate).not.toHaveBeenCalled();
  });
});
