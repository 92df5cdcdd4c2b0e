import { DAY_MS, getCity, getCityDate, HOUR_MS } from '@podmoga/domain';
import { convertPrice, pickPoint } from './cities.js';
import { createRandom } from './random.js';
import { VACANCY_TEXTS } from './vacancyTexts.js';

async function seedVacancy(factories, demoCity, index) {
  const { cityId, names } = demoCity;
  const id = `${cityId}-employer-${index}`;
  const random = createRandom(id);
  const verified = random.getBoolean(0.5);
  const employer = await factories.createEmployer({
    id,
    cityId,
    displayName: random.pickItem([...names.female, ...names.male]),
    publicUser: { verified },
  });

  const { budget, ...text } = VACANCY_TEXTS[index % VACANCY_TEXTS.length];
  const startMs = Date.now() + random.getInteger(3, 30) * DAY_MS;
  const vacancy = await factories.createVacancy(employer, {
    ...text,
    id: `${cityId}-vacancy-${index}`,
    budget: convertPrice((budget * random.getInteger(90, 115)) / 100, demoCity),
    point: pickPoint(random, demoCity),
    urgent: random.getBoolean(0.2),
    startDate: random.getBoolean(0.4) ? getCityDate(getCity(cityId), startMs) : null,
    verified,
    now: new Date(Date.now() - random.getInteger(1, 240) * HOUR_MS),
  });
  return { employer, vacancy };
}

/**
 * Stores the employers of one city, each with a published vacancy.
 * @param {object} factories
 * @param {object} demoCity An item of `DEMO_CITIES`.
 * @returns {Promise<{employer: object, vacancy: object}[]>}
 */
export function seedVacancies(factories, demoCity) {
  return Promise.all(
    Array.from({ length: demoCity.vacancyCount }, (_value, index) =>
      seedVacancy(factories, demoCity, index),
    ),
  );
}
