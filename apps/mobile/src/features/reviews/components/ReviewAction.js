import { REVIEW_ACCESS } from '@podmoga/domain';
import { Button, Column, Text } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOwnReview } from '../hooks/useOwnReview.js';

/**
 * An employer's button to the review editor; without a conversation it is disabled and says why.
 * @param {{workerId: string}} props
 * @returns {import('react').ReactNode}
 */
export function ReviewAction({ workerId }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const { data } = useOwnReview(workerId);
  if (!data) return null;

  const isUnavailable = data.access === REVIEW_ACCESS.CONVERSATION_REQUIRED;
  const labelByAccess = {
    [REVIEW_ACCESS.EDIT]: t('action.edit'),
    [REVIEW_ACCESS.READ_ONLY]: t('action.view'),
  };
  return (
    <Column gap="sm">
      <Button
        variant="outline"
        icon="star-outline"
        label={labelByAccess[data.access] ?? t('action.create')}
        disabled={isUnavailable}
        onPress={() => navigation.navigate('ReviewEditor', { workerId })}
      />
      {isUnavailable && (
        <Text variant="secondary" tone="secondary" align="center">
          {t('unavailable.message')}
        </Text>
      )}
    </Column>
  );
}
