import { DAY_MS } from '@podmoga/domain';
import { getMessage, sendMessage } from './steps/chat.js';
import { choosePinAtDevice } from './steps/profile.js';
import {
  chooseVacancyAction,
  openMyItems,
  openVacancy,
  openVacancyEditor,
  publishVacancy,
} from './steps/vacancies.js';
import { expect, runJob, test } from './support/index.js';

function getTag(page, label) {
  return page.getByText(label, { exact: true }).filter({ visible: true });
}

test('publishes from a template and shows matching workers at once', async ({
  factories,
  openApp,
}) => {
  await factories.createWorker({ displayName: 'Марина' });
  await factories.createWorker({ displayName: 'Тимур', profile: { categories: ['driver'] } });
  const page = await openApp({ user: await factories.createEmployer() });

  await publishVacancy(page, { budget: '1 500 руб.' });

  await expect(page.getByRole('button', { name: /Марина.*По соседству/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Тимур' })).toBeHidden();
  await page.getByRole('button', { name: 'Готово' }).click();
  await expect(
    page.getByRole('button', { name: /Няня на вечер.*1\s500\s₽.*Опубликована.*30 дней/ }),
  ).toBeVisible();
});

test('goes from the search to a message to a worker who is free by the start date', async ({
  db,
  factories,
  openApp,
}) => {
  const nextYear = new Date().getFullYear() + 1;
  await factories.createWorker({ displayName: 'Марина' });
  await factories.createWorker({
    displayName: 'Нина',
    profile: { availableFrom: `${nextYear}-03-01` },
  });
  const employer = await factories.createEmployer();
  const page = await openApp({ user: employer });
  await page.getByRole('button', { name: 'Няни' }).click();

  await page.getByRole('button', { name: 'Разместить вакансию' }).click();
  await page.getByRole('button', { name: 'Шаблон: Няня на вечер' }).click();
  await page.getByRole('textbox', { name: 'Оплата' }).fill('600');
  await page.getByRole('button', { name: /^Дата начала/ }).click();
  await page.getByRole('dialog').locator('input').fill(`${nextYear}-02-01`);
  await page.getByRole('button', { name: 'Готово' }).click();
  await choosePinAtDevice(page);
  await page.getByRole('button', { name: 'Просмотр' }).click();
  await page.getByRole('button', { name: 'Опубликовать' }).click();
  await expect(page.getByRole('button', { name: 'Написать' })).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Марина' })).toBeVisible();
  await page.getByRole('button', { name: 'Написать' }).click();
  await sendMessage(page, 'Сможете выйти в понедельник?');

  await expect(getMessage(page, 'Сможете выйти в понедельник?')).toBeVisible();
  const { docs } = await db.collection('vacancies').where('employerId', '==', employer.id).get();
  expect(docs.map((snapshot) => snapshot.get('startDate'))).toEqual([`${nextYear}-02-01`]);
});

test("a retry after the function's answer was lost saves one draft", async ({
  consoleErrors,
  db,
  factories,
  openApp,
}) => {
  consoleErrors.allow(/net::ERR_FAILED/);
  const employer = await factories.createEmployer();
  const page = await openApp({ user: employer });
  await openVacancyEditor(page);
  await page.getByRole('textbox', { name: 'Название' }).fill('Няня на лето');
  await page.route('**/createVacancyDraft', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'В черновики' }).click();
  await expect(page.getByText('Нет связи с сервером')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'В черновики' }).click();

  await expect(page.getByRole('button', { name: /Няня на лето.*Черновик/ })).toBeVisible();
  const { size } = await db.collection('vacancies').where('employerId', '==', employer.id).get();
  expect(size).toBe(1);
});

test('blocking an employer from a vacancy removes it from the search', async ({
  factories,
  openApp,
}) => {
  const vacancy = await factories.createVacancy(await factories.createEmployer());
  const page = await openApp({ user: await factories.createWorker() });
  await openVacancy(page, vacancy.title);

  await chooseVacancyAction(page, 'Заблокировать');
  await page.getByRole('button', { name: 'Заблокировать' }).click();

  await expect(page.getByText('Вы заблокировали этого работодателя')).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(page.getByText('В радиусе 5 км пока нет вакансий')).toBeVisible();
});

test('keeps unsaved text after a restart, then saves it as a draft', async ({
  factories,
  openApp,
}) => {
  const page = await openApp({ user: await factories.createEmployer() });
  await openVacancyEditor(page);
  await page.getByRole('textbox', { name: 'Название' }).fill('Няня на лето');

  await page.reload();
  await openVacancyEditor(page);
  await expect(page.getByRole('textbox', { name: 'Название' })).toHaveValue('Няня на лето');
  await page.getByRole('button', { name: 'В черновики' }).click();

  await expect(page.getByRole('button', { name: /Няня на лето.*Черновик/ })).toBeVisible();
  await openVacancyEditor(page);
  await expect(page.getByRole('textbox', { name: 'Название' })).toHaveValue('');
});

test('hints at a requirement on the worker, and not at the age of a child', async ({
  factories,
  openApp,
}) => {
  const page = await openApp({ user: await factories.createEmployer() });
  await openVacancyEditor(page);
  const title = page.getByRole('textbox', { name: 'Название' });

  await title.fill('Нужна женщина до 45 лет');
  await expect(page.getByText('требования к полу и к возрасту')).toBeVisible();

  await title.fill('Няня для девочки 3 лет');
  await expect(page.getByText('Закон запрещает')).toBeHidden();
});

test('edits a published vacancy', async ({ factories, openApp }) => {
  const employer = await factories.createEmployer();
  await factories.createVacancy(employer);
  const page = await openApp({ user: employer });
  await openMyItems(page);

  await chooseVacancyAction(page, 'Изменить');
  await page.getByRole('textbox', { name: 'Название' }).fill('Няня по выходным');
  await page.getByRole('button', { name: 'Сохранить', exact: true }).click();

  await expect(page.getByRole('button', { name: /Няня по выходным.*Опубликована/ })).toBeVisible();
});

test('pauses, resumes, closes, republishes and deletes a vacancy', async ({
  factories,
  openApp,
}) => {
  const employer = await factories.createEmployer();
  await factories.createVacancy(employer, { now: new Date(Date.now() - 10 * DAY_MS) });
  const page = await openApp({ user: employer });
  await openMyItems(page);

  await chooseVacancyAction(page, 'Поставить на паузу');
  await expect(getTag(page, 'На паузе')).toBeVisible();

  await page.getByRole('button', { name: 'Возобновить' }).click();
  await expect(getTag(page, 'Опубликована')).toBeVisible();
  await expect(getTag(page, 'Осталось 20 дней')).toBeVisible();

  await chooseVacancyAction(page, 'Закрыть вакансию');
  await page.getByRole('button', { name: 'Закрыть вакансию' }).click();
  await expect(getTag(page, 'Закрыта')).toBeVisible();

  await page.getByRole('button', { name: 'Опубликовать снова' }).click();
  await expect(getTag(page, 'Осталось 30 дней')).toBeVisible();

  await chooseVacancyAction(page, 'Удалить');
  await page.getByRole('button', { name: 'Удалить' }).click();
  await expect(page.getByRole('heading', { name: 'Расскажите, какая нужна помощь' })).toBeVisible();
});

test('acceptance 12: a vacancy is closed at 30 days and disappears from search', async ({
  db,
  factories,
  openApp,
}) => {
  const employer = await factories.createEmployer();
  const vacancy = await factories.createVacancy(employer, { title: 'Няня на январь' });
  await factories.createVacancy(await factories.createEmployer(), { title: 'Няня на февраль' });
  const workerPage = await openApp({ user: await factories.createWorker() });
  await expect(workerPage.getByRole('button', { name: 'Няня на январь' })).toBeVisible();

  const reference = db.doc(`vacancies/${vacancy.id}`);
  await reference.update({
    publishedAt: new Date(Date.now() - 30 * DAY_MS),
    expiresAt: new Date(),
  });
  await runJob('expireVacancies');

  expect((await reference.get()).get('status')).toBe('closed');
  const laterPage = await openApp({ user: await factories.createWorker() });
  await expect(laterPage.getByRole('button', { name: 'Няня на февраль' })).toBeVisible();
  await expect(laterPage.getByRole('button', { name: 'Няня на январь' })).toBeHidden();
  const employerPage = await openApp({ user: employer });
  await openMyItems(employerPage);
  await expect(getTag(employerPage, 'Срок истёк')).toBeVisible();
});
