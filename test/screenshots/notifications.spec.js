import { captureScreen, expect, test, TEST_LOGINS } from './support/index.js';

async function openNotifications(page, t) {
  await page.getByRole('button', { name: t('notifications:title') }).click();
}

test('notification list', async ({ openApp, t }) => {
  const permissions = { notifications: 'granted' };
  const page = await openApp({ user: TEST_LOGINS.employer, permissions });
  await openNotifications(page, t);
  await expect(page.getByText('Марина · Няня для мальчика 2 лет')).toBeVisible();
  await captureScreen(page, 'notifications');

  await page.getByRole('button', { name: t('notifications:settings.open') }).click();
  await expect(page.getByText(t('notifications:settings.heading'))).toBeVisible();
  await captureScreen(page, 'notifications-settings');
});

test('the longest notification texts', async ({ db, factories, openApp, t }) => {
  const worker = await factories.createWorker();
  const actor = await factories.createEmployer({
    displayName: 'Александра-Виктория Константиновна Преображенская-Нурсултан',
  });
  const vacancyTitle =
    'Няня-гувернантка для двойняшек с английским языком, сопровождением на занятия и поездками за город';
  const params = { vacancyTitle, inviteAt: Date.now(), cityId: 'almaty' };
  for (const kind of ['vacancy_filled', 'hired', 'invitation_created']) {
    await db
      .collection(`users/${worker.id}/notifications`)
      .add({ kind, actorId: actor.id, params, read: false, createdAt: new Date() });
  }
  const page = await openApp({ user: worker });
  await openNotifications(page, t);
  await expect(page.getByText(actor.displayName)).toBeVisible();
  await captureScreen(page, 'notifications-longest');
});

test('empty notification list without the permission', async ({ factories, openApp, t }) => {
  const permissions = { notifications: 'blocked' };
  const page = await openApp({ user: await factories.createEmployer(), permissions });
  await openNotifications(page, t);
  await expect(page.getByText(t('notifications:empty.title'))).toBeVisible();
  await captureScreen(page, 'notifications-empty-permission-denied');
});
