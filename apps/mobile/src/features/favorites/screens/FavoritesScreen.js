import { LISTING_TYPE, SEARCHER_ROLE } from '@podmoga/domain';
import {
  QueryBoundary,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FavoriteList } from '../components/FavoriteList.js';
import { useFavoriteIds } from '../hooks/useFavoriteIds.js';

/**
 * The favourites of the active role; a user with both roles can switch between the two lists.
 * @returns {import('react').ReactNode}
 */
export function FavoritesScreen() {
  const { t } = useTranslation('favorites');
  const styles = useStyles();
  const { user, activeRole } = useSession();
  const listingTypes = Object.values(LISTING_TYPE).filter((type) =>
    user.roles.includes(SEARCHER_ROLE[type]),
  );
  const [listingType, setListingType] = useState(
    listingTypes.find((type) => SEARCHER_ROLE[type] === activeRole),
  );
  const idsQuery = useFavoriteIds(listingType);

  return (
    <Screen title={t('title')}>
      {listingTypes.length > 1 && (
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('title')}
            options={listingTypes.map((type) => ({ value: type, label: t(`${type}.tab`) }))}
            value={listingType}
            onChange={setListingType}
          />
        </View>
      )}
      <QueryBoundary query={idsQuery} skeleton={<SkeletonList />}>
        {(favoriteIds) => (
          <FavoriteList key={listingType} listingType={listingType} favoriteIds={favoriteIds} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
}));
