import { VERIFICATION_KIND, VERIFICATION_PHOTOS } from '@podmoga/domain';
import {
  Banner,
  Card,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Text,
  useIsLargeFont,
} from '@podmoga/mobile/core/components/index.js';
import { Form, FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmLeave } from '../hooks/useConfirmLeave.js';
import { useSubmitVerification } from '../hooks/useSubmitVerification.js';
import { useVerificationForm } from '../hooks/useVerificationForm.js';
import { PhotoField } from './PhotoField.js';
import { SubmissionFooter } from './SubmissionFooter.js';

function DocumentNumberField({ editable }) {
  const { t } = useTranslation('verification');
  const { country } = useSession().city;
  return (
    <FormTextField
      name="documentNumber"
      label={t(`documentNumber.${country}.label`)}
      placeholder={t(`documentNumber.${country}.example`)}
      hint={t(`documentNumber.${country}.hint`)}
      editable={editable}
      autoCapitalize="characters"
      // The keyboard's dictionary and the system's autofill would otherwise store the number.
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      importantForAutofill="no"
    />
  );
}

function ProfileFacts({ identity: { displayName, birthYear } }) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  return (
    <ListGroup title={t('form.factsTitle')}>
      <ListRow
        icon="person-outline"
        title={t('form.facts', { displayName, birthYear })}
        subtitle={t('form.factsHint')}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </ListGroup>
  );
}

/**
 * Collects and submits the documents.
 * @param {import('../hooks/useMyVerification.js').MyVerification} props
 * @returns {import('react').ReactNode}
 */
export function VerificationForm({ kind, identity, verification }) {
  const { t } = useTranslation('verification');
  const isPassport = kind === VERIFICATION_KIND.WORKER_PASSPORT;
  const isLargeFont = useIsLargeFont();
  const photos = VERIFICATION_PHOTOS[kind];
  const { form, hasInput } = useVerificationForm(kind, identity.displayName);
  const submission = useSubmitVerification(kind);
  useConfirmLeave(hasInput && !submission.isSuccess);

  const footer = (
    <SubmissionFooter
      submission={submission}
      photoCount={photos.length}
      onSubmit={form.handleSubmit((values) => submission.mutate(values))}
    />
  );

  return (
    <Form form={form}>
      <Screen scroll title={t('title')} footer={footer}>
        {verification?.reason ? (
          <Banner
            tone="warning"
            title={t(`rejection.${verification.reason}.title`)}
            message={t(`rejection.${verification.reason}.advice`)}
          />
        ) : (
          <Row gap="md">
            {!isLargeFont && <IconTile icon="shield-checkmark" tone="success" />}
            <Text>{t(`form.intro.${kind}`)}</Text>
          </Row>
        )}
        <Card>
          {!isPassport && (
            <FormTextField
              name="displayName"
              label={t('form.name')}
              hint={t('form.nameHint')}
              editable={!submission.isPending}
              autoComplete="name"
              autoCapitalize="words"
            />
          )}
          {photos.map((photo) => (
            <PhotoField key={photo} photo={photo} disabled={submission.isPending} />
          ))}
          {isPassport && <DocumentNumberField editable={!submission.isPending} />}
        </Card>
        {isPassport && <ProfileFacts identity={identity} />}
        <Banner tone="neutral" icon="lock-closed-outline" message={t('privacy')} />
      </Screen>
    </Form>
  );
}
