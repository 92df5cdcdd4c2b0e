import { yupResolver } from '@hookform/resolvers/yup';
import { createContactFormSchema, formatContact, normalizeContact } from '@podmoga/domain';
import { Banner, Screen, Text, useToast } from '@podmoga/mobile/core/components/index.js';
import { Form, FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useCloseScreen } from '@podmoga/mobile/core/hooks/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { AuthErrorBanner } from '../components/AuthErrorBanner.js';
import { CodeConfirmation } from '../components/CodeConfirmation.js';
import { RequestCodeButton } from '../components/RequestCodeButton.js';
import { useLinkContact, useRequestCode } from '../hooks/useCodeMutations.js';

const INPUT_MODE_BY_CONTACT_KIND = { phone: 'tel', email: 'email' };

function ContactStep({ kind, form, onRequested }) {
  const { t } = useTranslation('auth');
  const currentValue = useSession().user[kind];
  const request = useRequestCode();
  const submitForm = form.handleSubmit(({ phoneOrEmail }) =>
    request.mutate(normalizeContact(phoneOrEmail), { onSuccess: onRequested }),
  );

  return (
    <Form form={form}>
      <Screen
        scroll
        title={t(`link.${kind}.title`)}
        footer={<RequestCodeButton request={request} onPress={submitForm} />}
      >
        <Text tone="secondary">{t(`link.${kind}.description`)}</Text>
        <FormTextField
          name="phoneOrEmail"
          label={t(`link.${kind}.label`)}
          placeholder={t(`contactExample.${kind}`)}
          inputMode={INPUT_MODE_BY_CONTACT_KIND[kind]}
          autoComplete={INPUT_MODE_BY_CONTACT_KIND[kind]}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        {currentValue ? (
          <Banner
            message={t('link.replaces', { contact: formatContact({ kind, value: currentValue }) })}
          />
        ) : null}
        <AuthErrorBanner error={request.error} />
      </Screen>
    </Form>
  );
}

function CodeStep({ codeRequest, onLinked, onBack, ...props }) {
  const link = useLinkContact(codeRequest.contact, onLinked);
  // Both steps share one route, which Android's back button would otherwise close.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return (
    <CodeConfirmation codeRequest={codeRequest} redemption={link} onBack={onBack} {...props} />
  );
}

/**
 * Adds or replaces the account's phone number or e-mail address, confirmed by a code.
 * @param {{route: {params: {kind: 'phone' | 'email'}}}} props
 * @returns {import('react').ReactElement}
 */
export function LinkContactScreen({ route }) {
  const { kind } = route.params;
  const { t } = useTranslation('auth');
  const toast = useToast();
  const closeScreen = useCloseScreen();
  const [codeRequest, setCodeRequest] = useState(null);
  const form = useForm({
    resolver: yupResolver(createContactFormSchema(kind)),
    defaultValues: { phoneOrEmail: '' },
  });

  function finishLinking() {
    toast.show(t(`link.${kind}.linked`));
    closeScreen();
  }

  if (!codeRequest) return <ContactStep kind={kind} form={form} onRequested={setCodeRequest} />;
  return (
    <CodeStep
      codeRequest={codeRequest}
      onResent={setCodeRequest}
      onLinked={finishLinking}
      onBack={() => setCodeRequest(null)}
    />
  );
}
