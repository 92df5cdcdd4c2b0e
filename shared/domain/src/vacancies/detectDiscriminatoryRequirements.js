import { normalizeSearchText } from '../input/normalizeSearchText.js';

/** Traits of the worker that a job advert may not require. */
export const PROTECTED_TRAIT = { SEX: 'sex', AGE: 'age', ETHNICITY: 'ethnicity' };

// `\b` does not match Cyrillic word boundaries, so clauses are padded with spaces instead.
const createPattern = (...alternatives) => new RegExp(` (?:${alternatives.join('|')}) `);

const ENDING = '[а-я]*';
const ADJECTIVES = '(?:[а-я]+(?:ая|ую|ый|ий|ого) ){0,2}';
const DEMAND =
  '(?:нужна|нужен|нужны|требуется|требуются|ищем|ищу|только|строго|желательно|предпочтительно|приглашаем|рассмотрим|рассматриваем)';
const REFUSAL = '(?:просьба )?не (?:рассматрива|беспоко|писать|звонить|отклика|подход|нужн)[а-я]*';
const WORKER =
  '(?:нян[яюи]|сиделк[ауи]|домработниц[ауы]|помощни(?:ца|цу|ка?)|уборщиц[ау]|репетитора?|повара?|водител[ья]|кандидат(?:ка|ы)?)';
const WORKER_EN =
  '(?:nanny|babysitter|carer|caregiver|cleaner|housekeeper|tutor|cook|driver|helper|candidates?|applicants?)';
const PERSON = '(?:женщин[ау]?|девушк[ау]|девушек|мужчин[ау]?|парень|парня)';
const NATIONALITY =
  '(?:русск(?:ая|ую|ие|их|ий|ого)|казах(?:а|и|ов)?|узбек(?:а|и|ов)?|таджик(?:а|и|ов)?|кавказц[а-я]+|приезжи[ехм]|мигрант[а-я]*)';

const SEX_PATTERN = createPattern(
  `${DEMAND} ${ADJECTIVES}${PERSON}`,
  `${WORKER} ${PERSON}`,
  `(?:женщин|мужчин)${ENDING} ${REFUSAL}`,
  `${PERSON} (?:от|до|не старше|не моложе) [2-5]\\d`,
  `(?:${WORKER}|${DEMAND}) (?:женского|мужского) пола`,
  'пол (?:женский|мужской|жен|муж)',
  `(?:fe)?male ${WORKER_EN}`,
  '(?:women|men|females?|males?|ladies) (?:only|preferred)',
  '(?:looking for|need|must be) an? (?:[a-z]+ )?(?:woman|man|lady)',
);

const WORKING_AGE = '(?:1[89]|[2-6]\\d)';
const AGE_PATTERN = createPattern(
  `не (?:старше|моложе|младше) ${WORKING_AGE}`,
  `${WORKER} (?:от|до|старше|моложе) ${WORKING_AGE} (?:лет|года)`,
  `(?:молод(?:ая|ую|ой|ого)|немолод(?:ая|ую)) ${ADJECTIVES}(?:${WORKER}|${PERSON})`,
  `(?:пенсионер|студент)${ENDING} ${REFUSAL}`,
  '(?:без|кроме) пенсионеров',
  `(?:no|not) (?:older|younger) than ${WORKING_AGE}`,
  `young ${WORKER_EN}`,
);
const AGE_RANGE_PATTERN = createPattern(
  `(?:от|до|старше|моложе) ${WORKING_AGE} (?:лет|года)`,
  `${WORKING_AGE} ${WORKING_AGE} (?:лет|года|years old)`,
  `возраст${ENDING} (?:от |до |${WORKING_AGE} )${WORKING_AGE}`,
  `aged? (?:under |over |from |up to |between |${WORKING_AGE} (?:to )?)${WORKING_AGE}`,
  `(?:under|over) ${WORKING_AGE} years (?:old|of age)`,
);
// In a clause with one of these words, a range is experience or the age of the person in care.
const OTHER_AGE_SUBJECT_PATTERN = createPattern(
  `(?:опыт|стаж|пожил|подопечн|пациент|больн|бабушк|дедушк|родител|ученик|учениц|взросл)${ENDING}`,
  'мам[аыеу]|мамой|пап[аыеу]|папой|отц[ау]|отцом|матери|за (?:женщиной|мужчиной)',
  'для (?:женщины|мужчины)',
  'experience|elderly|mother|father|parents?|patients?|students?',
);

const ETHNICITY_PATTERN = createPattern(
  'славян(?:е|ин|ина|ка|ку|ки|ок)?',
  `(?:славянск|европейск|азиатск)${ENDING} внешност${ENDING}`,
  '(?:русской|казахской|славянской) национальности|по национальности',
  'национальность (?:русск|казах|славян)[а-я]*',
  '(?:казаш|узбеч|таджич|киргиз|кыргыз|филиппин)к[ауи]',
  `${NATIONALITY} (?:${WORKER}|${PERSON}|${REFUSAL})`,
  `(?:только|без|кроме) (?:русски[ех]|казах(?:и|ов)|приезжих|мигрантов|кавказцев)(?! блюд| сказ| книг)`,
  `не из (?:средней )?азии|(?:азии|кавказа) ${REFUSAL}`,
  `(?:slavic|european|asian) (?:appearance|${WORKER_EN})`,
  '(?:slavs|russians|kazakhs) only|no (?:migrants|immigrants|asians)',
);

function splitClauses(text) {
  return text.split(/[.,;!?\n]/).map(
    (clause) =>
      ` ${normalizeSearchText(clause)
        .replace(/[^a-zа-я\d]+/g, ' ')
        .trim()} `,
  );
}

const CLAUSE_PREDICATES = {
  [PROTECTED_TRAIT.SEX]: (clause) => SEX_PATTERN.test(clause),
  [PROTECTED_TRAIT.AGE]: (clause) =>
    AGE_PATTERN.test(clause) ||
    (AGE_RANGE_PATTERN.test(clause) && !OTHER_AGE_SUBJECT_PATTERN.test(clause)),
  [PROTECTED_TRAIT.ETHNICITY]: (clause) => ETHNICITY_PATTERN.test(clause),
};

/**
 * Finds requirements on the worker's sex, age or ethnicity in Russian or English text.
 * The sex and age of the person in care are not requirements.
 * @param {string} text
 * @returns {string[]} `PROTECTED_TRAIT` values; empty for ordinary text.
 */
export function detectDiscriminatoryRequirements(text) {
  const clauses = splitClauses(text);
  return Object.values(PROTECTED_TRAIT).filter((trait) => clauses.some(CLAUSE_PREDICATES[trait]));
}
