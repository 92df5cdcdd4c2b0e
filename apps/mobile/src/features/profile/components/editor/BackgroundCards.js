import { LIMITS, SPOKEN_LANGUAGE } from '@podmoga/domain';
import { Card } from '@podmoga/mobile/core/components/index.js';
import {
  FormChips,
  FormSwitch,
  FormTextField,
  useEnumOptions,
} from '@podmoga/mobile/core/forms/index.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SkillsField } from './SkillsField.js';

/**
 * The experience, the about text, the skills and the education.
 * @returns {import('react').ReactNode}
 */
export function ExperienceCard() {
  const { t } = useTranslation('profile');
  return (
    <Card title={t('sections.experience')}>
      <FormTextField
        name="experienceYears"
        label={t('fields.experienceYears')}
        inputMode="numeric"
      />
      <FormTextField
        multiline
        name="about"
        label={t('fields.about')}
        placeholder={t('fields.aboutPlaceholder')}
        counterLimit={LIMITS.ABOUT_MAX_LENGTH}
      />
      <SkillsField />
      <FormTextField
        multiline
        name="education"
        label={t('fields.education')}
        placeholder={t('fields.educationPlaceholder')}
        style={styles.shortText}
      />
    </Card>
  );
}

/**
 * The languages, the citizenship, the hobbies and the driving licence.
 * @returns {import('react').ReactNode}
 */
export function ExtrasCard() {
  const { t } = useTranslation('profile');
  const languageOptions = useEnumOptions(SPOKEN_LANGUAGE, 'spokenLanguage');
  return (
    <Card title={t('sections.extras')}>
      <FormChips
        multiple
        name="languages"
        label={t('fields.languages')}
        options={languageOptions}
      />
      <FormTextField name="citizenship" label={t('fields.citizenship')} autoCapitalize="words" />
      <FormTextField
        multiline
        name="hobbies"
        label={t('fields.hobbies')}
        style={styles.shortText}
      />
      <FormSwitch name="hasLicence" label={t('fields.hasLicence')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  shortText: { minHeight: 72 },
});
