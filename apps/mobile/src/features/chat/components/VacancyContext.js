import {
  Card,
  Column,
  Divider,
  Icon,
  IconTile,
  Row,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCoverMessage } from '../hooks/useConversation.js';

/**
 * The vacancy that a thread is about, with the worker's cover message.
 * @param {{conversation: import('@podmoga/domain').Conversation, isOwnResponse: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyContext({ conversation, isOwnResponse }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const coverMessage = useCoverMessage(conversation);
  const { vacancyId, vacancyTitle } = conversation;

  return (
    <Card onPress={() => navigation.navigate('VacancyDetail', { vacancyId })}>
      <Row gap="md">
        <IconTile icon="briefcase" size={40} />
        <Column flex gap="none">
          <Text variant="caption" tone="secondary">
            {t('context.vacancy')}
          </Text>
          <Text variant="bodyStrong">{vacancyTitle}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Row>
      {coverMessage ? (
        <>
          <Divider />
          <Column gap="none">
            <Text variant="caption" tone="secondary">
              {isOwnResponse ? t('context.ownResponse') : t('context.response')}
            </Text>
            <Text>{coverMessage}</Text>
          </Column>
        </>
      ) : null}
    </Card>
  );
}
