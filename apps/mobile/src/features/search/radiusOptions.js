import { SEARCH_RADII_KM } from '@podmoga/domain';

/**
 * @param {import('i18next').TFunction} t
 * @returns {{value: number | null, label: string}[]} Every radius, then the whole city.
 */
export function getRadiusOptions(t) {
  return [
    ...SEARCH_RADII_KM.map((value) => ({ value, label: t('ui:format.kilometers', { value }) })),
    { value: null, label: t('search:area.wholeCity') },
  ];
}
