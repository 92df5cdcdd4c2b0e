import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { ru, en: enUS };
const MAX_RELATIVE_DAYS = 6;

function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Creates the date and time formatters for one language. Instants are epoch milliseconds.
 * @param {import('i18next').TFunction} t Bound to the `ui` namespace.
 * @param {string} language
 * @returns {Record<string, Function>}
 */
export function createDateFormatters(t, language) {
  const locale = DATE_LOCALES[language];

  function formatDate(date) {
    return format(date, isSameYear(date, Date.now()) ? 'd MMMM' : 'd MMMM yyyy', { locale });
  }

  function formatTime(timeMs) {
    return format(timeMs, 'HH:mm');
  }

  function formatCalendarDate(isoDate) {
    return formatDate(parseISO(isoDate));
  }

  function formatDayLabel(timeMs) {
    const dayCount = differenceInCalendarDays(Date.now(), timeMs);
    const key = ['format.today', 'format.yesterday'][dayCount];
    return key ? capitalize(t(key)) : formatDate(timeMs);
  }

  function formatRelativeTime(timeMs) {
    const elapsedMs = Date.now() - timeMs;
    const dayCount = differenceInCalendarDays(Date.now(), timeMs);
    if (elapsedMs < millisecondsInMinute) {
      return t('format.justNow');
    }
    if (elapsedMs < millisecondsInHour) {
      return t('format.minutesAgo', { count: Math.floor(elapsedMs / millisecondsInMinute) });
    }
    if (dayCount === 0) {
      return t('format.hoursAgo', { count: Math.floor(elapsedMs / millisecondsInHour) });
    }
    if (dayCount === 1) {
      return t('format.yesterday');
    }
    return dayCount <= MAX_RELATIVE_DAYS
      ? t('format.daysAgo', { count: dayCount })
      : formatDate(timeMs);
  }

  function formatCityDateTime(timeMs, city) {
    // Shifting the instant and reading it as UTC keeps the device's time zone out of the result.
    const shiftedDate = new Date(timeMs + city.utcOffsetMinutes * millisecondsInMinute);
    const [isoDate, isoTime] = shiftedDate.toISOString().split('T');
    const weekday = capitalize(format(parseISO(isoDate), 'cccc', { locale }));
    return `${weekday}, ${formatCalendarDate(isoDate)}, ${isoTime.slice(0, 5)}`;
  }

  return {
    formatDate,
    formatTime,
    formatCalendarDate,
    formatDayLabel,
    formatRelativeTime,
    formatCityDateTime,
  };
}
