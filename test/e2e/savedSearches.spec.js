import { openMyItems } from './steps/vacancies.js';
import { expect, test } from './support/index.js';

async function openSavedSearches(page) {
  await openMyItems(page);
  await page.getByRole('button', { name: 'Сохранённые поиски' }).click();
  await expect(page.getByRole('heading', { name: 'Сохранённые поиски' })).toBeVisible();
}

test('an employer saves an empty search, is alerted of a new nanny and runs the search again', async ({
  db,
  factories,
  openApp,
}) => {
  const employer = await factories.createEmployer();
  const page = await openApp({ user: employer });
  await page.getByRole('button', { name: 'Няни' }).click();
  await page.getByRole('button', { name: 'Сообщить, когда появятся' }).click();
  await expect(page.getByText('Сообщим о новых подходящих анкетах')).toBeVisible();

  const nanny = await factories.createWorker({
    displayName: 'Марина',
    profile: { firstPublishedAt: null },
  });

  const readAlertedWorkerIds = async () => {
    const { docs } = await db.collection(`users/${employer.uid}/notifications`).get();
    return docs.map((snapshot) => snapshot.get('target.params.workerId'));
  };
  await expect.poll(readAlertedWorkerIds).toEqual([nanny.uid]);

  await page.reload();
  await page.getByRole('button', { name: 'Уборка' }).click();
  await openSavedSearches(page);
  await page.getByRole('button', { name: /^Няни/ }).click();

  await expect(page.getByRole('button', { name: 'Убрать: Няни' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Марина/ })).toBeVisible();
});

test('a worker saves a vacancy search and deletes it', async ({ factories, openApp }) => {
  await factories.createVacancy(await factories.createEmployer());
  const page = await openApp({ user: await factories.createWorker() });
  await page.getByRole('button', { name: 'Сохранить поиск' }).click();
  await page.getByRole('button', { name: 'Поиск сохранён' }).click();

  await page.getByRole('button', { name: 'Удалить поиск «Все вакансии»' }).click();
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();

  await expect(page.getByText('Сохранённых поисков пока нет')).toBeVisible();
});
