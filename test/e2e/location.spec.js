import { createNewWorker, startInProfileEditor } from './steps/profile.js';
import { expect, test } from './support/index.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('a pin is placed by hand when location permission is denied', async ({
  factories,
  openApp,
}) => {
  const page = await startInProfileEditor(openApp, {
    user: await createNewWorker(factories),
    permissions: { location: 'blocked' },
  });
  await getButton(page, 'Отметить на карте').click();
  await getButton(page.getByRole('dialog'), 'Я сейчас здесь').click();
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
  const page = await startInProfileEditor(openApp, {
    user: await createNewWorker(factories),
    isMapBroken: true,
  });
  await getButton(page, 'Отметить на карте').click();

  await getButton(page.getByRole('dialog'), 'Я сейчас здесь').click();
  await getButton(page, 'Выбрать это место').click();

  await expect(getButton(page, 'Изменить место')).toBeVisible();
});
