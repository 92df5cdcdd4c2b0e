import { buildSearchCriteria } from '@podmoga/domain';

import { parseSearchSettings } from './searchSettings.js';

const ACCOUNT = { listingType: 'worker', cityId: 'moscow' };

function createStoredSettings(fields) {
  const filters = { category: 'nanny', budgetMax: 600, origin: { lat: 55.8, lng: 37.5 } };
  const criteria = { ...buildSearchCriteria({ ...ACCOUNT, ...filters }), ...fields };
  return { accountCityId: 'moscow', originKind: 'map_point', criteria };
}

it('restores valid settings', () => {
  expect(parseSearchSettings(createStoredSettings(), ACCOUNT)).toEqual(createStoredSettings());
});

it.each([
  ['nothing', null],
  ['a string', 'nanny'],
  ['an unknown origin kind', { ...createStoredSettings(), originKind: 'office' }],
  ['an unknown category', createStoredSettings({ category: 'gardener' })],
  ['a radius that is not offered', createStoredSettings({ radiusKm: 7 })],
  ['criteria without an origin', createStoredSettings({ origin: undefined })],
  ['criteria of the other role', createStoredSettings({ listingType: 'vacancy' })],
])('returns the defaults for %s', (_description, storedValue) => {
  expect(parseSearchSettings(storedValue, ACCOUNT)).toEqual({
    accountCityId: 'moscow',
    originKind: 'device',
    criteria: buildSearchCriteria(ACCOUNT),
  });
});

it('keeps the filters and resets the origin in another city', () => {
  const settings = parseSearchSettings(createStoredSettings(), { ...ACCOUNT, cityId: 'kazan' });

  expect(settings).toMatchObject({
    originKind: 'device',
    criteria: { cityId: 'kazan', category: 'nanny', budgetMax: 600 },
  });
});

it('drops the budget in a city with another currency', () => {
  const settings = parseSearchSettings(createStoredSettings(), { ...ACCOUNT, cityId: 'almaty' });

  expect(settings.criteria).toMatchObject({ category: 'nanny', budgetMax: null });
});
