import { LISTING_TYPE, SEARCH_ORIGIN, SEARCH_PAGE_SIZE } from '@podmoga/domain';
import { Column, EmptyState, PagedList } from '@podmoga/mobile/core/components/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { FirstVacancyPrompt } from '@podmoga/mobile/features/vacancies/components/FirstVacancyPrompt.js';
import { useHasVacancies } from '@podmoga/mobile/features/vacancies/hooks/useVacancyQueries.js';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describePartialSearch } from '../describePartialSearch.js';
import { useResultRenderer } from '../hooks/useResultRenderer.js';
import { useSearchResults } from '../hooks/useSearchResults.js';
import { EmptyResults } from './EmptyResults.js';
import { OriginBanner } from './OriginBanner.js';
import { OutdatedBanner } from './OutdatedBanner.js';
import { ResultSummary } from './ResultSummary.js';

/** The invitation to post a vacancy follows this many workers, or the last one. */
const RESULT_COUNT_BEFORE_PROMPT = 2;

const getListingId = ({ listing }) => listing.id;

function PartialSearchState({ listingType, searchResults: { partialProgress, query, results } }) {
  const { t } = useTranslation('search');
  return (
    <EmptyState
      compact={results.length > 0}
      icon="telescope-outline"
      title={t('partial.title')}
      message={describePartialSearch(t, listingType, partialProgress)}
      action={{
        label: t('partial.continue'),
        loading: query.isFetchingNextPage,
        onPress: query.fetchNextPage,
      }}
    />
  );
}

/**
 * The paged results with all their states. Remount it when the criteria change.
 * @param {{search: import('../hooks/useSearch.js').Search, onChooseOrigin: () => void,
 *   onChooseSort: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function ResultList({ search, onChooseOrigin, onChooseSort }) {
  const { listingType, category } = search.criteria;
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const [resultCount, setResultCount] = useState(SEARCH_PAGE_SIZE);
  const searchResults = useSearchResults(search, resultCount);
  const { results, totalCount, hasMore, partialProgress, outdatedSinceMs, query } = searchResults;
  const renderResult = useResultRenderer(listingType, results ?? []);
  const isWorkerSearch = listingType === LISTING_TYPE.WORKER;
  // Read beside the results, so that the prompt does not appear later and shift the cards.
  const hasPrompt = useHasVacancies({ enabled: isWorkerSearch }) === false && isWorkerSearch;
  const isEmpty = results?.length === 0;
  useScrollToTop(listRef);

  function refreshResults() {
    if (search.settings.originKind === SEARCH_ORIGIN.DEVICE) search.device.refreshPoint();
    return query.refetch();
  }

  function renderItem({ item, index }) {
    const promptIndex = Math.min(RESULT_COUNT_BEFORE_PROMPT, results.length) - 1;
    if (!hasPrompt || index !== promptIndex) return renderResult(item);
    return (
      <Column gap="md">
        {renderResult(item)}
        <FirstVacancyPrompt category={category} />
      </Column>
    );
  }

  const partialState = partialProgress && (
    <PartialSearchState listingType={listingType} searchResults={searchResults} />
  );
  const hasSummary = results ? !isEmpty : isOnline && !query.isError;
  const hasBanner = search.origin.fallbackReason !== null || outdatedSinceMs !== null;
  const header = (hasBanner || hasSummary) && (
    <>
      <OriginBanner search={search} onChooseOrigin={onChooseOrigin} />
      <OutdatedBanner searchResults={searchResults} />
      {hasSummary && (
        <ResultSummary search={search} totalCount={totalCount} onChooseSort={onChooseSort} />
      )}
    </>
  );

  return (
    <PagedList
      ref={listRef}
      query={{
        ...query,
        // An empty list is an answer only when the search has finished or waits for the user.
        data: isEmpty && totalCount !== 0 && !partialProgress ? undefined : results,
        isFetchingNextPage: query.isFetchingNextPage && !partialProgress,
        refetch: refreshResults,
      }}
      items={results}
      keyExtractor={getListingId}
      renderItem={renderItem}
      onEndReached={() => hasMore && setResultCount(resultCount + SEARCH_PAGE_SIZE)}
      header={header}
      empty={partialState ?? <EmptyResults search={search} />}
      footer={!isEmpty && partialState}
    />
  );
}
