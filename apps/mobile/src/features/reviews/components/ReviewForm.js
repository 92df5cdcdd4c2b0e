import { LIMITS, reviewFormSchema } from '@podmoga/domain';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  Screen,
  StarInput,
  Text,
  useAnnouncement,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { Form, FormTextField, useFormField } from '@podmoga/mobile/core/forms/index.js';
import { usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { HiddenBanner } from '@podmoga/mobile/features/moderation/components/HiddenBanner.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftForm } from '../hooks/useDraftForm.js';
import { useFormatEditDeadline } from '../hooks/useFormatEditDeadline.js';
import { useSaveReview } from '../hooks/useReviewMutations.js';
import { ReviewReply } from './ReviewReply.js';

function WorkerIdentity({ workerId }) {
  const getImageUrl = useImageUrl();
  const worker = usePublicUser(workerId);
  const uri = getImageUrl(worker?.photoUrl, { thumbnail: true });
  return (
    <Column gap="sm" align="center">
      <Avatar size={72} uri={uri} name={worker?.displayName} />
      <Text variant="cardTitle" align="center">
        {worker?.displayName}
      </Text>
    </Column>
  );
}

function RatingField() {
  const { t } = useTranslation('reviews');
  const { value, onChange, error, fieldRef } = useFormField('rating');
  useAnnouncement(error);
  const caption = value ? t(`editor.ratingName.${value}`) : t('editor.ratingPrompt');
  return (
    <View ref={fieldRef} collapsable={false}>
      <StarInput label={t('editor.rating')} value={value} onChange={onChange} />
      <Text
        role={error ? 'alert' : undefined}
        variant="secondary"
        tone={error ? 'error' : 'secondary'}
        align="center"
      >
        {error || caption}
      </Text>
    </View>
  );
}

/**
 * The screen on which a review is written, or edited when `review` exists.
 * @param {{workerId: string, review: import('@podmoga/domain').Review | null}} props
 * @returns {import('react').ReactNode}
 */
export function ReviewForm({ workerId, review }) {
  const { t } = useTranslation('reviews');
  const formatEditDeadline = useFormatEditDeadline();
  // `review` is live, and a new one arrives just before the screen closes.
  const [isEdit] = useState(review !== null);
  const { mutateAsync } = useSaveReview(workerId);
  const { form, submitProps } = useDraftForm({
    draftKey: `review/${workerId}`,
    schema: reviewFormSchema,
    defaultValues: { rating: review?.rating ?? null, text: review?.text ?? '' },
    save: mutateAsync,
    successMessage: isEdit ? t('editor.updated') : t('editor.created'),
  });

  const submitLabel = isEdit ? t('common:action.save') : t('common:action.publish');
  const notice = review
    ? t('editor.editNotice', formatEditDeadline(review.createdAt))
    : t('editor.createNotice');

  return (
    <Form form={form}>
      <Screen
        scroll
        title={isEdit ? t('editor.editTitle') : t('editor.createTitle')}
        footer={<Button label={submitLabel} {...submitProps} />}
      >
        {review?.hidden && <HiddenBanner hiddenReasons={review.hiddenReasons} />}
        <Card>
          <WorkerIdentity workerId={workerId} />
          <RatingField />
        </Card>
        <Card>
          <FormTextField
            multiline
            name="text"
            label={t('editor.text')}
            placeholder={t('editor.placeholder')}
            hint={t('editor.hint', { min: LIMITS.REVIEW_MIN_LENGTH })}
            counterLimit={LIMITS.REVIEW_MAX_LENGTH}
          />
          {review && <ReviewReply review={review} />}
        </Card>
        <Banner message={notice} />
      </Screen>
    </Form>
  );
}
