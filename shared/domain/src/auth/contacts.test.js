import { canReceiveSms, formatContact, normalizeContact } from './contacts.js';

describe('normalizeContact', () => {
  it.each([
    ['8 (916) 123-45-67', '+79161234567'],
    ['9161234567', '+79161234567'],
    ['79161234567', '+79161234567'],
    ['+7 916 123 45 67', '+79161234567'],
    ['\u202A+7\u00A0916\u00A0123\u201145\u201167\u202C', '+79161234567'],
    ['tel:+79161234567', '+79161234567'],
    ['8 701 123 45 67', '+77011234567'],
    ['+998 90 123 45 67', '+998901234567'],
    ['998 90 123 45 67', '+998901234567'],
    ['8 (495) 123-45-67', '+74951234567'],
  ])('reads the phone number %j', (text, value) => {
    expect(normalizeContact(text)).toEqual({ kind: 'phone', value });
  });

  it.each([
    [' User@Example.COM ', 'user@example.com'],
    ['\u200Efirst.last+tag@mail.example.com\n', 'first.last+tag@mail.example.com'],
    ['user@Пример.рф', 'user@пример.рф'],
  ])('reads the address %j', (text, value) => {
    expect(normalizeContact(text)).toEqual({ kind: 'email', value });
  });

  it.each([
    '',
    '12345',
    '8 916 123 45',
    '+7 916 123 45 678',
    '89161234567 89161234568',
    'user@',
    'user@example',
    'user..name@example.com',
    'user@m\u0430il.ru',
    'one@example.com, two@example.com',
    'user@exam\nple.com',
    'user@example.com\nBcc: other',
    `${'a'.repeat(250)}@example.com`,
    null,
  ])('returns null for %j', (text) => {
    expect(normalizeContact(text)).toBeNull();
  });
});

describe('canReceiveSms', () => {
  it.each(['+79161234567', '+77011234567', '+998901234567', '+375291234567', '+996555123456'])(
    'accepts the CIS mobile number %s',
    (phone) => expect(canReceiveSms(phone)).toBe(true),
  );

  it.each(['+74951234567', '+78001234567', '+447400123456'])(
    'refuses the landline or foreign number %s',
    (phone) => expect(canReceiveSms(phone)).toBe(false),
  );
});

it('formats a phone number in groups', () => {
  expect(formatContact({ kind: 'phone', value: '+79161234567' })).toBe('+7 916 123 45 67');
});
