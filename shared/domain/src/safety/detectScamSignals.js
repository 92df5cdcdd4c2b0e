import { normalizeSearchText } from '../input/normalizeSearchText.js';
import { SCAM_RULES } from './scamRules.js';

export { SCAM_SIGNAL } from './scamRules.js';

const LATIN_LOOKALIKES = { a: 'а', c: 'с', e: 'е', k: 'к', m: 'м', o: 'о', p: 'р', x: 'х', y: 'у' };

/** The second sentence of «Вам придёт код. Назовите его» names its object only by a pronoun. */
const BACK_REFERENCE = / (?:его|ее|их|it|them) /;

/** Latin letters inside a Cyrillic word are a common way to evade a filter. */
function replaceLookalikes(word) {
  if (!/[а-я]/.test(word)) return word;
  return word.replace(/[a-z]/g, (letter) => LATIN_LOOKALIKES[letter] ?? letter);
}

function normalizeSentence(sentence) {
  const words = normalizeSearchText(sentence)
    .replace(/['’]/g, '')
    .replace(/[₽₸$]/g, ' рублей ')
    .split(/[^a-zа-я\d]+/)
    .filter(Boolean);
  return ` ${words.map(replaceLookalikes).join(' ')} `;
}

function splitSentences(text) {
  const sentences = text
    .split(/[.!?;]\s|\n/)
    .map(normalizeSentence)
    .filter((sentence) => sentence.trim() !== '');
  return sentences.map((sentence, index) =>
    index > 0 && BACK_REFERENCE.test(sentence)
      ? sentences[index - 1] + sentence.slice(1)
      : sentence,
  );
}

function matchesRule(sentence, { required, excluded }) {
  const matches = (pattern) => pattern.test(sentence);
  return required.every(matches) && !excluded.some(matches);
}

/**
 * Finds requests for a prepayment, card details or a one-time code in Russian or English text.
 * @param {string} text
 * @returns {string[]} Distinct `SCAM_SIGNAL` values; empty for ordinary text.
 */
export function detectScamSignals(text) {
  const sentences = splitSentences(text);
  const firedRules = SCAM_RULES.filter((rule) =>
    sentences.some((sentence) => matchesRule(sentence, rule)),
  );
  return [...new Set(firedRules.map((rule) => rule.signal))];
}
