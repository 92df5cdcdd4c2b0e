import { buildVacancyContent } from '@podmoga/domain';
import { Banner, Button, Sheet } from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { usePublicUser, useSession } from '@podmoga/mobile/core/session/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VacancyDetails } from './VacancyDetails.js';

function PreviewContent({ values }) {
  const { user } = useSession();
  const publicUser = usePublicUser(user.id);
  const vacancy = {
    ...buildVacancyContent(values),
    employerName: user.displayName,
    verified: publicUser?.verified ?? false,
    publishedAt: null,
  };
  return <VacancyDetails vacancy={vacancy} />;
}

function PublishControls({ onPublish }) {
  const { t } = useTranslation('vacancies');
  const isOnline = useIsOnline();
  const [error, setError] = useState(null);

  async function publishVacancy() {
    setError(null);
    try {
      await onPublish();
    } catch (publishError) {
      setError(publishError);
    }
  }

  return (
    <>
      {error ? <Banner tone="error" message={getErrorMessage(t, error)} /> : null}
      {isOnline ? null : <Banner tone="warning" message={t('errors:error.network')} />}
      <Button label={t('common:action.publish')} disabled={!isOnline} onPress={publishVacancy} />
    </>
  );
}

/**
 * The editor's values as a worker will see them. With `onPublish` it offers publication.
 * @param {{values: object | null, onPublish?: () => Promise<void>, visible: boolean,
 *   onClose: () => void, onHidden: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyPreviewSheet({ values, onPublish, ...sheetProps }) {
  const { t } = useTranslation('vacancies');
  return (
    <Sheet
      fullHeight
      title={t('editor.previewTitle')}
      footer={onPublish && <PublishControls onPublish={onPublish} />}
      {...sheetProps}
    >
      {values ? <PreviewContent values={values} /> : null}
      {onPublish ? <Banner message={t('editor.previewNote')} /> : null}
    </Sheet>
  );
}
