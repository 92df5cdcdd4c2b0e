import { Sheet } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useResultRenderer } from '@podmoga/mobile/features/search/hooks/useResultRenderer.js';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

/**
 * Lists the results that share one point, which no zoom can separate.
 * @param {{listingType: string, results: import('@podmoga/domain').SearchResult[],
 *   visible: boolean, onClose: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function SamePointSheet({ listingType, results, visible, onClose }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const renderResult = useResultRenderer(listingType, visible ? results : [], onClose);

  return (
    <Sheet
      scroll={false}
      title={t(`cluster.${listingType}`, { count: results.length })}
      visible={visible}
      onClose={onClose}
    >
      <FlatList
        data={results}
        keyExtractor={({ listing }) => listing.id}
        renderItem={({ item }) => renderResult(item)}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.sm },
}));
