import { yupResolver } from '@hookform/resolvers/yup';
import {
  getOfferedSearchFilters,
  getSkillLabel,
  normalizeSkill,
  resetSearchFilters,
  SEARCH_FILTER,
  searchCriteriaSchema,
  updateSearchCriteria,
} from '@podmoga/domain';
import { Button, Column, Sheet } from '@podmoga/mobile/core/components/index.js';
import { Form, FormChips } from '@podmoga/mobile/core/forms/index.js';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRadiusOptions } from '../radiusOptions.js';
import { FilterField } from './FilterField.js';

/** Shown ahead of the other filters, so that they are reached without scrolling. */
const LEADING_FILTERS = [SEARCH_FILTER.CATEGORY, SEARCH_FILTER.VERIFIED_ONLY];

function getOrderedFilters(criteria) {
  const filters = getOfferedSearchFilters(criteria);
  return [
    ...filters.filter((filter) => LEADING_FILTERS.includes(filter)),
    ...filters.filter((filter) => !LEADING_FILTERS.includes(filter)),
  ];
}

function FilterFields({ criteria }) {
  const { t } = useTranslation('search');
  const editedCriteria = { ...criteria, category: useWatch({ name: 'category' }) };
  return (
    <Column gap="lg">
      <FormChips name="radiusKm" label={t('filter.radius')} options={getRadiusOptions(t)} />
      {getOrderedFilters(editedCriteria).map((filter) => (
        <FilterField key={filter} filter={filter} criteria={editedCriteria} />
      ))}
    </Column>
  );
}

/**
 * Edits every filter that the search offers. Nothing is read until the user applies them.
 * @param {{search: import('../hooks/useSearch.js').Search, visible: boolean,
 *   onClose: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function FilterSheet({ search: { criteria, setCriteria }, visible, onClose }) {
  const { t, i18n } = useTranslation('search');
  const form = useForm({ defaultValues: criteria, resolver: yupResolver(searchCriteriaSchema) });

  const loadCriteria = useEffectEvent(() => {
    const skills = criteria.skills.map((skill) => getSkillLabel(skill, i18n.language));
    form.reset({ ...criteria, skills });
  });
  useEffect(() => {
    if (visible) loadCriteria();
  }, [visible]);

  function applyFilters(values) {
    const skills = values.skills.map(normalizeSkill);
    setCriteria(updateSearchCriteria(criteria, { ...values, skills }));
    onClose();
  }

  function resetFilters() {
    setCriteria(resetSearchFilters(criteria));
    onClose();
  }

  return (
    <Sheet
      fullHeight
      title={t('filter.title')}
      visible={visible}
      onClose={onClose}
      actions={
        <Button variant="text" size="small" label={t('filter.reset')} onPress={resetFilters} />
      }
      footer={
        <Button
          label={t(`filter.apply.${criteria.listingType}`)}
          onPress={form.handleSubmit(applyFilters)}
        />
      }
    >
      <Form form={form}>
        <FilterFields criteria={criteria} />
      </Form>
    </Sheet>
  );
}
