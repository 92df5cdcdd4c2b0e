import { detectDiscriminatoryRequirements, LIMITS } from '@podmoga/domain';
import { Banner, Card } from '@podmoga/mobile/core/components/index.js';
import { FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

function DiscriminationHint() {
  const { t } = useTranslation('vacancies');
  const texts = useWatch({ name: ['title', 'description'] });
  const traits = detectDiscriminatoryRequirements(texts.join('\n'));
  if (traits.length === 0) return null;
  const labels = traits.map((trait) => t(`discrimination.${trait}`));
  const traitList = [labels.slice(0, -1).join(', '), labels[labels.length - 1]]
    .filter(Boolean)
    .join(t('discrimination.conjunction'));
  return (
    <Banner
      tone="warning"
      title={t('discrimination.title', { traits: traitList })}
      message={t('discrimination.message')}
    />
  );
}

/**
 * The title and description, with a hint that does not prevent publication.
 * @returns {import('react').ReactNode}
 */
export function VacancyTextFields() {
  const { t } = useTranslation('vacancies');
  return (
    <Card title={t('editor.about')}>
      <FormTextField
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        counterLimit={LIMITS.VACANCY_TITLE_MAX_LENGTH}
      />
      <FormTextField
        multiline
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        hint={t('editor.descriptionHint', { min: LIMITS.VACANCY_DESCRIPTION_MIN_LENGTH })}
        counterLimit={LIMITS.VACANCY_DESCRIPTION_MAX_LENGTH}
        style={styles.description}
      />
      <DiscriminationHint />
    </Card>
  );
}

// A template's description fits without scrolling.
const styles = StyleSheet.create({ description: { minHeight: 168 } });
