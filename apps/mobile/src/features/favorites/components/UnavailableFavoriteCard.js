import {
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { useFavorite } from '../hooks/useFavorite.js';

/**
 * Stands for a favourite that was unpublished, hidden or deleted, or whose owner is blocked.
 * @param {{listingType: string, listingId: string}} props
 * @returns {import('react').ReactNode}
 */
export function UnavailableFavoriteCard({ listingType, listingId }) {
  const { t } = useTranslation('favorites');
  const { toggleFavorite } = useFavorite(listingType, listingId);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="eye-off-outline" tone="neutral" />
        <Column gap="none" flex>
          <Text variant="bodyStrong">{t(`${listingType}.unavailableTitle`)}</Text>
          <Text variant="secondary" tone="secondary">
            {t(`${listingType}.unavailableMessage`)}
          </Text>
        </Column>
        <IconButton
          icon="trash-outline"
          tone="secondary"
          label={t('remove')}
          onPress={toggleFavorite}
        />
      </Row>
    </Card>
  );
}
