import {
  DAY_MS,
  HOUR_MS,
  RESPONSE_DAILY_LIMIT,
  RESPONSE_MESSAGE_MAX_LENGTH,
} from '@podmoga/domain';
import { HIRING_FIXTURES } from '@podmoga/test/e2e/fixtures/hiring.js';
import { captureScreen, expect, test as base } from './support/index.js';

const test = base.extend(HIRING_FIXTURES);

const LONG_TITLE =
  'Няня-гувернантка для двойняшек с английским языком, сопровождением на занятия и поездками за город';
const LONG_NAME = 'Александра-Виктория Константиновна Преображенская-Нурсултан';
const LONG_MESSAGE = 'Работаю с детьми двенадцать лет, есть рекомендации. '
  .repeat(20)
  .slice(0, RESPONSE_MESSAGE_MAX_LENGTH);

const getButton = (page, name) => page.getByRole('button', { name }).first();
const getHeading = (page, name) => page.getByRole('heading', { name }).first();

async function openMyItems({ openApp, t }, user) {
  const page = await openApp({ user });
  await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
  return page;
}

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('responses to a vacancy', async ({ city, factories, openApp, employer, vacancy, t }) => {
  const page = await openMyItems({ openApp, t }, employer);
  await getButton(page, vacancy.title).click();
  await getButton(page, t('vacancies:responseCount', { count: 0 })).click();
  await expect(getHeading(page, t('responses:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'responses-list-empty');

  const point = { lat: city.center.lat + 0.01, lng: city.center.lng };
  for (const [index, [displayName, profile, fields]] of [
    ['Марина', { ratingAvg: 4.9, ratingCount: 23, verified: true, point }, { status: 'sent' }],
    ['Айгерим', { birthYear: 2003, experienceYears: 2 }, { status: 'shortlisted' }],
    ['Галина', { published: false }, { status: 'declined' }],
    [LONG_NAME, { birthYear: 1965 }, { status: 'invited', message: LONG_MESSAGE }],
  ].entries()) {
    const worker = await factories.createWorker({
      displayName,
      profile: { photoUrl: null, ...profile },
    });
    const now = new Date(Date.now() - index * HOUR_MS);
    await factories.createResponse(vacancy, worker, { ...fields, now });
  }
  await expect(
    page.getByRole('radio', { name: `${t('responses:list.filter.all')} · 4` }),
  ).toBeVisible();
  await expect(page.getByText(t('responses:list.profileUnavailable'))).toHaveCount(1);
  await captureScreen(page, 'responses-list');

  await page.getByRole('radio', { name: t('responses:list.filter.declined') }).click();
  await expect(getButton(page, 'Марина')).toBeHidden();
  await expect(page.getByText(t('responses:list.profileUnavailable'))).toBeVisible();
  await captureScreen(page, 'responses-list-declined');

  await page.getByRole('radio', { name: t('responses:list.filter.invited') }).click();
  await expect(getButton(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'responses-list-longest');

  await getButton(page, t('responses:list.decline')).click();
  await expect(page.getByText(t('responses:list.declineTitle'))).toBeVisible();
  await captureScreen(page, 'responses-decline');
});

test('my responses', async ({ factories, openApp, employer, worker, t }) => {
  const page = await openMyItems({ openApp, t }, worker);
  await expect(getHeading(page, t('responses:mine.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'responses-mine-empty');

  for (const [vacancyFields, responseFields] of [
    [{ title: 'Няня на лето', status: 'closed' }, { hired: true }],
    [{ title: LONG_TITLE }, { status: 'invited' }],
    [{ title: 'Сиделка для мамы, 78 лет', category: 'carer' }, { status: 'shortlisted' }],
  ]) {
    const vacancy = await factories.createVacancy(employer, vacancyFields);
    await factories.createResponse(vacancy, worker, responseFields);
  }
  await expect(getButton(page, 'Сиделка для мамы')).toBeVisible();
  await captureScreen(page, 'responses-mine-hired');
  await scrollTo(getHeading(page, t('responses:mine.title')));
  await captureScreen(page, 'responses-mine');
});

test('responding', async ({ db, factories, openApp, setOffline, employer, worker, t }) => {
  const vacancy = await factories.createVacancy(employer, {
    title: 'Сиделка для мамы, 78 лет',
    category: 'carer',
    budget: 3500,
    budgetUnit: 'shift',
  });
  const page = await openApp({ user: worker });
  await getButton(page, vacancy.title).click();
  await getButton(page, t('responses:respond')).click();
  await getButton(page, t('responses:editor.phrases.greeting')).click();
  await captureScreen(page, 'responses-editor');

  await setOffline(page, true);
  await expect(getButton(page, t('responses:editor.send'))).toBeDisabled();
  await captureScreen(page, 'responses-editor-offline');
  await setOffline(page, false);

  const uses = Array(RESPONSE_DAILY_LIMIT).fill({ timeMs: Date.now() - DAY_MS / 2, itemId: null });
  await db.doc(`rateLimits/createResponse_${worker.id}`).set({ subjectId: worker.id, uses });
  await page.getByRole('textbox', { name: t('responses:editor.message') }).fill(LONG_MESSAGE);
  await getButton(page, t('responses:editor.send')).click();
  await expect(
    page.getByRole('alert').filter({ hasText: `${RESPONSE_DAILY_LIMIT}` }),
  ).toBeVisible();
  await captureScreen(page, 'responses-editor-longest-rate-limited');

  await db.doc(`workerProfiles/${worker.id}`).update({ published: false });
  await scrollTo(page.getByText(t('responses:editor.profileTitle')));
  await captureScreen(page, 'responses-editor-unpublished');
});
