import { REVIEW_ACCESS } from '@podmoga/domain';
import {
  Banner,
  EmptyState,
  QueryBoundary,
  Screen,
  SkeletonList,
  UnavailableState,
} from '@podmoga/mobile/core/components/index.js';
import { usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { useOpenConversation } from '@podmoga/mobile/features/chat/hooks/useOpenConversation.js';
import { HiddenBanner } from '@podmoga/mobile/features/moderation/components/HiddenBanner.js';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from '../components/ReviewCard.js';
import { ReviewForm } from '../components/ReviewForm.js';
import { useOwnReview } from '../hooks/useOwnReview.js';

const EDITABLE_ACCESSES = [REVIEW_ACCESS.CREATE, REVIEW_ACCESS.EDIT];

function ReadOnlyReview({ review }) {
  const { t } = useTranslation('reviews');
  return (
    <>
      {review.hidden && <HiddenBanner hiddenReasons={review.hiddenReasons} />}
      <ReviewCard review={review} />
      <Banner icon="lock-closed-outline" message={t('editor.readOnlyNotice')} />
    </>
  );
}

function ConversationRequiredState({ workerId }) {
  const { t } = useTranslation('reviews');
  const openConversation = useOpenConversation();
  return (
    <EmptyState
      icon="chatbubbles"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{ label: t('unavailable.openChat'), onPress: () => openConversation({ workerId }) }}
    />
  );
}

/**
 * The employer's review of a worker: the form, the review once it is final, or the reason why it
 * cannot be written. Route params: `workerId`.
 * @param {{route: object}} props
 * @returns {import('react').ReactNode}
 */
export function ReviewEditorScreen({ route }) {
  const { workerId } = route.params;
  const { t } = useTranslation('reviews');
  const query = useOwnReview(workerId);
  const worker = usePublicUser(workerId);

  if (worker === null || worker?.blocked) {
    return (
      <Screen scroll title={t('editor.editTitle')}>
        <UnavailableState
          title={t('unavailable.workerTitle')}
          message={t('unavailable.workerMessage')}
        />
      </Screen>
    );
  }
  if (EDITABLE_ACCESSES.includes(query.data?.access)) {
    return <ReviewForm key={workerId} workerId={workerId} review={query.data.review} />;
  }
  return (
    <Screen scroll title={t('editor.editTitle')} subtitle={worker?.displayName}>
      <QueryBoundary query={query} skeleton={<SkeletonList count={2} />}>
        {({ review }) =>
          review ? (
            <ReadOnlyReview review={review} />
          ) : (
            <ConversationRequiredState workerId={workerId} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
