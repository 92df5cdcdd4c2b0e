import {
  BAR_MAX_FONT_SCALE,
  MaxFontScaleContext,
} from '@podmoga/mobile/core/components/fontScale.js';
import { Button, Row, Text } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { SaveSearchButton } from '@podmoga/mobile/features/savedSearches/components/SaveSearchButton.js';
import { useTranslation } from 'react-i18next';

/**
 * The exact total, when it is known, the button that saves the search, and the order.
 * @param {{search: import('../hooks/useSearch.js').Search, totalCount: number | null,
 *   onChooseSort: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function ResultSummary({ search: { criteria, isReady }, totalCount, onChooseSort }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const sortLabel = t(`sort.${criteria.sort}`);

  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <Row wrap justify="flex-end" gap="none" style={styles.summary}>
        <Text variant="secondary" tone="secondary" aria-live="polite" style={styles.total}>
          {totalCount !== null && t('total', { total: totalCount })}
          {!isReady && t('locating')}
        </Text>
        {isReady && <SaveSearchButton criteria={criteria} variant="icon" />}
        <Button
          variant="text"
          size="small"
          icon="swap-vertical"
          label={sortLabel}
          aria-label={`${t('sort.title')}: ${sortLabel}`}
          onPress={onChooseSort}
          style={styles.sortButton}
        />
      </Row>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The button's 44 pt target reaches into the gaps around the row.
  summary: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  total: { flexGrow: 1 },
  sortButton: { marginRight: -spacing.sm },
}));
