import { getCity, getCityCurrency } from '../cities/index.js';
import { buildGeoFields } from '../geo/points.js';

/**
 * @param {object} values The result of `vacancyDraftSchema`.
 * @returns {object} The public fields that the owner writes.
 */
export function buildVacancyContent(values) {
  const { title, category, description, schedule, budget, budgetUnit, startDate, urgent } = values;
  return {
    ...{ title, category, description, schedule, budget, budgetUnit, startDate, urgent },
    ...buildGeoFields(values.point),
    cityId: values.cityId,
    currency: getCityCurrency(getCity(values.cityId)),
    hasAddress: values.address !== '',
  };
}
