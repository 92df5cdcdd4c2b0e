import { getCity } from '@podmoga/domain';

import { en } from '../components/locales/en.js';
import { ru } from '../components/locales/ru.js';
import { createI18n } from '../i18n/index.js';
import { createFormatters } from './createFormatters.js';

const i18n = createI18n({ resources: { ru: { ui: ru }, en: { ui: en } }, language: 'ru' });
const russian = createFormatters(i18n, 'ru');
const english = createFormatters(i18n, 'en');

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

function getLocalTimeMs(localDateTime) {
  return new Date(localDateTime).getTime();
}

beforeAll(() => jest.useFakeTimers({ now: getLocalTimeMs('2027-01-11T22:00') }));
afterAll(() => jest.useRealTimers());

test.each([
  [[550, 'RUB', 'hour', 'short'], '550 ₽/ч', '550 ₽/h'],
  [[15000, 'KZT', 'shift'], '15 000 ₸ за смену', '15,000 ₸ a shift'],
  [[280000, 'KZT', 'month', 'long'], '280 000 ₸ в месяц', '280,000 ₸ a month'],
])('formats the pay %j', (parameters, expectedRussian, expectedEnglish) => {
  expect(normalizeSpaces(russian.formatPay(...parameters))).toBe(expectedRussian);
  expect(normalizeSpaces(english.formatPay(...parameters))).toBe(expectedEnglish);
});

test('keeps an amount and its currency on one line', () => {
  expect(russian.formatMoney(15000, 'RUB')).not.toContain(' ');
});

test.each([
  [0, 'По соседству'],
  [0.2, 'По соседству'],
  [0.62, '600 м'],
  [0.96, '1 км'],
  [1.24, '1,2 км'],
  [9.97, '10 км'],
  [14.4, '14 км'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(normalizeSpaces(russian.formatDistance(distanceKm))).toBe(expected);
});

test('formats a rating with one decimal', () => {
  expect([russian.formatRating(5), english.formatRating(4.87)]).toEqual(['5,0', '4.9']);
});

test.each([
  ['2027-01-11T22:03', 'только что'],
  ['2027-01-11T21:39', '21 минуту назад'],
  ['2027-01-11T20:00', '2 часа назад'],
  ['2027-01-11T11:00', '11 часов назад'],
  ['2027-01-10T23:00', 'вчера'],
  ['2027-01-08T12:00', '3 дня назад'],
  ['2027-01-04T12:00', '4 января'],
  ['2026-12-30T12:00', '30 декабря 2026'],
])('formats %s relative to now as %s', (localDateTime, expected) => {
  expect(russian.formatRelativeTime(getLocalTimeMs(localDateTime))).toBe(expected);
});

test.each([
  ['2027-01-11T00:00', 'Сегодня'],
  ['2027-01-10T23:59', 'Вчера'],
  ['2027-01-09T12:00', '9 января'],
])('labels the day of %s as %s', (localDateTime, expected) => {
  expect(russian.formatDayLabel(getLocalTimeMs(localDateTime))).toBe(expected);
});

test('formats a time on the 24-hour clock', () => {
  expect(english.formatTime(getLocalTimeMs('2027-01-11T18:05'))).toBe('18:05');
});

test('formats a calendar date', () => {
  expect(russian.formatCalendarDate('2027-02-01')).toBe('1 февраля');
});

test.each([
  ['almaty', '2027-01-15T05:00Z', 'Пятница, 15 января, 10:00'],
  ['moscow', '2027-01-15T15:30Z', 'Пятница, 15 января, 18:30'],
  ['moscow', '2027-01-15T21:30Z', 'Суббота, 16 января, 00:30'],
])('formats an instant in the time of %s: %s', (cityId, instant, expected) => {
  expect(russian.formatCityDateTime(Date.parse(instant), getCity(cityId))).toBe(expected);
});

test('names a city in the chosen language', () => {
  const city = getCity('moscow');
  expect([russian.formatCityName(city), english.formatCityName(city)]).toEqual([
    'Москва',
    'Moscow',
  ]);
});
