import { DAY_MS, HOUR_MS } from '@podmoga/domain';
import { captureScreen, expect, test } from './support/index.js';

const LONG_TITLE =
  'Няня-гувернантка для двойняшек с английским языком, сопровождением на занятия и поездками за город';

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

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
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

test('my vacancies and their responses', async ({ city, factories, openApp, t }) => {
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
  const point = { lat: city.center.lat + 0.01, lng: city.center.lng };
  for (const [index, [name, status, profile]] of [
    ['Марина', 'sent', { ratingAvg: 4.9, ratingCount: 23, verified: true, point }],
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
  await closeSheet(page);

  await responsesButton.click();
  await expect(page.getByText(t('responses:list.profileUnavailable'))).toBeAttached();
  await captureScreen(page, 'responses-list');
  await getButton(page, 'Константинопольская').scrollIntoViewIfNeeded();
  await captureScreen(page, 'responses-list-end');

  await getButton(page, t('ui:back')).click();
  await getButton(page, t('vacancies:action.menu')).click();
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
  await expect(getHeading(page, t('responses:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'responses-list-empty');

  await getButton(page, t('responses:list.findWorkers')).click();
  await expect(getHeading(page, t('vacancies:matches.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'vacancies-matching-workers-empty');
});

test('my responses', async ({ db, factories, openApp, t }) => {
  const employer = await factories.createEmployer({ displayName: 'Динара' });
  const worker = await createApplicant(factories, 'Марина');
  const page = await openMyItems({ openApp, t }, worker);
  await expect(getHeading(page, t('responses:mine.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'responses-mine-empty');

  const vacancies = [];
  for (const [vacancyFields, responseFields] of [
    [{ title: 'Няня на лето', status: 'closed' }, { hired: true }],
    [{ title: LONG_TITLE }, { status: 'invited' }],
    [{ title: 'Сиделка для мамы, 78 лет', category: 'carer' }, { status: 'shortlisted' }],
  ]) {
    vacancies.unshift(await factories.createVacancy(employer, vacancyFields));
    await factories.createResponse(vacancies[0], worker, responseFields);
  }
  await expect(getButton(page, vacancies[0].title)).toBeVisible();
  await captureScreen(page, 'responses-mine-hired');
  await scrollTo(getHeading(page, t('responses:mine.title')));
  await captureScreen(page, 'responses-mine');

  await getButton(page, vacancies[0].title).click();
  await expect(getButton(page, t('responses:alreadyResponded'))).toBeVisible();
  await captureScreen(page, 'vacancies-detail-responded');

  await db.doc(`vacancies/${vacancies[0].id}`).delete();
  await expect(getHeading(page, t('vacancies:detail.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'vacancies-detail-unavailable');
});

test('responding', async ({ db, factories, openApp, t }) => {
  const employer = await factories.createEmployer({ displayName: 'Динара' });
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

  await getButton(page, t('responses:respond')).click();
  await getButton(page, t('responses:editor.phrases.greeting')).click();
  await captureScreen(page, 'responses-editor');

  await db.doc(`workerProfiles/${worker.id}`).update({ published: false });
  await expect(page.getByText(t('responses:editor.profileTitle'))).toBeVisible();
  await captureScreen(page, 'responses-editor-unpublished');
});
