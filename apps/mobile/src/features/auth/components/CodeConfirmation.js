import { ERROR_CODE, formatContact, SIGN_IN_CODE } from '@podmoga/domain';
import {
  Button,
  Column,
  IconTile,
  Screen,
  Text,
  useIsLargeFont,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { isRetryableError } from '@podmoga/mobile/core/errors/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../hooks/useCodeMutations.js';
import { AuthErrorBanner } from './AuthErrorBanner.js';
import { CodeInput } from './CodeInput.js';
import { ResendButton } from './ResendButton.js';

const ICON_BY_CONTACT_KIND = { phone: 'chatbox-ellipses', email: 'mail' };

/** @typedef {import('../services/authService.js').CodeRequest} CodeRequest */

/**
 * The screen on which a code is entered. The last digit submits it.
 * @param {object} props
 * @param {CodeRequest} props.codeRequest
 * @param {import('@tanstack/react-query').UseMutationResult} props.redemption Takes the code.
 * @param {(codeRequest: CodeRequest) => void} props.onResent
 * @param {() => void} [props.onBack]
 * @returns {import('react').ReactElement}
 */
export function CodeConfirmation({ codeRequest, redemption, onResent, onBack }) {
  const { t } = useTranslation('auth');
  const toast = useToast();
  const isLargeFont = useIsLargeFont();
  const resend = useRequestCode();
  const [code, setCode] = useState('');
  const { contact, resendAt } = codeRequest;
  const isSubmitting = redemption.isPending || redemption.isSuccess;

  function submitCode(completeCode) {
    resend.reset();
    redemption.mutate(completeCode, {
      onError(error) {
        if (!isRetryableError(error)) setCode('');
      },
    });
  }

  function changeCode(digits) {
    if (isSubmitting || digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE.LENGTH) submitCode(digits);
  }

  function resendCode() {
    resend.mutate(contact, {
      onSuccess(nextRequest) {
        setCode('');
        redemption.reset();
        onResent(nextRequest);
        toast.show(t('code.resent'));
      },
    });
  }

  const submitButton = (
    <Button
      label={isRetryableError(redemption.error) ? t('common:action.retry') : t('code.submit')}
      disabled={code.length < SIGN_IN_CODE.LENGTH}
      loading={isSubmitting}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen scroll onBack={onBack} footer={submitButton}>
      {!isLargeFont && <IconTile icon={ICON_BY_CONTACT_KIND[contact.kind]} size={56} />}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('code.title')}
        </Text>
        <Text tone="secondary">{t(`code.sentTo.${contact.kind}`)}</Text>
        <Text variant="bodyStrong">{formatContact(contact)}</Text>
      </Column>
      <CodeInput
        value={code}
        onChange={changeCode}
        invalid={code === '' && redemption.error?.code === ERROR_CODE.CODE_INCORRECT}
      />
      <AuthErrorBanner error={resend.error ?? redemption.error} />
      <Column gap="xs">
        <ResendButton
          key={resendAt}
          resendAt={resendAt}
          loading={resend.isPending}
          onPress={resendCode}
        />
        <Text variant="secondary" tone="secondary" align="center">
          {t(`code.hint.${contact.kind}`)}
        </Text>
      </Column>
    </Screen>
  );
}
