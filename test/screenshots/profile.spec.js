import { storeAvatar } from '@podmoga/dev-seed/demo/storeAvatar.js';
import { LIMITS, SPOKEN_LANGUAGE } from '@podmoga/domain';
import { createNewWorker } from '@podmoga/test/e2e/steps/profile.js';
import { captureScreen, expect, test as base } from './support/index.js';

const FULL_PROFILE = {
  birthYear: 1985,
  childAgeGroups: ['infant'],
  skills: ['Первая помощь', 'Готовлю детям'],
  schedules: ['full_time'],
  languages: ['ru', 'en'],
  hourlyRate: 550,
  experienceYears: 12,
  about:
    'Педагог дошкольного образования. Работаю с детьми от трёх месяцев: режим, прогулки, развивающие занятия.',
  education: 'Педагогический колледж',
  hobbies: 'Лыжи, акварель',
  citizenship: 'Россия',
  hasLicence: true,
  ratingAvg: 4.9,
  ratingCount: 23,
  ratingDistribution: [0, 0, 0, 2, 21],
};

const repeatText = (text, length) => ''.padEnd(length, `${text} `);

const LONGEST_PROFILE = {
  ...FULL_PROFILE,
  categories: ['nanny', 'cleaning', 'tutor', 'carer', 'housekeeper', 'cook', 'driver', 'other'],
  tutorSubjects: ['exam_preparation'],
  skills: ['Сопровождение на соревнования и в музеи'],
  availability: 'not_looking',
  hourlyRate: 10_000_000,
  lastActiveDate: '2020-01-01',
  about: repeatText(FULL_PROFILE.about, LIMITS.ABOUT_MAX_LENGTH),
  education: repeatText(
    'Московский государственный психолого-педагогический университет.',
    LIMITS.EDUCATION_MAX_LENGTH,
  ),
  hobbies: repeatText('Скандинавская ходьба, акварель, хоровое пение.', LIMITS.HOBBIES_MAX_LENGTH),
  citizenship: repeatText(
    'Республика Казахстан, Российская Федерация,',
    LIMITS.CITIZENSHIP_MAX_LENGTH,
  ),
  languages: Object.values(SPOKEN_LANGUAGE),
};

const test = base.extend({
  press: ({ t }, provide) =>
    provide((scope, key) => scope.getByRole('button', { name: t(key), exact: true }).click()),

  createWorker: ({ db, factories }, provide) =>
    provide(async (displayName, profile) => {
      const worker = await factories.createWorker({ displayName, profile });
      await storeAvatar(db, { userId: worker.id, isMale: false, age: 42 });
      return worker;
    }),

  openMyItems: ({ openApp, t }, provide) =>
    provide(async (user, deviceState) => {
      const page = await openApp({ user, ...deviceState });
      await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
      return page;
    }),
});

/** Captures once the topmost sheet or dialog has stopped moving. */
async function captureDialog(page, name) {
  await page.getByRole('dialog').last().getByRole('button').first().click({ trial: true });
  await captureScreen(page, name);
}

async function captureSection(page, title, name) {
  await page
    .getByRole('heading', { name: title, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name);
}

test('a new profile', async ({ factories, openMyItems, press, setOffline, t }) => {
  const permissions = { camera: 'blocked', location: 'blocked' };
  const page = await openMyItems(await createNewWorker(factories), { permissions });
  await expect(page.getByText(t('profile:myCard.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'profile-card-empty');

  await press(page, 'profile:myCard.fillIn');
  await expect(page.getByText(t('profile:photo.hint'))).toBeVisible();
  await captureScreen(page, 'profile-editor-empty');

  await press(page, 'common:action.publish');
  await expect(page.getByText(t('errors:validation.photo_required'))).toBeVisible();
  await captureScreen(page, 'profile-editor-errors');
  await captureSection(page, t('profile:sections.home'), 'profile-editor-location-error');

  await press(page, 'location:device.myPosition');
  await page.getByText(t('location:device.denied')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-editor-location-denied');

  await press(page, 'location:setPin');
  await press(page.getByRole('dialog'), 'location:device.myPosition');
  await expect(page.getByRole('dialog').getByText(t('location:device.denied'))).toBeVisible();
  await captureDialog(page, 'location-picker-denied');
  await press(page, 'ui:close');

  await press(page, 'profile:photo.add');
  await captureDialog(page, 'profile-photo-source');
  await press(page, 'images:takePhoto');
  await expect(page.getByText(t('images:cameraDenied.title'))).toBeVisible();
  await captureDialog(page, 'profile-photo-denied');
  await press(page, 'ui:cancel');
  await expect(page.getByRole('dialog')).toBeHidden();

  await setOffline(page, true);
  await expect(page.getByRole('button', { name: t('common:action.publish') })).toBeDisabled();
  await captureScreen(page, 'profile-editor-offline');
});

test('a published profile', async ({ city, createWorker, db, openMyItems, press, t }) => {
  await db
    .doc(`payGuides/${city.id}_worker_nanny_hour`)
    .set({ cityId: city.id, lowAmount: 400, highAmount: 650, currency: 'RUB' });
  const page = await openMyItems(await createWorker('Марина', { ...FULL_PROFILE, education: '' }));
  await expect(page.getByText(t('profile:status.published'))).toBeVisible();
  await captureScreen(page, 'profile-card');

  await press(page, 'profile:edit');
  await expect(page.getByText(/400–650/)).toBeVisible();
  await captureScreen(page, 'profile-editor');
  for (const section of ['services', 'home', 'availability', 'experience', 'extras']) {
    await captureSection(page, t(`profile:sections.${section}`), `profile-editor-${section}`);
  }

  await press(page, 'profile:certificates.add');
  await press(page, 'images:takePhoto');
  await page
    .getByRole('textbox', { name: t('profile:certificates.name') })
    .fill('Первая помощь детям');
  await captureDialog(page, 'profile-certificate-sheet');
  await press(page.getByRole('dialog'), 'common:action.save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureSection(page, t('profile:certificates.title'), 'profile-editor-certificates');

  await press(page, 'location:movePin');
  await captureDialog(page, 'location-picker');
  await press(page, 'ui:close');

  await press(page, 'profile:preview');
  await expect(page.getByText(t('profile:editor.previewTitle'))).toBeVisible();
  await page.getByRole('button', { name: t('profile:view.openPhoto') }).click({ trial: true });
  await captureScreen(page, 'profile-preview');
  await captureSection(page, t('profile:view.details'), 'profile-preview-details');
});

test('the pin picker without a map', async ({ factories, openMyItems, press, t }) => {
  const page = await openMyItems(await createNewWorker(factories), { isMapBroken: true });
  await press(page, 'profile:myCard.fillIn');
  await press(page, 'location:setPin');
  await expect(page.getByText(t('location:picker.mapFailedHint'))).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'location-picker-no-map');
});

test('one’s own profile', async ({ createWorker, openMyItems, press, t }) => {
  const page = await openMyItems(await createWorker('Марина', FULL_PROFILE));
  await press(page, 'profile:preview');
  await expect(page.getByText(t('profile:view.ownPublished'))).toBeVisible();
  await captureScreen(page, 'worker-profile-own');
});

test('profiles as a family sees them', async ({
  createWorker,
  db,
  factories,
  openApp,
  press,
  t,
}) => {
  const longestName = 'Анастасия-Александра Константиновна Преображенская-Иванова';
  const worker = await createWorker('Марина', { ...FULL_PROFILE, verified: true });
  await factories.createReview(await factories.createEmployer({ displayName: 'Елена' }), worker);
  await createWorker(longestName, LONGEST_PROFILE);
  const page = await openApp({ user: await factories.createEmployer() });
  const openProfile = (name) => page.getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: 'Марина' })).toBeVisible();
  await captureScreen(page, 'worker-cards');
  await page
    .getByRole('button', { name: t('search:nextStep.postVacancy.action') })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'search-first-vacancy');

  await openProfile('Марина');
  await expect(page.getByText('Елена')).toBeVisible();
  await captureScreen(page, 'worker-profile');
  await press(page, 'common:action.more');
  await captureDialog(page, 'worker-profile-menu');
  await press(page, 'ui:close');
  await press(page, 'ui:back');

  await openProfile(longestName);
  await expect(page.getByRole('heading', { name: longestName })).toBeVisible();
  await captureScreen(page, 'worker-profile-longest');
  await captureSection(page, t('profile:view.details'), 'worker-profile-longest-details');
  await press(page, 'ui:back');

  await db.doc(`workerProfiles/${worker.id}`).update({ published: false });
  await openProfile('Марина');
  await expect(page.getByText(t('profile:view.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'worker-profile-unavailable');
});
