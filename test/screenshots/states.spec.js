import { signIn } from '@podmoga/test/e2e/support/preview.js';
import { captureScreen, expect, test, TEST_LOGINS } from './support/index.js';

const { employer, worker, moderator } = TEST_LOGINS;
const WORKER_PARAMS = { workerId: 'almaty-worker-0' };
const VACANCY_PARAMS = { vacancyId: 'demo-vacancy' };

/** Screens that load data when they open: `[file name, user, route name, route params]`. */
const SCREENS = [
  ['worker-profile', employer, 'WorkerProfile', WORKER_PARAMS],
  ['worker-reviews', employer, 'WorkerReviews', WORKER_PARAMS],
  ['review-editor', employer, 'ReviewEditor', WORKER_PARAMS],
  ['vacancy-editor', employer, 'VacancyEditor', VACANCY_PARAMS],
  ['vacancy-responses', employer, 'VacancyResponses', VACANCY_PARAMS],
  ['matching-workers', employer, 'MatchingWorkers', VACANCY_PARAMS],
  ['close-vacancy', employer, 'CloseVacancy', VACANCY_PARAMS],
  ['my-vacancies', employer, 'Home', { screen: 'MyItems' }],
  ['chats', employer, 'Home', { screen: 'Chats' }],
  ['chat-thread', employer, 'ChatThread', { conversationId: 'missing' }],
  ['notifications', employer, 'Notifications'],
  ['interviews', employer, 'Interviews'],
  ['profile-editor', worker, 'ProfileEditor'],
  ['vacancy-detail', worker, 'VacancyDetail', { vacancyId: 'almaty-vacancy-0' }],
  ['my-responses', worker, 'Home', { screen: 'MyItems' }],
  ['my-reviews', worker, 'MyReviews'],
  ['verification', worker, 'Verification'],
  ['moderation-queue', moderator, 'ModerationQueue'],
  ['moderated-users', moderator, 'ModeratedUsers'],
  ['verification-detail', moderator, 'VerificationDetail', { itemId: 'missing' }],
  ['report-detail', moderator, 'ReportDetail', { itemId: 'missing' }],
  ['audit-log', moderator, 'AuditLog'],
];

function openScreen(page, target) {
  const push = { data: { target: JSON.stringify(target) } };
  return page.evaluate((payload) => globalThis.podmogaPreview.openPush(payload), push);
}

function stallFirestore(page) {
  return page.route(`http://${process.env.FIRESTORE_EMULATOR_HOST}/**`, () => {});
}

test('a first sign-in without an answer from the server', async ({
  admin,
  language,
  openApp,
  setOffline,
  t,
}) => {
  const page = await openApp();
  await stallFirestore(page);

  await signIn(page, admin, { userId: employer.id, language });
  await expect(page.getByText(t('account:loading.title'))).toBeVisible();
  await captureScreen(page, 'state-account-loading');

  await setOffline(page, true);
  await expect(page.getByText(t('account:loading.offline'))).toBeVisible();
  await captureScreen(page, 'state-account-offline');
});

for (const [name, user, screen, params] of SCREENS) {
  test(`${name} without an answer from the server`, async ({ openApp, setOffline, t }) => {
    const page = await openApp({ user });
    await expect(page.getByRole('button', { name: t('favorites:add') }).first()).toBeVisible();
    await page.clock.install();
    await stallFirestore(page);

    await openScreen(page, { userId: user.id, role: null, screen, params });
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(page, `state-${name}-loading`);

    await expect(async () => {
      await page.clock.fastForward('00:16');
      await expect(page.getByRole('button', { name: t('ui:retry') }).first()).toBeVisible({
        timeout: 300,
      });
    }).toPass();
    await captureScreen(page, `state-${name}-error`);

    await setOffline(page, true);
    const notices = page.getByText(t('ui:offline.banner')).filter({ visible: true });
    await expect(notices.first()).toBeVisible();
    await captureScreen(page, `state-${name}-offline`);
  });
}
