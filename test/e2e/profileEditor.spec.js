import {
  createNewWorker,
  openProfileEditor,
  publishProfile,
  startInProfileEditor,
  takeProfilePhoto,
} from './steps/profile.js';
import { expect, runJob, test } from './support/index.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function readProfile(db, worker) {
  return (await db.doc(`workerProfiles/${worker.id}`).get()).data();
}

test('acceptance 2: publishing a profile without a photo is refused with a photo error', async ({
  db,
  factories,
  openApp,
}) => {
  const worker = await factories.createWorker({ profile: { photoUrl: null, published: false } });
  const page = await startInProfileEditor(openApp, { user: worker });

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
  const page = await startInProfileEditor(openApp, {
    user: worker,
    position: { lat: 55.79649, lng: 49.10851 },
  });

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
  const page = await startInProfileEditor(openApp, { user: worker });

  await publishProfile(page, { address: 'Садовая, 12' });

  const profile = await readProfile(db, worker);
  expect(profile).toMatchObject({ published: true, hasAddress: true, lat: null });
  expect(JSON.stringify(profile)).not.toContain('Садовая');
  await openProfileEditor(page);
  await expect(getTextbox(page, 'Адрес')).toHaveValue('Садовая, 12');
});

test('an unsaved draft returns after a restart', async ({ factories, openApp }) => {
  const page = await startInProfileEditor(openApp, { user: await createNewWorker(factories) });
  await getCheckbox(page, 'Сиделка').click();
  await getTextbox(page, 'О себе').fill('Двадцать лет работы медсестрой');

  await page.reload();
  await openProfileEditor(page);

  await expect(getTextbox(page, 'О себе')).toHaveValue('Двадцать лет работы медсестрой');
  await expect(getCheckbox(page, 'Сиделка')).toBeChecked();
});

test('a worker changes availability from My items', async ({ db, factories, openApp }) => {
  const worker = await factories.createWorker();
  const page = await openApp({ user: worker });
  await page.getByRole('tab', { name: 'Моё' }).click();

  await getButton(page, 'Поиск работы: Ищу работу').click();
  await page.getByRole('radio', { name: 'Не ищу работу' }).click();

  await expect.poll(async () => (await readProfile(db, worker)).availability).toBe('not_looking');
});

test('the editor shows the usual rate of ten published cooks', async ({ factories, openApp }) => {
  const rates = [300, 350, 400, 450, 500, 550, 600, 650, 700, 750];
  await Promise.all(
    rates.map((hourlyRate) =>
      factories.createWorker({ profile: { categories: ['cook'], hourlyRate } }),
    ),
  );
  await runJob('updatePayGuides');
  const page = await startInProfileEditor(openApp, { user: await createNewWorker(factories) });

  await getCheckbox(page, 'Повар').click();

  await expect(page.getByText('Повара в вашем городе обычно просят 400–650 ₽ в час')).toBeVisible();
});

test('the completeness meter advances and leads to the next step', async ({
  factories,
  openApp,
}) => {
  const page = await startInProfileEditor(openApp, { user: await createNewWorker(factories) });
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

test('the first publication starts the vacancy search in the only category', async ({
  factories,
  openApp,
}) => {
  const employer = await factories.createEmployer();
  await factories.createVacancy(employer, { title: 'Сиделка для мамы', category: 'carer' });
  await factories.createVacancy(employer, { title: 'Няня на вечер' });
  const page = await startInProfileEditor(openApp, { user: await createNewWorker(factories) });
  await publishProfile(page, { category: 'Сиделка' });

  await page.getByRole('tab', { name: 'Поиск' }).click();

  await expect(page.getByRole('button', { name: 'Сиделка для мамы' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Няня на вечер' })).toBeHidden();
});

test('a save that Firestore does not answer keeps the input, and a retry stores it', async ({
  consoleErrors,
  db,
  factories,
  openApp,
}) => {
  consoleErrors.allow(/net::ERR_FAILED|WebChannelConnection/);
  const about = 'Двадцать лет работы медсестрой';
  const worker = await factories.createWorker();
  const page = await startInProfileEditor(openApp, { user: worker });
  await getTextbox(page, 'О себе').fill(about);
  await page.clock.install();
  await page.route('**/google.firestore.v1.Firestore/Write/**', (route) => route.abort());
  const writeRequest = page.waitForRequest('**/google.firestore.v1.Firestore/Write/**');

  await getButton(page, 'Сохранить').click();
  await writeRequest;
  await page.clock.fastForward('00:16');

  await expect(page.getByText('Нет связи с сервером')).toBeVisible();
  await expect(getTextbox(page, 'О себе')).toHaveValue(about);
  expect((await readProfile(db, worker)).about).not.toBe(about);

  await page.unrouteAll();
  await getButton(page, 'Сохранить').click();

  await expect(page.getByText('Анкета сохранена')).toBeVisible();
  expect((await readProfile(db, worker)).about).toBe(about);
});
