import { createPendingVerification } from '@podmoga/dev-seed/moderationData.js';
import {
  fillPassportForm,
  getButton,
  openCamera,
  openVerification,
  takeDocumentPhoto,
  waitForModalFade,
} from '@podmoga/test/e2e/steps/moderation.js';
import { LONG_NAME } from './longName.js';
import { captureScreen, expect, test } from './support/index.js';

async function expectHeading(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test('worker form', async ({ factories, openApp, setOffline, t }) => {
  const page = await openApp({ user: await factories.createWorker({ displayName: 'Марина' }) });
  await openVerification(page, t);
  const submitButton = getButton(page, t('verification:form.submit'));
  await submitButton.waitFor();
  await captureScreen(page, 'verification-form');

  await submitButton.click();
  await expect(page.getByText(t('verification:photo.selfie.required'))).toBeVisible();
  await captureScreen(page, 'verification-form-errors');

  await openCamera(page, t, 'passport');
  await expect(getButton(page, t('verification:camera.takePicture'))).toBeEnabled();
  await waitForModalFade(page);
  await captureScreen(page, 'verification-camera-passport');
  await getButton(page, t('verification:camera.takePicture')).click();
  await getButton(page, t('verification:camera.accept')).waitFor();
  await captureScreen(page, 'verification-camera-picture');
  await getButton(page, t('verification:camera.accept')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await fillPassportForm(page, t);
  const uploadRoute = new Promise((resolve) => page.route('**/uploadImage', resolve));
  await submitButton.click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'verification-uploading');

  await setOffline(page, true);
  await (await uploadRoute).abort('internetdisconnected');
  await getButton(page, t('verification:form.retry')).waitFor();
  await captureScreen(page, 'verification-upload-failed');
});

test('form in Kazakhstan with a long name', async ({ factories, openApp, t }) => {
  const profile = { published: false, birthYear: 1964 };
  const user = await factories.createWorker({ cityId: 'almaty', displayName: LONG_NAME, profile });
  const page = await openApp({ user });
  await openVerification(page, t);
  await takeDocumentPhoto(page, t, 'passport');
  await page.getByText(t('verification:form.factsHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'verification-form-kazakhstan');

  await getButton(page, t('ui:back')).click();
  await expectHeading(page, t('verification:leave.title'));
  await captureScreen(page, 'verification-leave');
});

test('employer form and camera states', async ({ factories, openApp, t }) => {
  const page = await openApp({ user: await factories.createEmployer() });
  await openVerification(page, t);
  await getButton(page, t('verification:form.submit')).waitFor();
  await captureScreen(page, 'verification-form-employer');

  async function captureCamera(name, deviceState, locator) {
    await page.evaluate(
      (state) => void Object.assign(globalThis.podmogaPreview, state),
      deviceState,
    );
    await openCamera(page, t, 'selfieWithId');
    await expect(locator).toBeVisible();
    await waitForModalFade(page);
    await captureScreen(page, name);
    await getButton(page.getByRole('dialog'), t('ui:back')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  const getText = (key) => page.getByText(t(`verification:${key}`));
  await captureCamera('verification-camera-selfie', {}, getText('photo.selfieWithId.guide'));
  await captureCamera(
    'verification-camera-failed',
    { isCameraBroken: true },
    getText('camera.failedTitle'),
  );
  await captureCamera(
    'verification-camera-denied',
    { permissions: { camera: 'blocked' } },
    getText('camera.deniedTitle'),
  );
});

test('statuses', async ({ db, factories, openApp, t }) => {
  const worker = await factories.createWorker({ displayName: LONG_NAME });
  const { id } = await createPendingVerification(db, worker);
  const page = await openApp({ user: worker });
  await openVerification(page, t);

  const changesByState = {
    pending: { status: 'pending' },
    rejected: { status: 'rejected', reason: 'unreadable' },
    verified: { status: 'verified', reason: null },
    outdated: { displayName: 'Мария' },
  };
  for (const [state, changes] of Object.entries(changesByState)) {
    await db.doc(`verifications/${id}`).update(changes);
    await expectHeading(page, t(`verification:status.${state}.title`));
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, `verification-${state}`);
  }
});
