import { canSetResponseStatus, getConversationId, RESPONSE_STATUS } from '@podmoga/domain';
import { Button, useConfirm } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetResponseStatus } from '../hooks/useResponseMutations.js';

/**
 * @param {import('@podmoga/domain').VacancyResponse} response
 * @returns {boolean} Whether MyResponseActions shows a button for `response`.
 */
export function hasMyResponseActions(response) {
  return (
    response.status === RESPONSE_STATUS.INVITED ||
    (response.vacancyStatus !== null && canSetResponseStatus(response, RESPONSE_STATUS.WITHDRAWN))
  );
}

/**
 * The worker's button on a response: withdraw it, or open the chat once invited.
 * @param {{response: import('@podmoga/domain').VacancyResponse}} props
 * @returns {import('react').ReactNode}
 */
export function MyResponseActions({ response }) {
  const { t } = useTranslation('responses');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { setStatus, pendingStatus } = useSetResponseStatus(response.id);

  function openChat() {
    const params = { conversationId: getConversationId(response) };
    navigation.navigate('ChatThread', params, { pop: true });
  }

  async function withdrawResponse() {
    const isConfirmed = await confirm({
      title: t('mine.withdrawTitle'),
      message: t('mine.withdrawMessage'),
      confirmLabel: t('mine.withdrawConfirm'),
      destructive: true,
    });
    if (isConfirmed) setStatus(RESPONSE_STATUS.WITHDRAWN);
  }

  if (!hasMyResponseActions(response)) return null;
  return response.status === RESPONSE_STATUS.INVITED ? (
    <Button
      variant="tonal"
      size="small"
      icon="chatbubble"
      label={t('mine.openChat')}
      onPress={openChat}
    />
  ) : (
    <Button
      variant="outline"
      size="small"
      label={t('mine.withdraw')}
      loading={pendingStatus !== null}
      onPress={withdrawResponse}
    />
  );
}
