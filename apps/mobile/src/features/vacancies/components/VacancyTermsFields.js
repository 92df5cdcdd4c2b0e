import {
  BUDGET_UNIT,
  getCity,
  getCityCurrency,
  getCityDate,
  LISTING_TYPE,
  SCHEDULE,
} from '@podmoga/domain';
import { Card, Column } from '@podmoga/mobile/core/components/index.js';
import { getCurrencySymbol } from '@podmoga/mobile/core/format/index.js';
import {
  FormChips,
  FormDateField,
  FormSwitch,
  FormTextField,
  useEnumOptions,
} from '@podmoga/mobile/core/forms/index.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { PayGuideHint } from '@podmoga/mobile/features/payGuides/components/PayGuideHint.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * The pay with the local guide, the schedule, the start date and the urgency.
 * @returns {import('react').ReactNode}
 */
export function VacancyTermsFields() {
  const { t } = useTranslation('vacancies');
  const nowMs = useCurrentTime();
  const [category, cityId, unit] = useWatch({ name: ['category', 'cityId', 'budgetUnit'] });
  const city = getCity(cityId);
  const unitOptions = useEnumOptions(BUDGET_UNIT, 'budgetUnit');
  const scheduleOptions = useEnumOptions(SCHEDULE, 'schedule');

  return (
    <Card title={t('editor.terms')}>
      <Column gap="sm">
        <FormTextField
          name="budget"
          label={t('editor.budget')}
          inputMode="numeric"
          suffix={getCurrencySymbol(getCityCurrency(city))}
        />
        <PayGuideHint listingType={LISTING_TYPE.VACANCY} {...{ category, cityId, unit }} />
      </Column>
      <FormChips name="budgetUnit" label={t('editor.budgetUnit')} options={unitOptions} />
      <FormChips
        optional
        clearable
        name="schedule"
        label={t('editor.schedule')}
        options={scheduleOptions}
      />
      <FormDateField
        optional
        name="startDate"
        label={t('editor.startDate')}
        placeholder={t('editor.anyStartDate')}
        min={getCityDate(city, nowMs)}
      />
      <FormSwitch name="urgent" label={t('urgent')} hint={t('editor.urgentHint')} />
    </Card>
  );
}
