import { CONSENT_VERSIONS } from '@podmoga/domain';
import { Column, Screen, Text } from '@podmoga/mobile/core/components/index.js';
import { useSettings } from '@podmoga/mobile/core/settings/index.js';
import { useTranslation } from 'react-i18next';

const VERSION_BY_DOCUMENT_ID = {
  terms: CONSENT_VERSIONS.termsVersion,
  dataConsent: CONSENT_VERSIONS.dataVersion,
};

/**
 * The terms of service or the consent to data processing.
 * @param {{route: {params: {documentId: 'terms' | 'dataConsent'}}}} props
 * @returns {import('react').ReactElement}
 */
export function LegalDocumentScreen({ route }) {
  const { documentId } = route.params;
  const { t } = useTranslation('auth');
  const { supportEmail } = useSettings();
  const sections = t(`legal.${documentId}.sections`, { returnObjects: true, supportEmail });
  const version = VERSION_BY_DOCUMENT_ID[documentId].split('-').reverse().join('.');
  return (
    <Screen scroll title={t(`legal.${documentId}.title`)} offlineBanner={false}>
      <Text variant="secondary" tone="secondary">
        {t('legal.version', { version })}
      </Text>
      {Object.entries(sections).map(([sectionId, { title, text }], index) => (
        <Column key={sectionId} gap="xs">
          <Text role="heading" variant="cardTitle">{`${index + 1}. ${title}`}</Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </Screen>
  );
}
