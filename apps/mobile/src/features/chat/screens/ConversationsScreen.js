import { ROLE, getOtherParticipantId } from '@podmoga/domain';
import {
  Divider,
  EmptyState,
  PagedList,
  Screen,
  SkeletonList,
} from '@podmoga/mobile/core/components/index.js';
import { usePublicUsers, useSession } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '../components/ConversationRow.js';
import { useConversations } from '../hooks/useConversations.js';

function RowDivider() {
  return <Divider style={useStyles().divider} />;
}

/**
 * The Chats tab: one inbox for both roles.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function ConversationsScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const { userId, activeRole } = useSession();
  const query = useConversations();
  const conversations = query.data ?? [];
  const isEmployer = activeRole === ROLE.EMPLOYER;

  // Rows mount in batches; requesting the whole page here makes their names one query.
  usePublicUsers(conversations.map((conversation) => getOtherParticipantId(conversation, userId)));

  return (
    <Screen large title={t('inbox.title')}>
      <PagedList
        padded={false}
        query={query}
        items={conversations}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ItemSeparatorComponent={RowDivider}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('inbox.emptyTitle')}
            message={isEmployer ? t('inbox.emptyEmployer') : t('inbox.emptyWorker')}
            action={{
              label: isEmployer ? t('inbox.findWorker') : t('inbox.findWork'),
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  divider: { marginLeft: 84, marginRight: spacing.screen },
}));
