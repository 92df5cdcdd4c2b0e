import { useTranslation } from 'react-i18next';

/**
 * @param {Record<string, string>} enumeration
 * @param {string} keyPrefix The enum's key in the `common` namespace.
 * @returns {{value: string, label: string}[]}
 */
export function useEnumOptions(enumeration, keyPrefix) {
  const { t } = useTranslation('common', { keyPrefix });
  return Object.values(enumeration).map((value) => ({ value, label: t(value) }));
}
