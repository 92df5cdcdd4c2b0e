import { yupResolver } from '@hookform/resolvers/yup';
import {
  CATEGORY,
  DomainError,
  ERROR_CODE,
  LANGUAGE,
  normalizeContact,
  signInFormSchema,
} from '@podmoga/domain';
import {
  Banner,
  Button,
  Column,
  Illustration,
  Screen,
  Text,
  useIsLargeFont,
} from '@podmoga/mobile/core/components/index.js';
import { Form, FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { SIGN_OUT_REASON, useSession } from '@podmoga/mobile/core/session/index.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AuthErrorBanner } from '../components/AuthErrorBanner.js';
import { ConsentCheckbox } from '../components/ConsentCheckbox.js';
import { RequestCodeButton } from '../components/RequestCodeButton.js';
import { useRequestCode } from '../hooks/useCodeMutations.js';
import { useResumePendingSignIn } from '../hooks/usePendingSignIn.js';

const DEFAULT_VALUES = { phoneOrEmail: '', acceptsTerms: false, acceptsDataProcessing: false };
const { TUTOR, CARER, CLEANING, NANNY, COOK } = CATEGORY;
const PICTURED_CATEGORIES = [TUTOR, CARER, CLEANING, NANNY, COOK];

// The illustration takes the height that the texts and the form leave.
const CONTENT_HEIGHT = 540;
const MIN_ILLUSTRATION_SIZE = 140;

function WelcomeIllustration({ isCompact }) {
  const { width, height } = useWindowDimensions();
  const freeHeight = isCompact ? 0 : height - CONTENT_HEIGHT;
  const size = Math.max(MIN_ILLUSTRATION_SIZE, Math.min(freeHeight, width * 0.75));
  return (
    <Illustration
      emblem
      icon="home"
      categories={PICTURED_CATEGORIES}
      size={size}
      style={styles.illustration}
    />
  );
}

function SignOutNotice({ reason }) {
  const { t } = useTranslation('auth');
  if (reason === SIGN_OUT_REASON.BLOCKED) {
    return <AuthErrorBanner error={new DomainError(ERROR_CODE.ACCOUNT_BLOCKED)} />;
  }
  return <Banner message={t('welcome.accountDeleted')} />;
}

function LanguageButton() {
  const { t, i18n } = useTranslation('account');
  const otherLanguage = i18n.language === LANGUAGE.RU ? LANGUAGE.EN : LANGUAGE.RU;
  return (
    <Button
      variant="text"
      size="small"
      icon="globe-outline"
      label={t(`language.${otherLanguage}`)}
      onPress={() => i18n.changeLanguage(otherLanguage)}
    />
  );
}

/**
 * The first screen: a phone number or an e-mail address, and the two consents.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactElement}
 */
export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { signOutReason } = useSession();
  const form = useForm({ resolver: yupResolver(signInFormSchema), defaultValues: DEFAULT_VALUES });
  const isLargeFont = useIsLargeFont();
  const request = useRequestCode();
  useResumePendingSignIn();

  const submitForm = form.handleSubmit(({ phoneOrEmail }) =>
    request.mutate(normalizeContact(phoneOrEmail), {
      onSuccess: (codeRequest) => navigation.navigate('CodeEntry', codeRequest),
    }),
  );

  return (
    <Form form={form}>
      <Screen scroll onBack={null}>
        <WelcomeIllustration isCompact={isLargeFont || Boolean(signOutReason)} />
        <Column gap="xs">
          <Text role="heading" variant="display">
            {t('common:appName')}
          </Text>
          <Text tone="secondary">{t('welcome.tagline')}</Text>
        </Column>
        {signOutReason && request.isIdle ? <SignOutNotice reason={signOutReason} /> : null}
        <Column gap="sm">
          <FormTextField
            name="phoneOrEmail"
            label={t('welcome.contact')}
            placeholder={t('contactExample.phone')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Column gap="none">
            <ConsentCheckbox name="acceptsTerms" documentId="terms" />
            <ConsentCheckbox name="acceptsDataProcessing" documentId="dataConsent" />
          </Column>
          <AuthErrorBanner error={request.error} />
          <RequestCodeButton request={request} onPress={submitForm} />
          <LanguageButton />
        </Column>
      </Screen>
    </Form>
  );
}

const styles = StyleSheet.create({ illustration: { marginTop: 12 } });
