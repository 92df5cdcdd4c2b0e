import { appendSkills, getSkillLabel, getSuggestedSkills } from './skills.js';

test('suggests a skill shared by two categories once', () => {
  const skills = getSuggestedSkills(['nanny', 'carer']);
  expect(skills.filter((skill) => skill === 'Первая помощь')).toHaveLength(1);
});

test.each([' первая  ПОМОЩЬ', 'first aid'])('stores "%s" as the suggested skill', (text) => {
  expect(appendSkills([], text)).toEqual(['Первая помощь']);
});

test('splits a typed list and skips blanks and duplicates', () => {
  expect(appendSkills(['Шитьё'], 'шитье, Шахматы;; шахматы ')).toEqual(['Шитьё', 'Шахматы']);
});

test('translates a suggested skill and leaves any other as typed', () => {
  expect(getSkillLabel('Первая помощь', 'en')).toBe('First aid');
  expect(getSkillLabel('constructor', 'en')).toBe('constructor');
});
