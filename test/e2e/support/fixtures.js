import { test as base, expect } from '@playwright/test';
import { createAdminClient } from '@podmoga/dev-seed/adminClient.js';
import { createFactories } from '@podmoga/dev-seed/factories.js';
import { COLLECTION, getCity, getCityCenter, LANGUAGE } from '@podmoga/domain';
import { createI18n } from '@podmoga/mobile/core/i18n/index.js';
import { TRANSLATIONS } from '@podmoga/mobile/translations/index.js';
import { createConsoleErrorLog, OFFLINE_ERRORS } from './consoleErrors.js';
import { loadPreview, signIn } from './preview.js';
import { storeProfilePhoto } from './profilePhoto.js';

/** One for each Playwright worker. They share Moscow's time zone, and are hours apart. */
const TEST_CITY_IDS = ['kazan', 'voronezh', 'krasnodar', 'yaroslavl'];

/** The Firestore SDK requests this after a dropped connection; a test must stay on loopback. */
const CONNECTIVITY_PROBE_URL = /\/images\/cleardot\.gif/;

async function deleteListings(db, cityId) {
  for (const name of [COLLECTION.WORKER_PROFILES, COLLECTION.VACANCIES]) {
    const { docs } = await db.collection(name).where('cityId', '==', cityId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
}

/** Playwright's `test` with the app's fixtures, which `docs/testing.md` lists. */
export const test = base.extend({
  language: [LANGUAGE.RU, { option: true }],

  t: ({ language }, provide) => provide(createI18n({ resources: TRANSLATIONS, language }).t),

  admin: [({}, provide) => provide(createAdminClient()), { scope: 'worker' }],

  db: ({ admin }, provide) => provide(admin.db),

  async city({ db }, provide, { parallelIndex }) {
    const city = getCity(TEST_CITY_IDS[parallelIndex]);
    await deleteListings(db, city.id);
    await provide({ ...city, center: getCityCenter(city) });
  },

  async factories({ admin, city }, provide) {
    const factories = createFactories({ ...admin, cityId: city.id });
    async function createWorker(fields) {
      const worker = await factories.createWorker(fields);
      if (worker.profile.photoUrl) await storeProfilePhoto(admin.db, worker.profile);
      return worker;
    }
    await provide({ ...factories, createWorker });
  },

  async consoleErrors({}, provide) {
    const consoleErrors = createConsoleErrorLog();
    await provide(consoleErrors);
    expect(consoleErrors.getUnexpected(), 'console errors').toEqual([]);
  },

  setOffline: ({ consoleErrors }, provide) =>
    provide((page, isOffline) => {
      consoleErrors.allow(OFFLINE_ERRORS);
      return page.context().setOffline(isOffline);
    }),

  async openApp({ admin, browser, consoleErrors, language, viewport, colorScheme }, provide) {
    const defaults = { language, colorScheme, width: viewport.width };
    const contexts = [];

    await provide(async (options) => {
      const { user, language, colorScheme, width, ...deviceState } = { ...defaults, ...options };
      const context = await browser.newContext({ colorScheme, viewport: { ...viewport, width } });
      contexts.push(context);
      await context.route(CONNECTIVITY_PROBE_URL, (route) => route.fulfill({ status: 204 }));
      const page = await context.newPage();
      consoleErrors.watch(page);
      const position = user?.cityId ? getCityCenter(getCity(user.cityId)) : undefined;
      await loadPreview(page, {
        languageCode: language,
        ...(position && { position }),
        ...deviceState,
      });
      if (user) await signIn(page, admin, { userId: user.id, language });
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});
