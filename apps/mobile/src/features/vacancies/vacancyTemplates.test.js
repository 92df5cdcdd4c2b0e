import { CATEGORY, completeVacancySchema, detectDiscriminatoryRequirements } from '@podmoga/domain';
import { en } from './locales/en.js';
import { ru } from './locales/ru.js';
import { VACANCY_TEMPLATES } from './vacancyTemplates.js';

const TYPED_VALUES = { budget: '600', cityId: 'moscow', address: 'Тверская, 1' };

it.each(Object.values(CATEGORY))('has lawful, publishable %s templates', (category) => {
  expect(VACANCY_TEMPLATES[category]).not.toHaveLength(0);
  for (const { id, ...fields } of VACANCY_TEMPLATES[category]) {
    for (const texts of [ru.templates[id], en.templates[id]]) {
      const values = { ...TYPED_VALUES, ...fields, ...texts, category };
      expect(completeVacancySchema.isValidSync(values)).toBe(true);
      expect(detectDiscriminatoryRequirements(`${texts.title}\n${texts.description}`)).toEqual([]);
    }
  }
});
