import { REVIEW_REPLY_MAX_LENGTH, reviewReplyFormSchema } from '@podmoga/domain';
import { Banner, Button, Card, Screen } from '@podmoga/mobile/core/components/index.js';
import { Form, FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from '../components/ReviewCard.js';
import { useDraftForm } from '../hooks/useDraftForm.js';
import { useFormatEditDeadline } from '../hooks/useFormatEditDeadline.js';
import { useSaveReviewReply } from '../hooks/useReviewMutations.js';

/**
 * The worker's reply to a review, new or edited. Route params: `review`.
 * @param {{route: object}} props
 * @returns {import('react').ReactNode}
 */
export function ReviewReplyScreen({ route }) {
  const { review } = route.params;
  const { t } = useTranslation('reviews');
  const formatEditDeadline = useFormatEditDeadline();
  const isEdit = review.reply !== null;
  const { mutateAsync } = useSaveReviewReply(review);
  const { form, submitProps } = useDraftForm({
    draftKey: `reviewReply/${review.id}`,
    schema: reviewReplyFormSchema,
    defaultValues: { text: review.reply ?? '' },
    save: mutateAsync,
    successMessage: isEdit ? t('reply.updated') : t('reply.created'),
  });

  const submitLabel = isEdit ? t('common:action.save') : t('common:action.publish');
  const notice = isEdit
    ? t('reply.editNotice', formatEditDeadline(review.replyAt))
    : t('reply.createNotice');

  return (
    <Form form={form}>
      <Screen
        scroll
        title={t('reply.title')}
        footer={<Button label={submitLabel} {...submitProps} />}
      >
        <ReviewCard review={{ ...review, reply: null }} />
        <Card>
          <FormTextField
            multiline
            autoFocus
            name="text"
            label={t('reply.text')}
            placeholder={t('reply.placeholder')}
            counterLimit={REVIEW_REPLY_MAX_LENGTH}
          />
        </Card>
        <Banner message={notice} />
      </Screen>
    </Form>
  );
}
