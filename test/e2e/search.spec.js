import {
  applyFilters,
  chooseRadius,
  createNamedWorker,
  getResult,
  offsetPoint,
  reloadOffline,
} from './steps/search.js';
import { publishVacancy } from './steps/vacancies.js';
import { expect, expectAccessible, test } from './support/index.js';

const getNannyNames = async (page) =>
  (await page.getByText(/^Няня №\d+,/).allTextContents()).map((text) => text.split(',')[0]);

test('acceptance 3: a worker finds a published vacancy within 5 km, with its distance', async ({
  city,
  factories,
  openApp,
}) => {
  const employer = await factories.createEmployer();
  const point = offsetPoint(city.center, 6);
  await factories.createVacancy(employer, { title: 'Няня за городом', point });
  const employerPage = await openApp({ user: employer, position: offsetPoint(city.center, 2) });
  await publishVacancy(employerPage, { title: 'Няня для Миши' });

  const page = await openApp({ user: await factories.createWorker() });

  await expect(page.getByText(`${city.name} · до 5 км`)).toBeVisible();
  await expect(getResult(page, 'Няня для Миши')).toContainText('2 км');
  await expect(page.getByText('Найдено 1')).toBeVisible();
  await expectAccessible(page);
});

test('filters survive a restart and reset in one tap', async ({ factories, openApp }) => {
  await createNamedWorker(factories, 'Марина', { hourlyRate: 1200, skills: ['Первая помощь'] });
  await createNamedWorker(factories, 'Галина', { hourlyRate: 1200 });
  await createNamedWorker(factories, 'Ирина', { hourlyRate: 2000, skills: ['Первая помощь'] });
  const page = await openApp({ user: await factories.createEmployer() });
  await applyFilters(page, async (sheet) => {
    await sheet.getByRole('textbox', { name: 'Навыки' }).fill(' первая  ПОМОЩЬ');
    await sheet.getByRole('textbox', { name: 'Оплата до' }).fill('1 500 ₽');
  });

  await page.reload();

  await expect(page.getByRole('button', { name: 'Убрать: Первая помощь' })).toBeVisible();
  await expect(page.getByText('Найдено 1')).toBeVisible();
  await expect(getResult(page, 'Марина')).toBeVisible();
  await page.getByRole('button', { name: 'Сбросить' }).click();
  await expect(page.getByText('Найдено 3')).toBeVisible();
});

test('an empty result offers the smallest radius with matches', async ({
  city,
  factories,
  openApp,
}) => {
  await createNamedWorker(factories, 'Марина', { point: offsetPoint(city.center, 4) });
  await createNamedWorker(factories, 'Галина', { point: offsetPoint(city.center, 8) });
  const page = await openApp({ user: await factories.createEmployer() });

  await chooseRadius(page, '1 км');

  await expect(page.getByRole('heading', { name: 'В радиусе 1 км пока никого' })).toBeVisible();
  await expect(page.getByText('В пределах 5 км есть 1 подходящая анкета.')).toBeVisible();
  await page.getByRole('button', { name: 'Искать в радиусе 5 км' }).click();
  await expect(getResult(page, 'Марина')).toBeVisible();
});

test('an empty result offers the filter to drop', async ({ factories, openApp }) => {
  await createNamedWorker(factories, 'Марина');
  const page = await openApp({ user: await factories.createEmployer() });

  await applyFilters(page, (sheet) =>
    sheet.getByRole('switch', { name: 'Есть водительские права' }).click(),
  );

  await expect(page.getByText('Без фильтра «С правами» есть 1 подходящая анкета.')).toBeVisible();
  await page.getByRole('button', { name: 'Убрать этот фильтр' }).click();
  await expect(getResult(page, 'Марина')).toBeVisible();
});

test('an empty city invites an employer to post a vacancy', async ({ factories, openApp }) => {
  const page = await openApp({ user: await factories.createEmployer() });

  await page.getByRole('button', { name: 'Разместить вакансию' }).click();

  await expect(page.getByRole('heading', { name: 'Новая вакансия' })).toBeVisible();
});

test('the last results open offline after a restart, with their age', async ({
  factories,
  openApp,
  setOffline,
}) => {
  await createNamedWorker(factories, 'Марина');
  const page = await openApp({ user: await factories.createEmployer() });
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Марина'));

  await reloadOffline(page, setOffline);

  await expect(getResult(page, 'Марина')).toBeVisible();
  await expect(page.getByText(/^Это сохранённые результаты, обновлены/)).toBeVisible();
});

test('the list continues in order and keeps its position after a profile is opened', async ({
  city,
  factories,
  openApp,
}) => {
  const names = Array.from({ length: 25 }, (_, index) => `Няня №${index + 1}`);
  await Promise.all(
    names.map((name, index) =>
      createNamedWorker(factories, name, { point: offsetPoint(city.center, index * 0.15) }),
    ),
  );
  const page = await openApp({ user: await factories.createEmployer() });
  const lastCard = getResult(page, 'Няня №25,');
  await getResult(page, 'Няня №1,').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(lastCard).toBeInViewport({ timeout: 300 });
  }).toPass();

  expect(await getNannyNames(page)).toEqual(names);
  await lastCard.click();
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(lastCard).toBeInViewport();
});

test('a listing with only an address is last in the whole city, with no distance', async ({
  city,
  factories,
  openApp,
}) => {
  await createNamedWorker(factories, 'Няня №1', { point: offsetPoint(city.center, 3) });
  await createNamedWorker(factories, 'Няня №2', { point: null });
  const page = await openApp({ user: await factories.createEmployer() });
  await expect(page.getByText('Найдено 1')).toBeVisible();

  await chooseRadius(page, 'Весь город');

  await expect.poll(() => getNannyNames(page)).toEqual(['Няня №1', 'Няня №2']);
  await expect(getResult(page, 'Няня №2')).not.toContainText(/\d\sк?м|По соседству/);
});

test('sorting by rating puts the best rated first', async ({ city, factories, openApp }) => {
  await createNamedWorker(factories, 'Няня №1', { ratingAvg: 4, ratingCount: 2 });
  const point = offsetPoint(city.center, 3);
  await createNamedWorker(factories, 'Няня №2', { ratingAvg: 5, ratingCount: 1, point });
  const page = await openApp({ user: await factories.createEmployer() });
  await expect.poll(() => getNannyNames(page)).toEqual(['Няня №1', 'Няня №2']);

  await page.getByRole('button', { name: /^Сортировка/ }).click();
  await page.getByRole('radio', { name: 'По рейтингу' }).click();

  await expect.poll(() => getNannyNames(page)).toEqual(['Няня №2', 'Няня №1']);
});

test('an employer marks home once, and distances stay measured from it', async ({
  city,
  factories,
  openApp,
}) => {
  const home = offsetPoint(city.center, 3);
  await createNamedWorker(factories, 'Марина', { point: home });
  const page = await openApp({ user: await factories.createEmployer() });
  await expect(getResult(page, 'Марина')).toContainText('3 км');
  await page.evaluate((position) => (globalThis.podmogaPreview.position = position), home);

  await page.getByRole('button', { name: /^Где искать/ }).click();
  await page.getByRole('radio', { name: 'Мой дом' }).click();
  await page.getByRole('button', { name: 'Я сейчас здесь' }).click();
  await page.getByRole('button', { name: 'Выбрать это место' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(getResult(page, 'Марина')).toContainText('По соседству');
});

test('the banner goes away once location is allowed in the settings', async ({
  city,
  factories,
  openApp,
}) => {
  const position = offsetPoint(city.center, 3);
  await createNamedWorker(factories, 'Марина', { point: position });
  const user = await factories.createEmployer();
  const page = await openApp({ user, position, permissions: { location: 'denied' } });
  const banner = page.getByRole('button', { name: /^Геолокация выключена/ });
  await expect(getResult(page, 'Марина')).toContainText('3 км');

  await banner.click();
  await page.waitForFunction(() => globalThis.podmogaPreview.settingsOpenCount === 1);
  await page.evaluate(() => {
    globalThis.podmogaPreview.permissions.location = 'granted';
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  await expect(banner).toBeHidden();
  await expect(getResult(page, 'Марина')).toContainText('По соседству');
});
