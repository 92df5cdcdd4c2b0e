import {
  Avatar,
  Column,
  ImageViewer,
  Row,
  StatRow,
  Text,
  Touchable,
  useDisclosure,
  VerifiedBadge,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

import { useWorkerLabels } from '../hooks/useWorkerLabels.js';

function WorkerStats({ worker, experience, distanceKm }) {
  const { t } = useTranslation('profile');
  const { formatDistance, formatMoney, formatRating } = useFormat();
  const { ratingAvg, ratingCount, hourlyRate, currency } = worker;
  const distance = distanceKm !== null && formatDistance(distanceKm);
  const items = [
    ratingCount > 0 && {
      icon: 'star',
      value: formatRating(ratingAvg),
      label: t('reviewCount', { count: ratingCount }),
    },
    experience && { value: experience, label: t('view.experience') },
    hourlyRate && { value: formatMoney(hourlyRate, currency), label: t('view.perHour') },
    // The usual text for the shortest distance does not fit a column.
    distance === t('ui:format.nearby')
      ? { value: t('view.nearby'), label: t('view.nearbyLabel') }
      : distance && { value: distance, label: t('view.fromYou') },
  ].filter(Boolean);
  return items.length > 0 && <StatRow items={items} />;
}

/**
 * The photo, the name, the badge and the key figures of a profile.
 * @param {{worker: import('@podmoga/domain').WorkerProfile, distanceKm: number | null}} props
 * @returns {import('react').ReactNode}
 */
export function WorkerHeader({ worker, distanceKm }) {
  const { t } = useTranslation('profile');
  const getImageUrl = useImageUrl();
  const labels = useWorkerLabels(worker);
  const { open, sheetProps } = useDisclosure();
  const photoUri = getImageUrl(worker.photoUrl);
  return (
    <>
      <Row gap="lg">
        <Touchable aria-label={t('view.openPhoto')} disabled={!photoUri} onPress={open}>
          <Avatar uri={photoUri} name={worker.displayName} size={104} />
        </Touchable>
        <Column gap="xs" flex>
          <Text role="heading" variant="title">
            {labels.nameWithAge}
          </Text>
          <Text variant="secondary" tone="secondary">
            {[labels.categories, labels.activity].filter(Boolean).join(' · ')}
          </Text>
          {worker.verified && <VerifiedBadge labelled />}
        </Column>
      </Row>
      <WorkerStats worker={worker} experience={labels.experience} distanceKm={distanceKm} />
      <ImageViewer uri={photoUri} title={worker.displayName} {...sheetProps} />
    </>
  );
}
