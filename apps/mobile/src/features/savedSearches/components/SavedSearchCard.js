import { getActiveSearchFilters, getCity, LISTING_TYPE, SEARCH_FILTER } from '@podmoga/domain';
import {
  Card,
  CategoryIcon,
  Column,
  IconButton,
  IconTile,
  Row,
  Tag,
  TagRow,
  Text,
  useConfirm,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useFilterLabel } from '@podmoga/mobile/features/search/hooks/useFilterLabel.js';
import { useTranslation } from 'react-i18next';
import { useDeleteSavedSearch } from '../hooks/useSavedSearches.js';

function getSearchName(t, { listingType, category }) {
  if (category === null) return t(`${listingType}.any`);
  return listingType === LISTING_TYPE.WORKER
    ? t(`common:categoryPlural.${category}`)
    : t('vacancy.category', { category: t(`common:category.${category}`) });
}

function DeleteButton({ savedSearchId, name }) {
  const { t } = useTranslation('savedSearches');
  const confirm = useConfirm();
  const toast = useToast();
  const { mutate, isPending } = useDeleteSavedSearch();

  async function deleteAfterConfirmation() {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage', { name }),
      confirmLabel: t('common:action.delete'),
      destructive: true,
    });
    if (isConfirmed) mutate(savedSearchId, { onError: toast.showError });
  }

  // A returned promise would make the button show progress behind the dialog.
  function startDeletion() {
    deleteAfterConfirmation();
  }

  return (
    <IconButton
      icon="trash-outline"
      tone="secondary"
      label={t('delete', { name })}
      loading={isPending}
      onPress={startDeletion}
    />
  );
}

/**
 * A saved search: its category, area and filters, with a button that deletes it.
 * @param {{savedSearch: import('@podmoga/domain').SavedSearch, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function SavedSearchCard({ savedSearch: { id, criteria }, onPress }) {
  const { t } = useTranslation('savedSearches');
  const styles = useStyles();
  const { formatCityName } = useFormat();
  const getFilterLabel = useFilterLabel(criteria);
  const { category, cityId, radiusKm } = criteria;
  const name = getSearchName(t, criteria);
  const area = t(radiusKm === null ? 'search:area.citySummary' : 'search:area.radiusSummary', {
    city: formatCityName(getCity(cityId)),
    radiusKm,
  });
  const filters = getActiveSearchFilters(criteria).filter(
    (filter) => filter !== SEARCH_FILTER.CATEGORY,
  );

  return (
    <Card onPress={onPress} corner={<DeleteButton savedSearchId={id} name={name} />}>
      <Row gap="md" style={styles.heading}>
        {category ? <CategoryIcon category={category} /> : <IconTile icon="search" />}
        <Column gap="none" flex>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="secondary" tone="secondary">
            {area}
          </Text>
        </Column>
      </Row>
      {filters.length > 0 && (
        <TagRow>
          {filters.map((filter) => (
            <Tag key={filter} label={getFilterLabel(filter)} />
          ))}
        </TagRow>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { paddingRight: spacing.xxl } }));
