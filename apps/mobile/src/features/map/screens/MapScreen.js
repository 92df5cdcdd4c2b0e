import { useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { AreaSheet } from '@podmoga/mobile/features/search/components/AreaSheet.js';
import { FilterSheet } from '@podmoga/mobile/features/search/components/FilterSheet.js';
import { useSearch } from '@podmoga/mobile/features/search/hooks/useSearch.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ResultMap } from '../components/ResultMap.js';

/**
 * The Map tab: the results of the Search tab as pins.
 * @returns {import('react').ReactElement}
 */
export function MapScreen() {
  const navigation = useNavigation();
  const search = useSearch();
  const areaSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const [attemptNumber, setAttemptNumber] = useState(1);

  return (
    <>
      <ResultMap
        key={attemptNumber}
        search={search}
        onOpenFilters={filterSheet.open}
        onOpenArea={areaSheet.open}
        onOpenList={() => navigation.navigate('Search')}
        onRetry={() => setAttemptNumber(attemptNumber + 1)}
      />
      <AreaSheet search={search} {...areaSheet.sheetProps} />
      <FilterSheet search={search} {...filterSheet.sheetProps} />
    </>
  );
}
