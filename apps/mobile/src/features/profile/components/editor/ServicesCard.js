import {
  BUDGET_UNIT,
  CATEGORY,
  CHILD_AGE_GROUP,
  getCity,
  getCityCurrency,
  LISTING_TYPE,
  TUTOR_SUBJECT,
} from '@podmoga/domain';
import { Card, Column } from '@podmoga/mobile/core/components/index.js';
import { getCurrencySymbol } from '@podmoga/mobile/core/format/index.js';
import { FormChips, FormTextField, useEnumOptions } from '@podmoga/mobile/core/forms/index.js';
import { PayGuideHint } from '@podmoga/mobile/features/payGuides/components/PayGuideHint.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * The categories, their details, and the rate with the pay guide of the first chosen category.
 * @returns {import('react').ReactNode}
 */
export function ServicesCard() {
  const { t } = useTranslation('profile');
  const [categories, cityId] = useWatch({ name: ['categories', 'cityId'] });
  const categoryOptions = useEnumOptions(CATEGORY, 'category');
  const ageOptions = useEnumOptions(CHILD_AGE_GROUP, 'childAgeGroup');
  const subjectOptions = useEnumOptions(TUTOR_SUBJECT, 'tutorSubject');
  return (
    <Card title={t('sections.services')}>
      <FormChips multiple name="categories" options={categoryOptions} />
      {categories.includes(CATEGORY.NANNY) && (
        <FormChips
          multiple
          name="childAgeGroups"
          label={t('fields.childAgeGroups')}
          options={ageOptions}
        />
      )}
      {categories.includes(CATEGORY.TUTOR) && (
        <FormChips
          multiple
          name="tutorSubjects"
          label={t('fields.tutorSubjects')}
          options={subjectOptions}
        />
      )}
      <Column gap="sm">
        <FormTextField
          name="hourlyRate"
          label={t('fields.hourlyRate')}
          inputMode="numeric"
          suffix={getCurrencySymbol(getCityCurrency(getCity(cityId)))}
        />
        <PayGuideHint
          listingType={LISTING_TYPE.WORKER}
          category={categories[0]}
          cityId={cityId}
          unit={BUDGET_UNIT.HOUR}
        />
      </Column>
    </Card>
  );
}
