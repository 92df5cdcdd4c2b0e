import { openAccountItem } from '@podmoga/test/e2e/steps/account.js';
import { chooseThreadAction } from '@podmoga/test/e2e/steps/chat.js';
import { openWorkerProfile } from '@podmoga/test/e2e/steps/reviews.js';
import { LONG_NAME } from './longName.js';
import { captureScreen, expect, test } from './support/index.js';

test('blocked people', async ({ factories, openApp, db, t }) => {
  const names = ['Игорь', LONG_NAME];
  const [employer, ...others] = await Promise.all(
    ['Елена', ...names].map((displayName) => factories.createEmployer({ displayName })),
  );
  const page = await openApp({ user: employer });
  await openAccountItem(page, t('account:blockedUsers'));
  await expect(page.getByText(t('blocking:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'blocking-empty');

  const userIds = ['deletedUser', ...others.map(({ id }) => id)];
  await db.doc(`users/${employer.id}/lists/blockedUsers`).set({ userIds });
  await expect(page.getByText(names[1])).toBeVisible();
  await captureScreen(page, 'blocking-list');
});

test('block confirmation', async ({ factories, openApp, t }) => {
  const worker = await factories.createWorker({ displayName: 'Марина' });
  const page = await openApp({ user: await factories.createEmployer() });
  await openWorkerProfile(page, worker);
  await chooseThreadAction(page, t('blocking:block'));
  await expect(page.getByText(t('blocking:confirmTitle'))).toBeVisible();
  await captureScreen(page, 'blocking-confirmation');
});
