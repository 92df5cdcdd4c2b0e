import { isWithinEditWindow } from '@podmoga/domain';
import { Button, EmptyState, Screen } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewList } from '../components/ReviewList.js';

/**
 * The reviews that the signed-in worker has received, each with a button to reply or edit the reply.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function MyReviewsScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const { userId } = useSession();
  const [nowMs] = useState(Date.now);

  function renderReplyButton(review) {
    if (review.replyHiddenReasons?.length > 0) return null;
    const hasReply = review.reply !== null;
    if (hasReply && !isWithinEditWindow(review.replyAt, nowMs)) return null;
    return (
      <Button
        size="small"
        variant={hasReply ? 'outline' : 'tonal'}
        icon={hasReply ? 'create-outline' : 'arrow-undo-outline'}
        label={hasReply ? t('reply.edit') : t('reply.create')}
        onPress={() => navigation.navigate('ReviewReply', { review })}
      />
    );
  }

  const empty = (
    <EmptyState
      icon="star"
      title={t('empty.title')}
      message={t('empty.ownMessage')}
      action={{
        label: t('empty.openChats'),
        onPress: () => navigation.popTo('Home', { screen: 'Chats' }),
      }}
    />
  );

  return (
    <Screen title={t('myTitle')}>
      <ReviewList workerId={userId} empty={empty} renderFooter={renderReplyButton} />
    </Screen>
  );
}
