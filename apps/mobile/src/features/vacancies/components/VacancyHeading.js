import { CATEGORY } from '@podmoga/domain';
import {
  CategoryIcon,
  Column,
  Row,
  Text,
  useIsLargeFont,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

/**
 * The category icon, title and pay at the top of a card. A large font takes the icon's width.
 * @param {{vacancy: import('@podmoga/domain').Vacancy, hasCorner?: boolean}} props `hasCorner`
 *   leaves room for the card's corner button.
 * @returns {import('react').ReactNode}
 */
export function VacancyHeading({ vacancy, hasCorner = false }) {
  const { t } = useTranslation('vacancies');
  const styles = useStyles();
  const { formatPay } = useFormat();
  const isLargeFont = useIsLargeFont();
  const { title, category, budget, currency, budgetUnit } = vacancy;
  return (
    <Row gap="md" align="flex-start" style={hasCorner && styles.besideCorner}>
      {isLargeFont ? null : <CategoryIcon category={category ?? CATEGORY.OTHER} />}
      <Column gap="none" flex>
        <Text variant="cardTitle" numberOfLines={3}>
          {title || t('untitled')}
        </Text>
        {budget === null ? null : (
          <Text variant="cardTitle" bold>
            {formatPay(budget, currency, budgetUnit)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ besideCorner: { paddingRight: spacing.xxl } }));
