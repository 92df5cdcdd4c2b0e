import { Icon, Row, Text } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DELIVERY_STATUS } from '../hooks/useChatQueue.js';

const { PENDING, FAILED, SENT, READ } = DELIVERY_STATUS;
const ICON_BY_STATUS = {
  [PENDING]: 'time-outline',
  [FAILED]: 'alert-circle',
  [SENT]: 'checkmark',
  [READ]: 'checkmark-done',
};

/**
 * The time of a message and, for the user's own, its delivery mark.
 * @param {{message: import('../services/buildThreadItems.js').ThreadItem, tone: string}} props
 * @returns {import('react').ReactNode}
 */
export function MessageFooter({ message: { deliveryStatus, sentAt }, tone }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormat();
  const isOnline = useIsOnline();

  function getCaption() {
    if (deliveryStatus === FAILED) return t('delivery.failed');
    if (deliveryStatus === PENDING && !isOnline) return t('delivery.waitingForNetwork');
    return formatTime(sentAt);
  }

  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="caption" tone={tone} align="right">
        {getCaption()}
      </Text>
      {deliveryStatus && (
        <View accessible role="img" aria-label={t(`delivery.${deliveryStatus}`)}>
          <Icon inline name={ICON_BY_STATUS[deliveryStatus]} size={16} tone={tone} />
        </View>
      )}
    </Row>
  );
}
