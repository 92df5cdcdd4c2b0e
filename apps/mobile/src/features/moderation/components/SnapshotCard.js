import {
  Banner,
  Card,
  ImageViewer,
  Avatar,
  Row,
  Stars,
  Text,
  Touchable,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Reported content, as it was at the time of a report.
 * @param {{snapshot: import('@podmoga/domain').ReportSnapshot, caption: string}} props
 * @returns {import('react').ReactNode}
 */
export function SnapshotCard({ snapshot: { title, text, photo, rating, reply }, caption }) {
  const { t } = useTranslation('moderation');
  const { open, sheetProps } = useDisclosure();
  const photoUri = photo && `data:image/jpeg;base64,${photo}`;
  return (
    <Card>
      <Text variant="secondary" tone="secondary">
        {caption}
      </Text>
      {title ? (
        <Row gap="md">
          {photoUri && (
            <Touchable aria-label={t('case.zoomPhoto')} onPress={open}>
              <Avatar uri={photoUri} name={title} size={72} />
            </Touchable>
          )}
          <Text variant="cardTitle">{title}</Text>
        </Row>
      ) : null}
      {rating && <Stars value={rating} />}
      {text ? <Text selectable>{text}</Text> : null}
      {reply ? (
        <Banner tone="neutral" icon="arrow-undo-outline" title={t('case.reply')} message={reply} />
      ) : null}
      <ImageViewer uri={photoUri} title={title} {...sheetProps} />
    </Card>
  );
}
