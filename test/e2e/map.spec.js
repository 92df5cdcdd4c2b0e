import {
  applyFilters,
  chooseRadius,
  createNamedWorker,
  getResult,
  offsetPoint,
  openMap,
  panMapNorth,
} from './steps/search.js';
import { expect, expectAccessible, test } from './support/index.js';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 5: the list and the map show only verified nannies within 1 km', async ({
  city,
  factories,
  openApp,
}) => {
  const workers = [
    ['Марина', 0.6, { verified: true }],
    ['Галина', -0.6, { verified: true }],
    ['Ольга', 0.1, { verified: false }],
    ['Ирина', -0.1, { verified: true, categories: ['cook'] }],
    ['Светлана', 1.3, { verified: true }],
  ];
  for (const [name, northKm, profile] of workers) {
    const point = offsetPoint(city.center, northKm);
    await createNamedWorker(factories, name, { point, ...profile });
  }
  const page = await openApp({ user: await factories.createEmployer() });
  await expect(page.getByText('Найдено 5')).toBeVisible();

  await applyFilters(page, async (sheet) => {
    await sheet.getByRole('radio', { name: '1 км', exact: true }).click();
    await sheet.getByRole('radio', { name: 'Няни' }).click();
    await sheet.getByRole('switch', { name: 'Только проверенные' }).click();
  });

  await expect(page.getByRole('button', { name: /опыт/ })).toHaveCount(2);
  await expect(getResult(page, 'Марина')).toBeVisible();
  await expect(getResult(page, 'Галина')).toBeVisible();
  const map = await openMap(page);
  await expect(getResult(map, 'Марина')).toBeVisible();
  await expect(getResult(map, 'Галина')).toBeVisible();
  await expect(map.getByRole('button')).toHaveCount(2);
  await expectAccessible(page);
});

test('acceptance 6: with location denied, the map centres on the city and shows the banner', async ({
  city,
  factories,
  openApp,
}) => {
  await createNamedWorker(factories, 'Марина', { point: city.center });
  const page = await openApp({
    user: await factories.createEmployer(),
    position: offsetPoint(city.center, 4, 4),
    permissions: { location: 'denied' },
  });

  const map = await openMap(page);

  await expect(page.getByRole('button', { name: /^Геолокация выключена/ })).toBeVisible();
  await expect(map.getByRole('img', { name: 'Центр города' })).toBeVisible();
  const pinCenter = await getCenter(getResult(map, 'Марина'));
  const mapBox = await map.boundingBox();
  const chipBox = await page.getByRole('button', { name: 'Фильтры' }).boundingBox();
  // The map's centre is that of the part below the chips.
  const expectedY = (chipBox.y + chipBox.height + mapBox.y + mapBox.height) / 2;
  expect(Math.abs(pinCenter.x - (mapBox.x + mapBox.width / 2))).toBeLessThan(2);
  expect(Math.abs(pinCenter.y - expectedY)).toBeLessThan(10);
});

test('a pin opens a preview card that leads to the vacancy', async ({ factories, openApp }) => {
  const { title } = await factories.createVacancy(await factories.createEmployer());
  const page = await openApp({ user: await factories.createWorker() });

  await getResult(await openMap(page), title).click();
  await getResult(page, title).filter({ hasText: 'По соседству' }).click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('three workers at one point are one cluster that opens a list', async ({
  factories,
  openApp,
}) => {
  for (const name of ['Марина', 'Галина', 'Ольга']) await createNamedWorker(factories, name);
  const page = await openApp({ user: await factories.createEmployer() });

  await getResult(await openMap(page), 'Здесь 3 анкеты').click();

  const sheet = page.getByRole('dialog', { name: 'Здесь 3 анкеты' });
  await expect(sheet.getByRole('button', { name: /опыт/ })).toHaveCount(3);
  await getResult(sheet, 'Галина').click();
  await expect(page.getByRole('heading', { name: /^Галина/ })).toBeVisible();
});

test("the map continues past the list's first page", async ({ factories, openApp }) => {
  const employer = await factories.createEmployer();
  await Promise.all(Array.from({ length: 25 }, () => factories.createVacancy(employer)));
  const page = await openApp({ user: await factories.createWorker() });
  await expect(getResult(page, 'По соседству').first()).toBeVisible();

  const map = await openMap(page);

  await expect(getResult(map, 'Здесь 25 вакансий')).toBeVisible();
});

test('a cluster of neighbours zooms in until they separate', async ({
  city,
  factories,
  openApp,
}) => {
  await createNamedWorker(factories, 'Марина');
  await createNamedWorker(factories, 'Галина', { point: offsetPoint(city.center, 0, 0.07) });
  const map = await openMap(await openApp({ user: await factories.createEmployer() }));

  await getResult(map, 'Здесь 2 анкеты').click();

  await expect(getResult(map, 'Марина')).toBeVisible();
  await expect(getResult(map, 'Галина')).toBeVisible();
});

test('searching this area moves the map and the list to it', async ({
  city,
  factories,
  openApp,
}) => {
  await createNamedWorker(factories, 'Марина');
  await createNamedWorker(factories, 'Галина', { point: offsetPoint(city.center, 2) });
  const page = await openApp({ user: await factories.createEmployer() });
  await chooseRadius(page, '1 км');
  const map = await openMap(page);
  await expect(getResult(map, 'Марина')).toBeVisible();

  await panMapNorth(map, 350);
  await page.getByRole('button', { name: 'Искать в этом районе' }).click();

  await expect(getResult(map, 'Галина')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Искать в этом районе' })).toBeHidden();
  await page.getByRole('tab', { name: 'Поиск' }).click();
  await expect(page.getByText('Найдено 1')).toBeVisible();
  await expect(getResult(page, 'Галина')).toContainText('По соседству');
});

test('a map that does not load leads to the list', async ({ factories, openApp }) => {
  await createNamedWorker(factories, 'Марина');
  const page = await openApp({ user: await factories.createEmployer(), isMapBroken: true });
  await openMap(page);

  await expect(page.getByRole('heading', { name: 'Карта не загрузилась' })).toBeVisible();
  await page.getByRole('button', { name: 'Открыть список' }).click();

  await expect(getResult(page, 'Марина')).toBeVisible();
});
