import { maskDocumentNumber } from './maskDocumentNumber.js';

it.each([
  ['45 12 345678', '5678'],
  ['4512 № 345678', '5678'],
  ['серия 4512, номер 345678', '5678'],
  ['\u200e45\u00a012\u2011345678 ', '5678'],
  ['N12345678', '5678'],
  ['AB 1234567', '4567'],
  ['МР1234567', '4567'],
  ['123456789', '6789'],
  ['1234567', '4567'],
  ['123456780012', '0012'],
  ['123456A', '3456'],
])('keeps only the last 4 digits of %j', (text, expectedDigits) => {
  expect(maskDocumentNumber(text)).toBe(expectedDigits);
});

it.each(['', '   ', '123456', '1234567890123', 'ABCDEFG123', '4512 ****78', 'не помню'])(
  'refuses %j',
  (text) => {
    expect(maskDocumentNumber(text)).toBeNull();
  },
);
