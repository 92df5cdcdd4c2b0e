import { parseAmount } from './parseAmount.js';

describe('parseAmount', () => {
  it.each([
    ['1 500', 1500],
    ['1\u00A0500', 1500],
    ['1\u202F500', 1500],
    ['\u200E1500 ', 1500],
    ['1500 ₽', 1500],
    ['1500р', 1500],
    ['1500 руб.', 1500],
    ['1500 Рублей', 1500],
    ['1500,00', 1500],
    ['280 000 тг', 280000],
    ['₸ 280000', 280000],
  ])('reads %j as %i', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each([
    '',
    '0',
    '-5',
    '500-700',
    '500 70',
    '1,500',
    '1.000',
    '1500,50',
    '1e3',
    '50 т',
    'договорная',
  ])('returns null for %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });
});
