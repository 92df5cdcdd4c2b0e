import { getCity, getCityCurrency, getCityDate, searchCities } from './index.js';

describe('searchCities', () => {
  it.each([
    ['орел', 'Орёл'],
    ['ОРЁЛ ', 'Орёл'],
    ['петербург', 'Санкт-Петербург'],
    ['санкт петербург', 'Санкт-Петербург'],
    ['г. Казань', 'Казань'],
    ['almaty', 'Алматы'],
  ])('ranks first for %j the city %s', (text, expectedName) => {
    expect(searchCities(text)[0].name).toBe(expectedName);
  });

  it('finds nothing for an unknown name', () => {
    expect(searchCities('атлантида')).toEqual([]);
  });
});

it.each([
  ['moscow', 'RUB'],
  ['almaty', 'KZT'],
])('prices %s in %s', (cityId, expectedCurrency) => {
  expect(getCityCurrency(getCity(cityId))).toBe(expectedCurrency);
});

it('starts a date at the midnight of the city', () => {
  expect(getCityDate(getCity('almaty'), Date.parse('2027-01-14T19:00:00Z'))).toBe('2027-01-15');
});
