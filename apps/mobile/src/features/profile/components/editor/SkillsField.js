import { appendSkills, getSkillLabel, getSuggestedSkills } from '@podmoga/domain';
import { IconButton } from '@podmoga/mobile/core/components/index.js';
import { FormChips, FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * The chosen categories' suggested skills as chips, and an input for others. The typed text is a
 * form value, so it is part of the draft and is saved even when it was not added.
 * @returns {import('react').ReactNode}
 */
export function SkillsField() {
  const { t, i18n } = useTranslation('profile');
  const { getValues, setValue, trigger } = useFormContext();
  const [categories, skills] = useWatch({ name: ['categories', 'skills'] });
  const options = [...new Set([...getSuggestedSkills(categories), ...skills])].map((skill) => ({
    value: skill,
    label: getSkillLabel(skill, i18n.language),
  }));

  async function addTypedSkills() {
    // The schema validates `skills` with the typed text appended, so refused text stays editable.
    if (!(await trigger('skills'))) return;
    setValue('skills', appendSkills(skills, getValues('skillText')));
    setValue('skillText', '');
  }

  return (
    <>
      <FormChips multiple name="skills" label={t('fields.skills')} options={options} />
      <FormTextField
        name="skillText"
        aria-label={t('fields.skillText')}
        placeholder={t('fields.skillText')}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedSkills}
        trailing={
          <IconButton
            icon="add"
            tone="primary"
            label={t('fields.addSkill')}
            onPress={addTypedSkills}
          />
        }
      />
    </>
  );
}
