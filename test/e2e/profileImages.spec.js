import { createJpeg } from '@podmoga/test/support/images.js';
import { createNewWorker, startInProfileEditor, viewProfileAsEmployer } from './steps/profile.js';
import { expect, test } from './support/index.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

async function chooseLibraryFile(page, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Выбрать из галереи').click();
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('a family opens a certificate that the worker added', async ({ factories, openApp }) => {
  const worker = await factories.createWorker();
  const workerPage = await startInProfileEditor(openApp, { user: worker });
  await getButton(workerPage, 'Добавить сертификат').click();
  await chooseLibraryFile(workerPage, await createJpeg());
  await getTextbox(workerPage, 'Название').fill('Курс массажа');
  await getButton(workerPage.getByRole('dialog'), 'Сохранить').click();
  await expect(getButton(workerPage, 'Курс массажа')).toBeVisible();

  const page = await viewProfileAsEmployer({ factories, openApp }, worker);
  await getButton(page, 'Курс массажа').click();

  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Курс массажа' }),
  ).toHaveJSProperty('naturalHeight', 800);
});

test('deleting a certificate deletes its image', async ({ db, factories, openApp }) => {
  const worker = await factories.createWorker();
  const page = await startInProfileEditor(openApp, { user: worker });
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
  const page = await startInProfileEditor(openApp, {
    user: await createNewWorker(factories),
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
  const page = await startInProfileEditor(openApp, { user: await createNewWorker(factories) });
  await getTextbox(page, 'Год рождения').fill('1964');
  await getButton(page, 'Добавить фото').click();

  await chooseLibraryFile(page, Buffer.from('Список покупок'));

  await expect(page.getByText('Этот файл не похож на изображение')).toBeVisible();
  await expect(getTextbox(page, 'Год рождения')).toHaveValue('1964');
});

test('the form and the photo return after the app is killed with the picker open', async ({
  factories,
  openApp,
}) => {
  const page = await startInProfileEditor(openApp, { user: await createNewWorker(factories) });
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
