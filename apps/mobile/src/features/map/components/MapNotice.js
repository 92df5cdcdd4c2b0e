import { SEARCH_MAP_RESULT_LIMIT } from '@podmoga/domain';
import { Banner, Row, Spinner, Text } from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { OutdatedBanner } from '@podmoga/mobile/features/search/components/OutdatedBanner.js';
import { describePartialSearch } from '@podmoga/mobile/features/search/describePartialSearch.js';
import { useSearchSuggestion } from '@podmoga/mobile/features/search/hooks/useSearchSuggestion.js';
import { useTranslation } from 'react-i18next';

function FloatingBanner(props) {
  return <Banner style={useStyles().floating} {...props} />;
}

function LoadingNotice() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Row role="status" style={[styles.floating, styles.loading]}>
      <Spinner aria-hidden />
      <Text variant="secondary">{t('loading')}</Text>
    </Row>
  );
}

function EmptyNotice({ search }) {
  const { t } = useTranslation('map');
  const { title, isLoading, message = t('emptyHint'), action } = useSearchSuggestion(search);
  if (isLoading) return <LoadingNotice />;
  return <FloatingBanner icon="search" title={title} message={message} action={action} />;
}

/**
 * Says what the map does not show: results that are loading, failed, absent, over the limit or
 * without a pin.
 * @param {{search: import('@podmoga/mobile/features/search/hooks/useSearch.js').Search,
 *   searchResults: import('@podmoga/mobile/features/search/hooks/useSearchResults.js').SearchResults,
 *   onOpenList: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function MapNotice({ search, searchResults, onOpenList }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { listingType } = search.criteria;
  const { results, totalCount, hasMore, partialProgress, outdatedSinceMs, query } = searchResults;

  if (outdatedSinceMs !== null) {
    return <OutdatedBanner searchResults={searchResults} style={styles.floating} />;
  }
  if (!isOnline) return <FloatingBanner tone="warning" message={t('ui:offline.message')} />;
  if (query.isError || query.isFetchNextPageError) {
    const onPress = query.isError ? query.refetch : query.fetchNextPage;
    return (
      <FloatingBanner
        tone="error"
        message={getErrorMessage(t, query.error)}
        action={{ label: t('ui:retry'), onPress }}
      />
    );
  }
  if (!results || query.isFetchingNextPage) return <LoadingNotice />;
  if (partialProgress) {
    return (
      <FloatingBanner
        title={t('search:partial.title')}
        message={describePartialSearch(t, listingType, partialProgress)}
        action={{ label: t('search:partial.continue'), onPress: query.fetchNextPage }}
      />
    );
  }
  if (totalCount === 0) return <EmptyNotice search={search} />;

  const unpinnedCount = results.filter(({ distanceKm }) => distanceKm === null).length;
  const message = [
    hasMore && t('limit', { limit: SEARCH_MAP_RESULT_LIMIT }),
    unpinnedCount > 0 && t(`unpinned.${listingType}`, { count: unpinnedCount }),
  ]
    .filter(Boolean)
    .join(' ');
  return message ? (
    <FloatingBanner message={message} action={{ label: t('openList'), onPress: onOpenList }} />
  ) : null;
}

const useStyles = createStyles(({ colors, spacing, radius, shadows }) => ({
  floating: { borderRadius: radius.md, ...shadows.floating },
  loading: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
}));
