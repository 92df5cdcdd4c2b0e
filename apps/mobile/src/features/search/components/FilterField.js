import {
  AVAILABILITY,
  BUDGET_UNIT,
  CATEGORY,
  CHILD_AGE_GROUP,
  getCity,
  getCityCurrency,
  getSkillLabel,
  getSuggestedSkills,
  LIMITS,
  LISTING_TYPE,
  SCHEDULE,
  SEARCH_FILTER,
  SEARCH_MIN_RATINGS,
  SEARCH_SKILL_MAX_COUNT,
  SPOKEN_LANGUAGE,
  TUTOR_SUBJECT,
} from '@podmoga/domain';
import { Column, Row, useIsLargeFont } from '@podmoga/mobile/core/components/index.js';
import { getCurrencySymbol, useFormat } from '@podmoga/mobile/core/format/index.js';
import {
  Field,
  FormChips,
  FormDateField,
  FormSwitch,
  FormTagInput,
  FormTextField,
} from '@podmoga/mobile/core/forms/index.js';
import { useTheme } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

function EnumChips({ values, keyPrefix, ...props }) {
  const { t } = useTranslation('search');
  const options = Object.values(values).map((value) => ({
    value,
    label: t(`${keyPrefix}.${value}`),
  }));
  return <FormChips options={options} {...props} />;
}

function CategoryChips(props) {
  const { t } = useTranslation('common');
  const { categories } = useTheme();
  const options = Object.values(CATEGORY).map((value) => ({
    value,
    label: t(`categoryPlural.${value}`),
    icon: categories[value].outlineIcon,
  }));
  return <FormChips clearable options={options} {...props} />;
}

function RatingChips(props) {
  const { t } = useTranslation('search');
  const { formatNumber } = useFormat();
  const options = SEARCH_MIN_RATINGS.map((value) => ({
    value,
    label: t('filter.ratingFrom', { rating: formatNumber(value) }),
    icon: 'star',
  }));
  return <FormChips clearable options={options} {...props} />;
}

function SkillsInput({ category, ...props }) {
  const { t, i18n } = useTranslation('search');
  const skills = getSuggestedSkills(category ? [category] : []);
  return (
    <FormTagInput
      placeholder={t('filter.skillsPlaceholder')}
      suggestions={skills.map((skill) => getSkillLabel(skill, i18n.language))}
      maxCount={SEARCH_SKILL_MAX_COUNT}
      maxLength={LIMITS.SKILL_MAX_LENGTH}
      {...props}
    />
  );
}

function BudgetFields({ criteria: { listingType, cityId } }) {
  const { t } = useTranslation('search');
  const isLargeFont = useIsLargeFont();
  const Amounts = isLargeFont ? Column : Row;
  const currencySymbol = getCurrencySymbol(getCityCurrency(getCity(cityId)));
  return (
    <Field label={t(`filter.budget.${listingType}`)}>
      {listingType === LISTING_TYPE.VACANCY && (
        <EnumChips name="budgetUnit" values={BUDGET_UNIT} keyPrefix="common:budgetUnit" />
      )}
      <Amounts gap="md" align="stretch">
        {['budgetMin', 'budgetMax'].map((name) => (
          <Column key={name} flex={!isLargeFont}>
            <FormTextField
              name={name}
              aria-label={t(`filter.${name}.label`)}
              placeholder={t(`filter.${name}.placeholder`)}
              inputMode="numeric"
              suffix={currencySymbol}
            />
          </Column>
        ))}
      </Amounts>
    </Field>
  );
}

const ENUM_CHIP_PROPS = {
  [SEARCH_FILTER.TUTOR_SUBJECT]: { values: TUTOR_SUBJECT, keyPrefix: 'common:tutorSubject' },
  [SEARCH_FILTER.CHILD_AGE_GROUPS]: { values: CHILD_AGE_GROUP, keyPrefix: 'common:childAgeGroup' },
  [SEARCH_FILTER.SCHEDULES]: { values: SCHEDULE, keyPrefix: 'common:schedule' },
  [SEARCH_FILTER.LANGUAGES]: { values: SPOKEN_LANGUAGE, keyPrefix: 'common:spokenLanguage' },
  [SEARCH_FILTER.AVAILABILITIES]: {
    values: [AVAILABILITY.LOOKING, AVAILABILITY.SIDE_JOBS],
    keyPrefix: 'availability',
  },
};

/**
 * The control of one `SEARCH_FILTER`, bound to the enclosing form.
 * @param {{filter: string, criteria: import('@podmoga/domain').SearchCriteria}} props
 * @returns {import('react').ReactNode}
 */
export function FilterField({ filter, criteria }) {
  const { t } = useTranslation('search');
  if (filter === SEARCH_FILTER.BUDGET) return <BudgetFields criteria={criteria} />;

  const props = { name: filter, label: t(`filter.${filter}`) };
  switch (filter) {
    case SEARCH_FILTER.CATEGORY:
      return <CategoryChips {...props} />;
    case SEARCH_FILTER.SKILLS:
      return <SkillsInput category={criteria.category} {...props} />;
    case SEARCH_FILTER.AVAILABLE_BY:
      return <FormDateField optional mode="date" {...props} />;
    case SEARCH_FILTER.MIN_RATING:
      return <RatingChips {...props} />;
    case SEARCH_FILTER.VERIFIED_ONLY:
      return (
        <FormSwitch icon="shield-checkmark-outline" hint={t('filter.verifiedHint')} {...props} />
      );
    case SEARCH_FILTER.HAS_LICENCE:
      return <FormSwitch icon="car-outline" {...props} />;
    default:
      return (
        <EnumChips
          clearable
          multiple={Array.isArray(criteria[filter])}
          {...ENUM_CHIP_PROPS[filter]}
          {...props}
        />
      );
  }
}
