import { parseSignInCode } from './signIn.js';

describe('parseSignInCode', () => {
  it.each([
    ['475939', '475939'],
    ['475 939', '475939'],
    ['475-939', '475939'],
    ['\u200E047593\n', '047593'],
    ['Подмога: код 475939. Действует 10 минут.', '475939'],
  ])('reads %j', (text, expectedCode) => {
    expect(parseSignInCode(text)).toBe(expectedCode);
  });

  it.each(['', '47593', '4759391', 'код'])('returns null for %j', (text) => {
    expect(parseSignInCode(text)).toBeNull();
  });
});
