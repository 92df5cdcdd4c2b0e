import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DomainError, ERROR_CODE, MINUTE_MS, VALIDATION_CODE } from '@podmoga/domain';
import { getErrorMessage, getValidationMessage } from '../core/errors/index.js';
import { createI18n } from '../core/i18n/index.js';
import { TRANSLATIONS } from './index.js';

const PLURAL_FORMS = { ru: ['few', 'many', 'one', 'other'], en: ['one', 'other'] };
const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const KEY_GROUP_READ_WHOLE = /^(auth\.legal\.\w+\.sections|common\.(budgetUnit|childAgeGroup))\./;

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'object' ? listKeys(value, `${prefix}${key}.`) : [prefix + key],
  );
}

function listBaseKeys(language) {
  const keys = listKeys(TRANSLATIONS[language]);
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))];
}

function readSourceFiles() {
  const sourceDirectory = join(expect.getState().testPath, '../..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((path) => path.endsWith('.js') && !/locales|\.test\.js$/.test(path))
    .map((path) => readFileSync(join(sourceDirectory, path), 'utf8'));
}

/** One pattern for each string literal that could be a key. An interpolation matches one segment. */
function listKeyPatterns(sourceCode) {
  const namespaces = sourceCode.match(/(?<=useTranslation\(')\w+/g) ?? ['\\w+'];
  const literals = sourceCode.replace(/\$\{[^}]*\}/g, '*').match(/(?<=['"`])[\w.:*]+(?=['"`])/g);
  return (literals ?? [])
    .filter((literal) => /\w/.test(literal.replace(/^\w+:/, '')))
    .map((literal) => (literal.includes(':') ? literal : `(${namespaces.join('|')}):${literal}`))
    .map((key) => key.replace(/[.:]/g, '\\.').replaceAll('*', '\\w+'));
}

it('has no key that the code does not name', () => {
  const patterns = new Set(readSourceFiles().flatMap(listKeyPatterns));
  const namedKeyPattern = new RegExp(`^(${[...patterns].join('|')})$`);
  const unusedKeys = listBaseKeys('ru').filter(
    (key) => !namedKeyPattern.test(key) && !KEY_GROUP_READ_WHOLE.test(key),
  );

  expect(unusedKeys).toEqual([]);
});

it('has the same keys in Russian and English', () => {
  expect(listBaseKeys('en').sort()).toEqual(listBaseKeys('ru').sort());
});

describe.each(['ru', 'en'])('%s', (language) => {
  const { t } = createI18n({ resources: TRANSLATIONS, language });

  it('has every form of each plural', () => {
    const keys = listKeys(TRANSLATIONS[language]);
    const expectedKeys = keys
      .filter((key) => key.endsWith('_one'))
      .flatMap((key) => PLURAL_FORMS[language].map((form) => key.replace(/one$/, form)));

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it('has a complete text for every error code and validation code', () => {
    const params = { min: 1, max: 5, limit: 5, remainingAttemptCount: 2, retryAt: Date.now() };
    Object.assign(params, { maxMegabytes: 8, maxMegapixels: 40 });
    const messages = [
      ...Object.values(ERROR_CODE).map((code) => getErrorMessage(t, new DomainError(code, params))),
      ...Object.values(VALIDATION_CODE).map((code) => getValidationMessage(t, { code, params })),
    ];

    expect(messages.filter((message) => /^(error|validation)\.|\{\{/.test(message))).toEqual([]);
  });
});

describe('Russian texts', () => {
  const resources = {
    ru: {
      ...TRANSLATIONS.ru,
      sample: {
        greeting: '{{name}}: {{count}}',
        reviews_one: 'отзыв',
        reviews_few: 'отзыва',
        reviews_many: 'отзывов',
      },
    },
  };
  const { t } = createI18n({ resources, language: 'ru' });

  it('selects plural forms by count', () => {
    const forms = [1, 2, 5, 11, 21].map((count) => t('sample:reviews', { count }));

    expect(forms).toEqual(['отзыв', 'отзыва', 'отзывов', 'отзывов', 'отзыв']);
  });

  it.each(['<b>Имя</b>', '{{count}}', '$t(common:appName)', '$&', 'Әлия'])(
    'shows the name %s as typed',
    (name) => {
      expect(t('sample:greeting', { name, count: 3 })).toBe(`${name}: 3`);
    },
  );

  it('says when a limited action is available again', () => {
    const params = { limit: 20, retryAt: Date.now() + 2.5 * MINUTE_MS };

    expect(getErrorMessage(t, new DomainError(ERROR_CODE.RESPONSE_LIMIT, params))).toBe(
      'За сутки можно отправить 20 откликов. Следующий будет доступен через 3 минуты.',
    );
  });

  it('hides the message of an unexpected error', () => {
    expect(getErrorMessage(t, new TypeError('x is undefined'))).toBe(
      'Что-то пошло не так. Попробуйте ещё раз.',
    );
  });
});
