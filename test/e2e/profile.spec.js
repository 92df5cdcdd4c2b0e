import { createJpeg } from '@podmoga/test/support/images.js';
import {
  choosePinAtDevice,
  createNewWorker,
  openProfileEditor,
  publishProfile,
  takeProfilePhoto,
} from './steps/profile.js';
import { expect, runJob, test } from './support/index.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function readProfile(db, worker) {
  return (await db.doc(`workerProfiles/${worker.id}`).get()).data();
}

async function openEditor(openApp, user, deviceState) {
  const page = await openApp({ user, ...deviceState });
  await openProfileEditor(page);
  return page;
}

async function chooseLibraryFile(page, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Выбрать из галереи').click();
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function openWorkerProfile(openApp, employer, worker) {
  const page = await openApp({ user: employer });
  await page.getByRole('button', { name: worker.displayName }).click();
  return page;
}

test('acceptance 2: publishing a profile without a photo is refused with a photo error', async ({
  db,
  factories,
  openApp,
}) => {
  const worker = await factories.createWorker({ profile: { photoUrl: null, published: false } });
  const page = await openEditor(openApp, worker);

  await getButton(page, 'Опубликовать').click();

  await expect(page.getByText('Добавьте фото, чтобы опубликовать анкету')).toBeInViewport();
  expect((await readProfile(db, worker)).published).toBe(false);
});

test('a worker publishes a profile with a photo and a rounded pin', async ({
  db,
  factories,
  openApp,
}) => {
  const worker = await createNewWorker(factories);
  const page = await openEditor(openApp, worker, { position: { lat: 55.79649, lng: 49.10851 } });

  await publishProfile(page, { category: 'Сиделка', hourlyRate: '1 500 ₽' });

  await expect(page.getByText('Видна в поиске')).toBeVisible();
  expect(await readProfile(db, worker)).toMatchObject({
    published: true,
    photoUrl: expect.any(String),
    categories: ['carer'],
    hourlyRate: 1500,
    lat: 55.796,
    lng: 49.109,
  });
});

test('a worker publishes with only an address, which stays private', async ({
  db,
  factories,
  openApp,
}) => {
  const worker = await createNewWorker(factories);
  const page = await openEditor(openApp, worker);

  await publishProfile(page, { address: 'Садовая, 12' });

  const profile = await readProfile(db, worker);
  expect(profile).toMatchObject({ published: true, hasAddress: true, lat: null });
  expect(JSON.stringify(profile)).not.toContain('Садовая');
  await openProfileEditor(page);
  await expect(getTextbox(page, 'Адрес')).toHaveValue('Садовая, 12');
});

test('a pin is placed by hand when location permission is denied', async ({
  factories,
  openApp,
}) => {
  const page = await openEditor(openApp, await createNewWorker(factories), {
    permissions: { location: 'blocked' },
  });
  await getButton(page, 'Отметить на карте').click();
  await getButton(page, 'Я сейчас здесь').click();
  await expect(page.getByText('Нет доступа к геолокации')).toBeVisible();
  await expect(getButton(page, 'Выбрать это место')).toBeDisabled();

  await page
    .getByRole('group', { name: 'Карта для выбора места' })
    .click({ position: { x: 80, y: 200 } });
  await getButton(page, 'Выбрать это место').click();

  await expect(getButton(page, 'Изменить место')).toBeVisible();
});

test('a pin is taken from the device when the map does not load', async ({
  factories,
  openApp,
}) => {
  const page = await openEditor(openApp, await createNewWorker(factories), { isMapBroken: true });

  await choosePinAtDevice(page);

  await expect(getButton(page, 'Изменить место')).toBeVisible();
});

test('a family opens a certificate that the worker added', async ({ factories, openApp }) => {
  const worker = await factories.createWorker();
  const workerPage = await openEditor(openApp, worker);
  await getButton(workerPage, 'Добавить сертификат').click();
  await chooseLibraryFile(workerPage, await createJpeg());
  await getTextbox(workerPage, 'Название').fill('Курс массажа');
  await getButton(workerPage.getByRole('dialog'), 'Сохранить').click();
  await expect(getButton(workerPage, 'Курс массажа')).toBeVisible();

  const page = await openWorkerProfile(openApp, await factories.createEmployer(), worker);
  await getButton(page, 'Курс массажа').click();

  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Курс массажа' }),
  ).toHaveJSProperty('naturalHeight', 800);
});

test('deleting a certificate deletes its image', async ({ db, factories, openApp }) => {
  const worker = await factories.createWorker();
  const page = await openEditor(openApp, worker);
  const images = db
    .collection('images')
    .where('ownerId', '==', worker.id)
    .where('kind', '==', 'certificate');
  await getButton(page, 'Добавить сертификат').click();
  await getButton(page, 'Сделать фото').click();
  await getTextbox(page, 'Название').fill('Диплом');
  await getButton(page.getByRole('dialog'), 'Сохранить').click();

  await getButton(page, 'Удалить: Диплом').click();
  await getButton(page, 'Удалить').click();

  await expect(getButton(page, 'Диплом')).toBeHidden();
  await expect.poll(async () => (await images.get()).size).toBe(0);
});

test('denied photo permission offers system settings', async ({ factories, openApp }) => {
  const page = await openEditor(openApp, await createNewWorker(factories), {
    permissions: { photos: 'blocked' },
  });
  await getButton(page, 'Добавить фото').click();
  await getButton(page, 'Выбрать из галереи').click();

  await getButton(page, 'Открыть настройки').click();

  await expect.poll(() => page.evaluate(() => globalThis.podmogaPreview.settingsOpenCount)).toBe(1);
});

test('a text file chosen as the photo is refused and the form keeps its values', async ({
  factories,
  openApp,
}) => {
  const page = await openEditor(openApp, await createNewWorker(factories));
  await getTextbox(page, 'Год рождения').fill('1964');
  await getButton(page, 'Добавить фото').click();

  await chooseLibraryFile(page, Buffer.from('Список покупок'));

  await expect(page.getByText('Этот файл не похож на изображение')).toBeVisible();
  await expect(getTextbox(page, 'Год рождения')).toHaveValue('1964');
});

test('an unsaved draft returns after a restart', async ({ factories, openApp }) => {
  const page = await openEditor(openApp, await createNewWorker(factories));
  await getCheckbox(page, 'Сиделка').click();
  await getTextbox(page, 'О себе').fill('Двадцать лет работы медсестрой');

  await page.reload();
  await openProfileEditor(page);

  await expect(getTextbox(page, 'О себе')).toHaveValue('Двадцать лет работы медсестрой');
  await expect(getCheckbox(page, 'Сиделка')).toBeChecked();
});

test('the form and the photo return after the app is killed with the picker open', async ({
  factories,
  openApp,
}) => {
  const page = await openEditor(openApp, await createNewWorker(factories));
  await getTextbox(page, 'Год рождения').fill('1964');
  await getButton(page, 'Добавить фото').click();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Выбрать из галереи').click();
  await chooserPromise;

  await page.addInitScript(() => Object.assign(globalThis.podmogaPreview, { pendingImage: true }));
  await page.reload();

  await expect(getButton(page, 'Заменить фото')).toBeEnabled();
  await expect(getTextbox(page, 'Год рождения')).toHaveValue('1964');
});

test('a family sees the availability and the start date that the worker saved', async ({
  factories,
  openApp,
}) => {
  const worker = await factories.createWorker();
  const workerPage = await openEditor(openApp, worker);
  const nextYear = new Date().getFullYear() + 1;
  await workerPage.getByRole('radio', { name: 'Только подработка' }).click();
  await workerPage.getByRole('button', { name: /^Могу начать/ }).click();
  await workerPage.getByRole('dialog').locator('input').fill(`${nextYear}-02-01`);
  await getButton(workerPage, 'Готово').click();
  await getButton(workerPage, 'Сохранить').click();
  await expect(workerPage.getByText('Анкета сохранена')).toBeVisible();

  const page = await openWorkerProfile(openApp, await factories.createEmployer(), worker);

  await expect(page.getByText(`Выход с 1 февраля ${nextYear}`)).toBeVisible();
  await expect(page.getByText('Только подработка').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('в сети сегодня')).toBeVisible();
});

test('a worker changes availability from My items', async ({ db, factories, openApp }) => {
  const worker = await factories.createWorker();
  const page = await openApp({ user: worker });
  await page.getByRole('tab', { name: 'Моё' }).click();

  await getButton(page, 'Поиск работы: Ищу работу').click();
  await page.getByRole('radio', { name: 'Не ищу работу' }).click();

  await expect.poll(async () => (await readProfile(db, worker)).availability).toBe('not_looking');
});

test('a profile unpublished after a search shows as no longer available', async ({
  factories,
  openApp,
}) => {
  const worker = await factories.createWorker();
  const page = await openApp({ user: await factories.createEmployer() });
  const card = page.getByRole('button', { name: worker.displayName });
  await expect(card).toBeVisible();
  const workerPage = await openEditor(openApp, worker);
  await getButton(workerPage, 'Убрать из поиска').click();
  await getButton(workerPage.getByRole('dialog'), 'Убрать из поиска').click();
  await expect(workerPage.getByText('Анкета убрана из поиска')).toBeVisible();

  await card.click();

  await expect(page.getByText('Анкета больше недоступна')).toBeVisible();
});

test('the editor shows the usual rate of ten published cooks', async ({ factories, openApp }) => {
  const rates = [300, 350, 400, 450, 500, 550, 600, 650, 700, 750];
  await Promise.all(
    rates.map((hourlyRate) =>
      factories.createWorker({ profile: { categories: ['cook'], hourlyRate } }),
    ),
  );
  await runJob('updatePayGuides');
  const page = await openEditor(openApp, await createNewWorker(factories));

  await getCheckbox(page, 'Повар').click();

  await expect(page.getByText('Повара в вашем городе обычно просят 400–650 ₽ в час')).toBeVisible();
});

test('the completeness meter advances and leads to the next step', async ({
  factories,
  openApp,
}) => {
  const page = await openEditor(openApp, await createNewWorker(factories));
  await expect(page.getByText('Анкета заполнена на 0%')).toBeVisible();

  await takeProfilePhoto(page);
  await page.getByRole('button', { name: 'Дальше: укажите год рождения' }).click();

  await expect(page.getByText('Анкета заполнена на 20%').filter({ visible: true })).toBeVisible();
  await expect(getTextbox(page, 'Год рождения')).toBeFocused();
});

test('the next step on My items opens the editor at its field', async ({ factories, openApp }) => {
  const worker = await factories.createWorker({ profile: { categories: ['cook'], about: '' } });
  const page = await openApp({ user: worker });
  await page.getByRole('tab', { name: 'Моё' }).click();

  await page.getByRole('button', { name: 'Дальше: расскажите о себе' }).click();

  await expect(getTextbox(page, 'О себе')).toBeInViewport();
});

test('a family calls a worker who allows calls', async ({ factories, openApp }) => {
  const phone = `+7916${String(Date.now()).slice(-7)}`;
  const worker = await factories.createWorker({ phone, showPhone: true });
  const page = await openWorkerProfile(openApp, await factories.createEmployer(), worker);

  await getButton(page, 'Позвонить').click();

  await expect
    .poll(() => page.evaluate(() => globalThis.podmogaPreview.dialedNumbers))
    .toEqual([phone]);
});

test('blocking a worker replaces the contact actions with Unblock', async ({
  factories,
  openApp,
}) => {
  const page = await openWorkerProfile(
    openApp,
    await factories.createEmployer(),
    await factories.createWorker(),
  );
  await getButton(page, 'Ещё').click();
  await getButton(page, 'Заблокировать').click();
  await expect(getButton(page, 'Пожаловаться')).toBeHidden();

  await getButton(page, 'Заблокировать').click();

  await expect(page.getByRole('button', { name: /Разблокировать/ })).toBeVisible();
  await expect(getButton(page, 'Написать')).toBeHidden();
});
