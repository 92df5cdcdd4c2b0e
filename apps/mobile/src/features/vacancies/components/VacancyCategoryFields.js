import { CATEGORY } from '@podmoga/domain';
import {
  Card,
  Column,
  Icon,
  Text,
  Touchable,
  useConfirm,
} from '@podmoga/mobile/core/components/index.js';
import { FormChips } from '@podmoga/mobile/core/forms/index.js';
import { createStyles, useTheme } from '@podmoga/mobile/core/theme/index.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VACANCY_TEMPLATES } from '../vacancyTemplates.js';

const TEXT_FIELD_NAMES = ['title', 'description'];

function TemplateButton({ template, onPress }) {
  const { t } = useTranslation('vacancies');
  const styles = useStyles();
  const title = t(`templates.${template.id}.title`);
  const isApplied = useWatch({ name: 'title' }) === title;
  return (
    <Touchable
      aria-label={t('editor.useTemplate', { title })}
      onPress={onPress}
      style={styles.template}
    >
      <Icon name={isApplied ? 'checkmark-circle' : 'flash-outline'} tone="onTonal" />
      <Text variant="label" tone="onTonal">
        {title}
      </Text>
    </Touchable>
  );
}

/**
 * The category, and for a draft its templates, which fill in the text and the schedule.
 * @param {{hasTemplates: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyCategoryFields({ hasTemplates }) {
  const { t } = useTranslation('vacancies');
  const confirm = useConfirm();
  const { categories } = useTheme();
  const { getValues, setValue } = useFormContext();
  const category = useWatch({ name: 'category' });
  const options = Object.values(CATEGORY).map((value) => ({
    value,
    label: t(`common:category.${value}`),
    icon: categories[value].outlineIcon,
  }));

  function hasTypedText(name) {
    const templates = Object.values(VACANCY_TEMPLATES).flat();
    const text = getValues(name).trim();
    return text !== '' && templates.every(({ id }) => text !== t(`templates.${id}.${name}`));
  }

  async function applyTemplate({ id, schedule, budgetUnit }) {
    const isConfirmed =
      !TEXT_FIELD_NAMES.some(hasTypedText) ||
      (await confirm({
        title: t('editor.replaceTitle'),
        message: t('editor.replaceMessage'),
        confirmLabel: t('editor.replace'),
      }));
    if (!isConfirmed) return;
    const fillField = (name, value) => setValue(name, value, { shouldValidate: true });
    TEXT_FIELD_NAMES.forEach((name) => fillField(name, t(`templates.${id}.${name}`)));
    fillField('schedule', schedule);
    // An amount that is already typed keeps its unit.
    if (!getValues('budget')) fillField('budgetUnit', budgetUnit);
  }

  return (
    <Card>
      <FormChips name="category" label={t('editor.category')} options={options} />
      {hasTemplates && category ? (
        <Column gap="sm">
          <Text variant="label">{t('editor.templates')}</Text>
          {VACANCY_TEMPLATES[category].map((template) => (
            <TemplateButton
              key={template.id}
              template={template}
              onPress={() => applyTemplate(template)}
            />
          ))}
        </Column>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  template: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.tonal,
  },
}));
