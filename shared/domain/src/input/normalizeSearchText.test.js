import { normalizeSearchText } from './normalizeSearchText.js';

describe('normalizeSearchText', () => {
  it.each([
    ['case and spacing', ' первая  ПОМОЩЬ', 'первая помощь'],
    ['ё', 'ОРЁЛ', 'орел'],
    ['a decomposed ё', 'Оре\u0308л', 'орел'],
    ['invisible characters', 'гла\u00ADжка\u200B', 'глажка'],
  ])('folds %s', (_description, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
