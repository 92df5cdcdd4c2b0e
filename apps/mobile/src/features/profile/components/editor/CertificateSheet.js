import { yupResolver } from '@hookform/resolvers/yup';
import { certificateSchema } from '@podmoga/domain';
import { Banner, Button, Sheet } from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { Form, FormTextField } from '@podmoga/mobile/core/forms/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { Image } from 'expo-image';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveCertificate } from '../../hooks/useCertificates.js';

function CertificateForm({ certificate, onSaved }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const getImageUrl = useImageUrl();
  const isOnline = useIsOnline();
  const save = useSaveCertificate();
  const form = useForm({
    resolver: yupResolver(certificateSchema),
    defaultValues: { title: certificate.title ?? '' },
  });
  const submit = form.handleSubmit(({ title }) =>
    save.mutate({ ...certificate, title }, { onSuccess: onSaved }),
  );

  return (
    <Form form={form}>
      <Image
        source={{ uri: certificate.image?.uri ?? getImageUrl(certificate.imageUrl) }}
        contentFit="contain"
        accessibilityLabel={t('certificates.sheetTitle')}
        style={styles.image}
      />
      <FormTextField
        name="title"
        label={t('certificates.name')}
        placeholder={t('certificates.namePlaceholder')}
      />
      {save.isError && <Banner tone="error" message={getErrorMessage(t, save.error)} />}
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('ui:offline.banner')} />
      )}
      <Button
        label={t('common:action.save')}
        loading={save.isPending}
        disabled={!isOnline}
        onPress={submit}
      />
    </Form>
  );
}

/**
 * Asks for the title of a new certificate and uploads it, or renames a stored one.
 * @param {{visible: boolean, onClose: () => void, certificate: object | null}} props `certificate`
 *   is a stored one, or `{image}` for a new one.
 * @returns {import('react').ReactNode}
 */
export function CertificateSheet({ visible, onClose, certificate }) {
  const { t } = useTranslation('profile');
  return (
    <Sheet title={t('certificates.sheetTitle')} visible={visible} onClose={onClose}>
      <CertificateForm certificate={certificate} onSaved={onClose} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  image: { height: 160, borderRadius: radius.sm, backgroundColor: colors.input },
}));
