import { getCity, getCityCurrency, getSkillLabel, SEARCH_FILTER } from '@podmoga/domain';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

/**
 * @param {import('@podmoga/domain').SearchCriteria} criteria
 * @returns {(filter: string) => string} Describes the value of an active `SEARCH_FILTER`.
 */
export function useFilterLabel(criteria) {
  const { t, i18n } = useTranslation('search');
  const { formatCalendarDate, formatNumber, formatPay } = useFormat();

  function describeBudget() {
    const { budgetMin, budgetMax, budgetUnit, cityId } = criteria;
    const currency = getCityCurrency(getCity(cityId));
    const pay = formatPay(budgetMax ?? budgetMin, currency, budgetUnit, 'short');
    if (budgetMax === null) return t('chip.budgetFrom', { pay });
    if (budgetMin === null) return t('chip.budgetTo', { pay });
    return `${formatNumber(budgetMin)}–${pay}`;
  }

  function summarizeLabels([firstLabel, ...otherLabels]) {
    return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
  }

  function describeValues(enumName, values) {
    return summarizeLabels(values.map((value) => t(`common:${enumName}.${value}`)));
  }

  const describers = {
    [SEARCH_FILTER.CATEGORY]: (category) => t(`common:categoryPlural.${category}`),
    [SEARCH_FILTER.TUTOR_SUBJECT]: (subject) => t(`common:tutorSubject.${subject}`),
    [SEARCH_FILTER.CHILD_AGE_GROUPS]: (groups) => describeValues('childAgeGroup', groups),
    [SEARCH_FILTER.SKILLS]: (skills) =>
      summarizeLabels(skills.map((skill) => getSkillLabel(skill, i18n.language))),
    [SEARCH_FILTER.SCHEDULES]: (schedules) => describeValues('schedule', schedules),
    [SEARCH_FILTER.BUDGET]: describeBudget,
    [SEARCH_FILTER.AVAILABILITIES]: (states) =>
      summarizeLabels(states.map((state) => t(`availability.${state}`))),
    [SEARCH_FILTER.AVAILABLE_BY]: (date) =>
      t('chip.availableBy', { date: formatCalendarDate(date) }),
    [SEARCH_FILTER.LANGUAGES]: (languages) => describeValues('spokenLanguage', languages),
    [SEARCH_FILTER.MIN_RATING]: (rating) => t('chip.minRating', { rating: formatNumber(rating) }),
    [SEARCH_FILTER.VERIFIED_ONLY]: () => t('chip.verifiedOnly'),
    [SEARCH_FILTER.HAS_LICENCE]: () => t('chip.hasLicence'),
  };

  return (filter) => describers[filter](criteria[filter]);
}
