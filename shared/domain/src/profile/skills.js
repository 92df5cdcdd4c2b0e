import { CATEGORY, LANGUAGE } from '../core/index.js';
import { normalizeSearchText, removeFormatCharacters } from '../input/index.js';

// A suggested skill is stored in Russian, so that one filter matches it in either interface language.
const ENGLISH_LABELS_BY_CATEGORY = {
  [CATEGORY.NANNY]: {
    'Первая помощь': 'First aid',
    'Развивающие занятия': 'Learning activities',
    'Готовлю детям': 'Cooking for children',
    'Помощь с уроками': 'Homework help',
    'Сопровождение на кружки': 'School runs',
    Медкнижка: 'Health certificate',
  },
  [CATEGORY.CLEANING]: {
    'Генеральная уборка': 'Deep cleaning',
    'Мытьё окон': 'Window cleaning',
    'Уборка после ремонта': 'After-renovation cleaning',
    'Химчистка мебели': 'Upholstery cleaning',
    'Свой инвентарь': 'Own equipment',
  },
  [CATEGORY.TUTOR]: {
    'Подготовка к школе': 'School readiness',
    'Помощь с уроками': 'Homework help',
    'Подготовка к олимпиадам': 'Olympiad coaching',
    'Занятия онлайн': 'Online lessons',
  },
  [CATEGORY.CARER]: {
    'Первая помощь': 'First aid',
    'Уход за лежачими': 'Bedridden care',
    'Уход при деменции': 'Dementia care',
    'Уход после инсульта': 'Stroke recovery care',
    Уколы: 'Injections',
    Медкнижка: 'Health certificate',
  },
  [CATEGORY.HOUSEKEEPER]: {
    'Стирка и глажка': 'Laundry and ironing',
    'Домашняя кухня': 'Home cooking',
    'Покупка продуктов': 'Grocery shopping',
    'Уход за гардеробом': 'Wardrobe care',
    'Уход за животными': 'Pet care',
  },
  [CATEGORY.COOK]: {
    'Домашняя кухня': 'Home cooking',
    'Диетическое питание': 'Special diets',
    'Готовлю детям': 'Cooking for children',
    Выпечка: 'Baking',
    Медкнижка: 'Health certificate',
  },
  [CATEGORY.DRIVER]: {
    'Свой автомобиль': 'Own car',
    'Детское кресло': 'Child seat',
    'Поездки за город': 'Out-of-town trips',
  },
  [CATEGORY.OTHER]: {
    'Уход за животными': 'Pet care',
    'Работа в саду': 'Gardening',
    'Мелкий ремонт': 'Small repairs',
  },
};

const ENGLISH_LABELS = new Map(Object.values(ENGLISH_LABELS_BY_CATEGORY).flatMap(Object.entries));

const SKILLS_BY_SEARCH_TEXT = new Map(
  [...ENGLISH_LABELS].flatMap(([skill, englishLabel]) => [
    [normalizeSearchText(skill), skill],
    [normalizeSearchText(englishLabel), skill],
  ]),
);

/**
 * @param {string[]} categories `CATEGORY` values.
 * @returns {string[]} Distinct skills, in their stored form.
 */
export function getSuggestedSkills(categories) {
  const skills = categories.flatMap((category) =>
    Object.keys(ENGLISH_LABELS_BY_CATEGORY[category]),
  );
  return [...new Set(skills)];
}

/**
 * @param {string} skill A stored skill.
 * @param {string} language A `LANGUAGE` value.
 * @returns {string} The translation of a suggested skill; any other skill as typed.
 */
export function getSkillLabel(skill, language) {
  return (language === LANGUAGE.EN && ENGLISH_LABELS.get(skill)) || skill;
}

/**
 * @param {string} text One skill as typed.
 * @returns {string} The stored form: a suggested skill when `text` names one in either language.
 */
export function normalizeSkill(text) {
  return (
    SKILLS_BY_SEARCH_TEXT.get(normalizeSearchText(text)) ??
    removeFormatCharacters(text).replace(/\s+/g, ' ').trim()
  );
}

/**
 * Appends the skills in `text`, skipping those that differ from a present one only in case or ё.
 * @param {string[]} skills
 * @param {string} text Skills separated by commas, semicolons or line breaks.
 * @returns {string[]}
 */
export function appendSkills(skills, text) {
  const allSkills = [...skills, ...text.split(/[,;\n]/).map(normalizeSkill)].filter(Boolean);
  const searchTexts = allSkills.map(normalizeSearchText);
  return allSkills.filter((_skill, index) => searchTexts.indexOf(searchTexts[index]) === index);
}
