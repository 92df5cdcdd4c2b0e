const CURRENCY_SYMBOLS = { RUB: '₽', KZT: '₸' };
const NEARBY_MAX_KM = 0.2;

/**
 * @param {string} currency `RUB` or `KZT`.
 * @returns {string}
 */
export function getCurrencySymbol(currency) {
  return CURRENCY_SYMBOLS[currency];
}

/**
 * Creates the formatters of amounts, distances and ratings for one language.
 * @param {import('i18next').TFunction} t Bound to the `ui` namespace.
 * @param {string} language
 * @returns {Record<string, Function>}
 */
export function createNumberFormatters(t, language) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const ratingFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatNumber(value) {
    return numberFormat.format(value);
  }

  function formatRating(rating) {
    return ratingFormat.format(rating);
  }

  function formatMoney(amount, currency) {
    return `${formatNumber(amount)}\u00A0${getCurrencySymbol(currency)}`;
  }

  function formatPay(amount, currency, unit, length = 'long') {
    return t(`format.pay.${length}.${unit}`, { money: formatMoney(amount, currency) });
  }

  function formatDistance(distanceKm) {
    if (distanceKm <= NEARBY_MAX_KM) {
      return t('format.nearby');
    }
    // Stored points are accurate to about 100 m, so a finer figure would be invented.
    const meters = Math.round(distanceKm * 10) * 100;
    if (meters < 1000) {
      return t('format.meters', { value: meters });
    }
    const kilometers = distanceKm < 10 ? meters / 1000 : Math.round(distanceKm);
    return t('format.kilometers', { value: formatNumber(kilometers) });
  }

  return { formatNumber, formatRating, formatMoney, formatPay, formatDistance };
}
