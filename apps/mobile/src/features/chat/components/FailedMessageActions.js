import { Button, Row, useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { useChatQueue } from '../hooks/useChatQueue.js';

/**
 * Retries or discards a message that the server refused.
 * @param {{clientId: string}} props
 * @returns {import('react').ReactNode}
 */
export function FailedMessageActions({ clientId }) {
  const { t } = useTranslation('chat');
  const queue = useChatQueue();
  const confirm = useConfirm();
  const toast = useToast();

  async function deleteMessage() {
    const isConfirmed = await confirm({
      title: t('failed.deleteTitle'),
      message: t('failed.deleteMessage'),
      confirmLabel: t('common:action.delete'),
      destructive: true,
    });
    if (isConfirmed) await queue.deleteMessage(clientId).catch(toast.showError);
  }

  return (
    <Row wrap justify="flex-end">
      <Button
        size="small"
        variant="dangerText"
        label={t('common:action.delete')}
        onPress={deleteMessage}
      />
      <Button
        size="small"
        variant="text"
        icon="refresh"
        label={t('common:action.retry')}
        onPress={() => queue.retryMessage(clientId).catch(toast.showError)}
      />
    </Row>
  );
}
