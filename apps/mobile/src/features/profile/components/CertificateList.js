import {
  Banner,
  ImageViewer,
  Row,
  Text,
  Touchable,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

function CertificateRow({ certificate: { title, imageUrl }, children }) {
  const styles = useStyles();
  const getImageUrl = useImageUrl();
  const { open, sheetProps } = useDisclosure();
  return (
    <Row gap="none">
      <Touchable onPress={open} style={styles.button}>
        <Image
          source={{ uri: getImageUrl(imageUrl, { thumbnail: true }) }}
          accessibilityLabel=""
          style={styles.thumbnail}
        />
        <Text>{title}</Text>
      </Touchable>
      {children}
      <ImageViewer uri={getImageUrl(imageUrl)} title={title} {...sheetProps} />
    </Row>
  );
}

/**
 * Certificates as rows that open the image viewer.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query The result of `useCertificates`.
 * @param {(certificate: import('@podmoga/domain').Certificate) => import('react').ReactNode} [props.renderActions]
 * @returns {import('react').ReactNode}
 */
export function CertificateList({ query, renderActions }) {
  const { t } = useTranslation('profile');
  if (query.isLoadingError) {
    const action = { label: t('common:action.retry'), onPress: query.refetch };
    return <Banner tone="warning" message={t('certificates.loadFailed')} action={action} />;
  }
  return query.data?.map((certificate) => (
    <CertificateRow key={certificate.id} certificate={certificate}>
      {renderActions?.(certificate)}
    </CertificateRow>
  ));
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
}));
