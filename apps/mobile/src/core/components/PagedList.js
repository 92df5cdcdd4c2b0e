import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';

import { getErrorMessage } from '../errors/index.js';
import { createStyles, useTheme } from '../theme/index.js';
import { Banner } from './Banner.js';
import { QueryPlaceholder } from './QueryBoundary.js';
import { useBottomInset } from './Screen.js';
import { Spinner } from './Spinner.js';

function getItemId(item) {
  return item.id;
}

function LoadErrorBanner({ error, onRetry }) {
  const { t } = useTranslation('ui');
  const action = { label: t('retry'), onPress: onRetry };
  return <Banner tone="error" message={getErrorMessage(t, error)} action={action} />;
}

/**
 * A virtualised list of a query's items with pull to refresh, paging and all loading states.
 * Other props go to FlatList.
 * @param {import('react-native').FlatListProps<any> & {query: object, items?: any[],
 *   empty?: import('react').ReactNode, skeleton?: import('react').ReactNode,
 *   header?: import('react').ReactNode, footer?: import('react').ReactNode, padded?: boolean}} props
 *   `query` is the result of `useQuery` or `useInfiniteQuery`.
 * @returns {import('react').ReactNode}
 */
export function PagedList({
  query,
  items = [],
  empty,
  skeleton,
  header,
  footer,
  padded = true,
  contentContainerStyle,
  ...props
}) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <Spinner style={styles.spinner} />;
    }
    if (query.isFetchNextPageError) {
      return <LoadErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
    }
    return footer ? <>{footer}</> : null;
  }

  const listHeader =
    header || query.isRefetchError ? (
      <>
        {header}
        {query.isRefetchError && <LoadErrorBanner error={query.error} onRetry={refreshItems} />}
      </>
    ) : null;

  const placeholder =
    query.data === undefined ? (
      <QueryPlaceholder query={query} skeleton={skeleton} compact={Boolean(header)} />
    ) : (
      empty
    );

  return (
    <FlatList
      data={items}
      tabIndex={0}
      keyExtractor={getItemId}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshItems}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={[styles.empty, !padded && styles.inset]}>{placeholder}</View>
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={[
        styles.content,
        padded && styles.padded,
        { paddingBottom: spacing.lg + bottomInset },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.md },
  header: { gap: spacing.md },
  empty: { flexGrow: 1 },
  inset: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  spinner: { padding: spacing.lg },
}));
