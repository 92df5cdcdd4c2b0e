import { IMAGE_LIMITS } from '@podmoga/domain';
import {
  Button,
  Card,
  IconButton,
  Text,
  useConfirm,
  useDisclosure,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { ImageSourceSheet } from '@podmoga/mobile/features/images/components/ImageSourceSheet.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCertificates, useDeleteCertificate } from '../../hooks/useCertificates.js';
import { CertificateList } from '../CertificateList.js';
import { CertificateSheet } from './CertificateSheet.js';

/**
 * Adds, renames and deletes certificates. Each change is stored at once, without the form's Save.
 * @param {{workerId: string}} props
 * @returns {import('react').ReactNode}
 */
export function CertificatesCard({ workerId }) {
  const { t } = useTranslation('profile');
  const confirm = useConfirm();
  const toast = useToast();
  const query = useCertificates(workerId);
  const deletion = useDeleteCertificate();
  const sourceSheet = useDisclosure();
  const titleSheet = useDisclosure();
  const [editedCertificate, setEditedCertificate] = useState(null);
  const max = IMAGE_LIMITS.CERTIFICATE_MAX_COUNT;
  const isFull = query.data?.length >= max;

  function editCertificate(certificate) {
    setEditedCertificate(certificate);
    titleSheet.open();
  }

  async function confirmDeletion({ id, title }) {
    const isConfirmed = await confirm({
      title: t('certificates.deleteTitle'),
      message: t('certificates.deleteMessage', { title }),
      confirmLabel: t('common:action.delete'),
      destructive: true,
    });
    if (isConfirmed) await deletion.mutateAsync(id).catch((error) => toast.showError(error));
  }

  const renderActions = (certificate) => (
    <>
      <IconButton
        icon="pencil-outline"
        tone="secondary"
        label={t('certificates.rename', { title: certificate.title })}
        onPress={() => editCertificate(certificate)}
      />
      <IconButton
        icon="trash-outline"
        tone="secondary"
        label={t('certificates.delete', { title: certificate.title })}
        onPress={() => confirmDeletion(certificate)}
      />
    </>
  );

  return (
    <Card title={t('certificates.title')}>
      <Text variant="secondary" tone="secondary">
        {isFull ? t('certificates.limit', { max }) : t('certificates.hint')}
      </Text>
      <CertificateList query={query} renderActions={renderActions} />
      <Button
        variant="tonal"
        size="small"
        icon="add"
        label={t('certificates.add')}
        disabled={isFull}
        onPress={sourceSheet.open}
      />
      <ImageSourceSheet
        title={t('certificates.sheetTitle')}
        fieldId="certificate"
        onPick={(image) => editCertificate({ image })}
        {...sourceSheet.sheetProps}
      />
      <CertificateSheet certificate={editedCertificate} {...titleSheet.sheetProps} />
    </Card>
  );
}
