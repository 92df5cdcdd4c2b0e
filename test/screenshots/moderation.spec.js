import { createReports } from '@podmoga/dev-seed/moderationData.js';
import { LIMITS, REPORT_LIMITS } from '@podmoga/domain';
import {
  confirmUserAction,
  createUniqueName,
  getButton,
  openQueue,
  openVacancyReport,
  selectQueue,
  waitForModalFade,
} from '@podmoga/test/e2e/steps/moderation.js';
import { LONG_NAME } from './longName.js';
import { captureScreen, expect, test, TEST_LOGINS } from './support/index.js';

const LONG_COMMENT = ''.padEnd(
  REPORT_LIMITS.COMMENT_MAX_LENGTH,
  'Просят перевести деньги заранее. ',
);

async function captureLoadedScreen(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name);
}

test('report form', async ({ factories, openApp, t }) => {
  const vacancy = await factories.createVacancy(await factories.createEmployer());
  const page = await openApp({ user: await factories.createWorker() });
  await page.getByRole('button', { name: vacancy.title }).click();
  await openVacancyReport(page, t);
  await page.getByRole('radio', { name: t('moderation:reason.fraud') }).click();
  await captureScreen(page, 'report-form');

  const commentField = page.getByRole('textbox', { name: t('moderation:report.comment') });
  await commentField.fill(LONG_COMMENT);
  await captureScreen(page, 'report-form-long');

  await getButton(page, t('moderation:report.submit')).click();
  await expect(page.getByText(t('moderation:report.sentTitle'))).toBeVisible();
  await captureScreen(page, 'report-sent');
});

test('verification queue', async ({ openApp, setOffline, t }) => {
  const page = await openApp({ user: TEST_LOGINS.moderator });
  await openQueue(page, t, 'verifications');
  const oldestRequest = page.getByRole('button', { name: `${t('common:role.worker')} ·` }).first();
  await oldestRequest.waitFor();
  await captureScreen(page, 'moderation-verifications');

  await oldestRequest.click();
  await expect(getButton(page, t('moderation:applicant.approve'))).toBeEnabled();
  await captureLoadedScreen(page, 'moderation-verification-detail');

  const title = t('verification:photo.passport.title');
  await getButton(page, t('verification:document.zoom', { title })).click();
  await waitForModalFade(page);
  await captureScreen(page, 'moderation-document-zoom');
  await getButton(page, t('ui:close')).click();

  await getButton(page, t('moderation:applicant.reject')).click();
  await getButton(page, t('verification:rejection.underage.title')).hover();
  await captureScreen(page, 'moderation-rejection-reasons');
  await getButton(page, t('ui:close')).click();

  await getButton(page, t('ui:back')).click();
  await setOffline(page, true);
  await selectQueue(page, t, 'decided');
  await page.getByRole('heading', { name: t('ui:offline.title') }).waitFor();
  await captureScreen(page, 'moderation-offline');
});

test('report queue', async ({ openApp, t }) => {
  const page = await openApp({ user: TEST_LOGINS.moderator });
  await openQueue(page, t, 'reports');
  const hiddenCase = page.getByRole('button', { name: 'Няня в VIP-семью' });
  await hiddenCase.waitFor();
  await captureScreen(page, 'moderation-reports');

  await hiddenCase.click();
  for (const targetType of ['vacancy', 'message', 'profile']) {
    await page.getByRole('heading', { name: t(`moderation:report.title.${targetType}`) }).waitFor();
    if (targetType !== 'message') await page.getByText(t('moderation:current.unchanged')).waitFor();
    await captureLoadedScreen(page, `moderation-report-${targetType}`);
    await getButton(page, t('moderation:detail.skip')).click();
  }
});

test('decided review and blocked author', async ({ db, factories, openApp, t }) => {
  const author = await factories.createEmployer({ displayName: LONG_NAME });
  const worker = await factories.createWorker();
  const text = `${createUniqueName('Отзыв')}. ${'Опаздывала каждый день и не предупреждала. '.repeat(4)}`;
  const reply = 'Мы не работали вместе: была только переписка.';
  const review = await factories.createReview(author, worker, { rating: 1, text, reply });
  const caseId = await createReports(db, { targetType: 'review', targetId: review.id }, [
    { reporter: worker, reason: 'false_information', comment: reply },
  ]);
  const decision = { decision: 'hide', hiddenReason: 'moderator', decidedAt: new Date() };
  await db.doc(`moderationCases/${caseId}`).update({ status: 'resolved', ...decision });

  const page = await openApp({ user: TEST_LOGINS.moderator });
  await openQueue(page, t, 'decided');
  const decidedCase = page.getByRole('button', { name: text.slice(0, 10) });
  await decidedCase.waitFor();
  await captureScreen(page, 'moderation-archive');
  await decidedCase.click();
  await expect(getButton(page, t('moderation:decision.restore.label'))).toBeEnabled();
  await captureLoadedScreen(page, 'moderation-report-review');

  await confirmUserAction(page, t, 'block');
  await getButton(page, t('ui:back')).click();
  await getButton(page, t('moderation:users.title')).click();
  await page.getByRole('heading', { name: t('moderation:users.blockedList.heading') }).waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'moderation-users');

  await page.getByLabel(t('moderation:users.searchLabel')).fill('nobody@example.com');
  await page.getByRole('heading', { name: t('moderation:users.search.emptyTitle') }).waitFor();
  await captureScreen(page, 'moderation-users-empty');
});

test('corrected vacancy and audit log', async ({ db, factories, openApp, t }) => {
  const employer = await factories.createEmployer({ displayName: LONG_NAME });
  const title = createUniqueName('Няня').padEnd(LIMITS.VACANCY_TITLE_MAX_LENGTH, ' с проживанием');
  const vacancy = await factories.createVacancy(employer, { title });
  const reports = await Promise.all(
    ['fraud', 'discrimination', 'agency'].map(async (reason) => ({
      reporter: await factories.createWorker({ displayName: LONG_NAME }),
      reason,
      comment: LONG_COMMENT,
    })),
  );
  await createReports(db, { targetType: 'vacancy', targetId: vacancy.id }, reports);
  const description = 'Ищем няню для двоих детей. Никаких взносов и оплаты пропуска.';
  await db.doc(`vacancies/${vacancy.id}`).update({ description });

  const page = await openApp({ user: TEST_LOGINS.moderator });
  await openQueue(page, t, 'reports');
  await getButton(page, t('moderation:audit.all.title')).click();
  const entry = page.getByRole('button', { name: t('moderation:audit.automatic') }).first();
  await entry.waitFor();
  await captureScreen(page, 'moderation-audit-log');

  await entry.click();
  await page.getByText(t('moderation:current.changed')).waitFor();
  await captureLoadedScreen(page, 'moderation-report-changed');
  await page.getByText(LONG_COMMENT.trim()).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-report-long');

  await confirmUserAction(page, t, 'block');
  await getButton(page, t('moderation:audit.account.title')).click();
  await entry.waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'moderation-account-history');
});

test('account without a history', async ({ factories, openApp, t }) => {
  const employer = await factories.createEmployer();
  const page = await openApp({ user: TEST_LOGINS.moderator });
  await openQueue(page, t, 'reports');
  await getButton(page, t('moderation:users.title')).click();
  await page.getByLabel(t('moderation:users.searchLabel')).fill(employer.email);
  await page.getByRole('heading', { name: t('moderation:users.search.heading') }).waitFor();
  await captureScreen(page, 'moderation-users-found');

  await getButton(page, t('moderation:audit.account.title')).click();
  await page.getByRole('heading', { name: t('moderation:audit.emptyTitle') }).waitFor();
  await captureLoadedScreen(page, 'moderation-account-history-empty');
});
