import { reloadOffline } from './steps/search.js';
import { openMyItems } from './steps/vacancies.js';
import { expect, test } from './support/index.js';

const getAddButton = (page) => page.getByRole('button', { name: 'Добавить в избранное' });
const getRemoveButton = (page) => page.getByRole('button', { name: 'Убрать из избранного' });

async function openFavorites(page) {
  await openMyItems(page);
  await page.getByRole('button', { name: 'Избранное' }).click();
  await expect(page.getByRole('heading', { name: 'Избранное' })).toBeVisible();
}

test('an employer hearts a worker in the search and opens the profile from the favourites', async ({
  factories,
  openApp,
}) => {
  await factories.createWorker({ displayName: 'Марина' });
  const page = await openApp({ user: await factories.createEmployer() });
  await getAddButton(page).click();
  await expect(getRemoveButton(page)).toBeVisible();

  await openFavorites(page);
  await page.getByRole('button', { name: /Марина/ }).click();

  await expect(page.getByRole('heading', { name: /Марина/ })).toBeVisible();
  await expect(getRemoveButton(page)).toBeVisible();
});

test('a favourite removed by mistake stays listed, and a second tap restores it', async ({
  db,
  factories,
  openApp,
}) => {
  const [employer, worker] = await Promise.all([
    factories.createEmployer(),
    factories.createWorker(),
  ]);
  const list = db.doc(`users/${employer.uid}/lists/favorites`);
  const readWorkerIds = async () => (await list.get()).get('workerIds');
  await list.set({ workerIds: [worker.uid] });
  const page = await openApp({ user: employer });
  await openFavorites(page);

  await getRemoveButton(page).click();
  await expect.poll(readWorkerIds).toEqual([]);
  await getAddButton(page).click();

  await expect.poll(readWorkerIds).toEqual([worker.uid]);
});

test('a worker sees that a favourite vacancy has closed, and removes it', async ({
  db,
  factories,
  openApp,
}) => {
  const vacancy = await factories.createVacancy(await factories.createEmployer());
  const page = await openApp({ user: await factories.createWorker() });
  await getAddButton(page).click();
  await expect(getRemoveButton(page)).toBeVisible();
  await db.doc(`vacancies/${vacancy.id}`).update({ status: 'closed' });

  await openFavorites(page);
  await expect(page.getByText('Вакансия больше недоступна')).toBeVisible();
  await getRemoveButton(page).click();

  await expect(page.getByText('В избранном пока нет вакансий')).toBeVisible();
});

test('a worker hearted in the search opens from the favourites offline after a restart', async ({
  factories,
  openApp,
  setOffline,
}) => {
  const worker = await factories.createWorker({ displayName: 'Марина' });
  const page = await openApp({ user: await factories.createEmployer() });
  await getAddButton(page).click();
  await page.waitForFunction(
    (storedIds) => Object.values(localStorage).join().includes(storedIds),
    `"data":["${worker.id}"]`,
  );

  await reloadOffline(page, setOffline);
  await openFavorites(page);

  await expect(page.getByText('Это сохранённая копия')).toBeVisible();
  await page.getByRole('button', { name: /Марина/ }).click();
  await expect(page.getByText(worker.profile.about)).toBeVisible();
});
