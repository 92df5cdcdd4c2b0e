import { DAY_MS, HOUR_MS, LIMITS } from '@podmoga/domain';
import { openMap } from '@podmoga/test/e2e/steps/search.js';
import { captureScreen, expect, test } from './support/index.js';

const LONG_TITLE =
  'Няня-гувернантка для двойняшек с английским языком, сопровождением на занятия и поездками за город';
const LONG_NAME = 'Анастасия-Александра Константиновна Преображенская-Иванова';

const getTimeAgo = (durationMs) => new Date(Date.now() - durationMs);
const getButton = (page, name) => page.getByRole('button', { name }).first();
const getHeading = (page, name) => page.getByRole('heading', { name }).first();

async function openMyItems({ openApp, t }, user) {
  const page = await openApp({ user });
  await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
  return page;
}

async function scrollTo(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function createApplicant(factories, displayName, profile) {
  return factories.createWorker({ displayName, profile: { photoUrl: null, ...profile } });
}

test('vacancy editor', async ({ factories, openApp, setOffline, t }) => {
  await createApplicant(factories, 'Марина', { ratingAvg: 4.9, ratingCount: 23, verified: true });
  await createApplicant(factories, 'Айгерим', { birthYear: 2003, experienceYears: 2 });
  const page = await openMyItems({ openApp, t }, await factories.createEmployer());
  const getField = (name) => page.getByRole('textbox', { name: t(`vacancies:editor.${name}`) });
  await expect(getHeading(page, t('vacancies:myItems.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'vacancies-mine-empty');

  await getButton(page, t('vacancies:myItems.create')).click();
  await getButton(page, t('vacancies:editor.preview')).click();
  await expect(page.getByText(t('errors:validation.choice_required'))).toBeVisible();
  await captureScreen(page, 'vacancies-editor-errors');

  await page.getByRole('radio', { name: t('common:category.nanny'), exact: true }).click();
  await getButton(page, t('vacancies:templates.eveningNanny.title')).click();
  await scrollTo(page.getByText(t('vacancies:editor.category')));
  await captureScreen(page, 'vacancies-editor-template');

  await getField('title').fill('Нужна женщина до 45 лет');
  await scrollTo(getHeading(page, t('vacancies:editor.about')));
  await captureScreen(page, 'vacancies-editor-hint');

  await getField('title').fill(t('vacancies:templates.eveningNanny.title'));
  await getField('budget').fill('600');
  await page.getByRole('switch', { name: t('vacancies:urgent') }).click();
  await scrollTo(getHeading(page, t('vacancies:editor.terms')));
  await captureScreen(page, 'vacancies-editor-terms');

  await page.getByRole('textbox', { name: t('location:address.label') }).fill('Баумана, 5');
  await setOffline(page, true);
  await expect(getButton(page, t('vacancies:editor.saveDraft'))).toBeDisabled();
  await captureScreen(page, 'vacancies-editor-offline');
  await setOffline(page, false);

  await getButton(page, t('vacancies:editor.preview')).click();
  await getButton(page, t('common:action.publish')).hover();
  await captureScreen(page, 'vacancies-preview');

  await getButton(page, t('common:action.publish')).click();
  await expect(getButton(page, 'Марина')).toBeVisible();
  await captureScreen(page, 'vacancies-matching-workers');
});

test('my vacancies', async ({ factories, openApp, t }) => {
  const employer = await factories.createEmployer({ displayName: 'Елена' });
  const vacancy = await factories.createVacancy(employer, { now: getTimeAgo(2 * DAY_MS) });
  for (const fields of [
    { title: LONG_TITLE, budget: 120_000, budgetUnit: 'month', now: getTimeAgo(28 * DAY_MS) },
    { title: 'Уборка по субботам', category: 'cleaning', status: 'paused' },
    { title: '', category: null, budget: null, status: 'draft' },
    { title: 'Повар на лето', category: 'cook', status: 'closed', closeReason: 'expired' },
  ]) {
    await factories.createVacancy(employer, fields);
  }
  for (const [index, [name, status, profile]] of [
    ['Марина', 'sent', { ratingAvg: 4.9, ratingCount: 23, verified: true }],
    ['Айгерим', 'shortlisted', { birthYear: 2003, experienceYears: 2 }],
    ['Галина', 'invited', { birthYear: 1965, experienceYears: 20 }],
    ['Александра Константинопольская', 'declined', { published: false }],
  ].entries()) {
    const worker = await createApplicant(factories, name, profile);
    await factories.createResponse(vacancy, worker, { status, now: getTimeAgo(index * HOUR_MS) });
  }
  const page = await openMyItems({ openApp, t }, employer);
  const responsesButton = getButton(page, t('vacancies:responseCount', { count: 4 }));
  await expect(responsesButton).toBeVisible();
  await captureScreen(page, 'vacancies-mine');
  await getButton(page, t('vacancies:action.republish')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vacancies-mine-inactive');

  await getButton(page, vacancy.title).click();
  await expect(getHeading(page, vacancy.title)).toBeVisible();
  await captureScreen(page, 'vacancies-detail-owner');

  await getButton(page, t('vacancies:action.menu')).click();
  await getButton(page, t('vacancies:action.close')).hover();
  await captureScreen(page, 'vacancies-menu');

  await getButton(page, t('vacancies:action.close')).click();
  await page.getByRole('radio', { name: 'Галина' }).click();
  await captureScreen(page, 'vacancies-close');
});

test('hidden vacancy without responses', async ({ factories, openApp, t }) => {
  const employer = await factories.createEmployer();
  const fields = { title: LONG_TITLE, hidden: true, hiddenReasons: ['reports'] };
  await factories.createVacancy(employer, fields);
  const page = await openMyItems({ openApp, t }, employer);

  await getButton(page, LONG_TITLE).click();
  await expect(getHeading(page, LONG_TITLE)).toBeVisible();
  await captureScreen(page, 'vacancies-detail-hidden');

  await getButton(page, t('vacancies:responseCount', { count: 0 })).click();
  await getButton(page, t('responses:list.findWorkers')).click();
  await expect(getHeading(page, t('vacancies:matches.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'vacancies-matching-workers-empty');
});

test('a vacancy as a worker sees it', async ({ db, factories, openApp, t }) => {
  const employer = await factories.createEmployer({
    displayName: 'Динара',
    publicUser: { verified: true },
  });
  const vacancy = await factories.createVacancy(employer, {
    title: 'Сиделка для мамы, 78 лет',
    category: 'carer',
    description: t('vacancies:templates.daytimeCarer.description'),
    budget: 3500,
    budgetUnit: 'shift',
    urgent: true,
    verified: true,
    now: getTimeAgo(2 * HOUR_MS),
  });
  const worker = await createApplicant(factories, 'Галина');
  const page = await openApp({ user: worker });

  await getButton(page, vacancy.title).click();
  await expect(getButton(page, t('responses:respond'))).toBeEnabled();
  await captureScreen(page, 'vacancies-detail');

  await factories.createResponse(vacancy, worker, { status: 'shortlisted' });
  await expect(getButton(page, t('responses:alreadyResponded'))).toBeVisible();
  await captureScreen(page, 'vacancies-detail-responded');

  await db.doc(`vacancies/${vacancy.id}`).delete();
  await expect(getHeading(page, t('vacancies:detail.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'vacancies-detail-unavailable');
});

test('a vacancy with the longest texts', async ({ factories, openApp, t }) => {
  const employer = await factories.createEmployer({
    displayName: LONG_NAME,
    publicUser: { verified: true },
  });
  await factories.createVacancy(employer, {
    title: LONG_TITLE,
    description: `${LONG_TITLE}. `.repeat(31).slice(0, LIMITS.VACANCY_DESCRIPTION_MAX_LENGTH),
    budget: 10_000_000,
    budgetUnit: 'month',
    startDate: '2099-09-28',
    urgent: true,
    verified: true,
  });
  const page = await openApp({ user: await createApplicant(factories, 'Галина') });
  await expect(getButton(page, LONG_TITLE)).toBeVisible();
  await captureScreen(page, 'search-vacancies-longest');

  await getButton(await openMap(page), LONG_TITLE).click();
  await captureScreen(page, 'map-vacancies-longest');

  await getButton(page, t('vacancies:urgent')).click();
  await expect(getHeading(page, LONG_TITLE)).toBeVisible();
  await captureScreen(page, 'vacancies-detail-longest');
  await scrollTo(getHeading(page, t('vacancies:detail.employer')));
  await captureScreen(page, 'vacancies-detail-longest-end');

  const ownerPage = await openMyItems({ openApp, t }, employer);
  await getButton(ownerPage, t('vacancies:action.menu')).click();
  await getButton(ownerPage, t('common:action.edit')).click();
  await scrollTo(getHeading(ownerPage, t('vacancies:editor.about')));
  await captureScreen(ownerPage, 'vacancies-editor-longest');
});
