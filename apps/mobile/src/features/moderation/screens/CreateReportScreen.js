import { yupResolver } from '@hookform/resolvers/yup';
import {
  createReportSchema,
  ERROR_CODE,
  REPORT_LIMITS,
  REPORT_REASON,
  REPORT_REASONS_BY_TARGET_TYPE,
} from '@podmoga/domain';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListGroup,
  RadioRow,
  Screen,
  Section,
  UnavailableState,
} from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { Form, FormField, FormTextField, useFormDraft } from '@podmoga/mobile/core/forms/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateReport } from '../hooks/useCreateReport.js';

function ReasonField({ targetType }) {
  const { t } = useTranslation('moderation');
  return (
    <FormField name="reason">
      {({ value, onChange }) => (
        <ListGroup>
          {REPORT_REASONS_BY_TARGET_TYPE[targetType].map((reason) => (
            <RadioRow
              key={reason}
              title={t(`reason.${reason}`)}
              selected={value === reason}
              onPress={() => onChange(reason)}
            />
          ))}
        </ListGroup>
      )}
    </FormField>
  );
}

/**
 * Reports a profile, vacancy, review or message.
 * @param {{navigation: object, route: {params: {targetType: string, targetId: string, conversationId?: string}}}} props
 * @returns {import('react').ReactNode}
 */
export function CreateReportScreen({ navigation, route }) {
  const { t } = useTranslation('moderation');
  const { targetType, targetId, conversationId = null } = route.params;
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: yupResolver(createReportSchema),
    defaultValues: { targetType, targetId, conversationId, reason: null, comment: '' },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const { clearDraft } = useFormDraft(`report/${targetType}/${targetId}`, form);
  const { mutate, isPending, isSuccess, error } = useCreateReport({ onSuccess: clearDraft });
  const title = t(`report.title.${targetType}`);
  const closeAction = { label: t('common:action.done'), onPress: () => navigation.goBack() };

  if (isSuccess || error?.code === ERROR_CODE.ALREADY_REPORTED) {
    return (
      <Screen scroll title={title}>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t(isSuccess ? 'report.sentTitle' : 'report.alreadySentTitle')}
          message={t('report.sentMessage')}
          action={closeAction}
        />
      </Screen>
    );
  }
  if (error?.code === ERROR_CODE.NOT_FOUND) {
    return (
      <Screen scroll title={title}>
        <UnavailableState message={t('report.unavailable')} action={closeAction} />
      </Screen>
    );
  }

  const footer = (
    <>
      {error && <Banner tone="error" message={getErrorMessage(t, error)} />}
      <Button
        label={t('report.submit')}
        loading={isPending}
        disabled={!isOnline}
        onPress={form.handleSubmit((report) => mutate(report))}
      />
    </>
  );

  return (
    <Form form={form}>
      <Screen scroll title={title} footer={footer}>
        <Section title={t('report.question')} description={t('report.privacy')}>
          <ReasonField targetType={targetType} />
        </Section>
        <Card>
          <FormTextField
            name="comment"
            label={t('report.comment')}
            placeholder={t('report.commentPlaceholder')}
            optional={reason !== REPORT_REASON.OTHER}
            multiline
            counterLimit={REPORT_LIMITS.COMMENT_MAX_LENGTH}
          />
        </Card>
      </Screen>
    </Form>
  );
}
