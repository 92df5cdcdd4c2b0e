import {
  Avatar,
  Column,
  ImageViewer,
  Row,
  StatRow,
  Text,
  Touchable,
  useDisclosure,
  useIsLargeFont,
  VerifiedBadge,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

import { useWorkerLabels } from '../hooks/useWorkerLabels.js';

/** @typedef {{km: number, originKind: string}} WorkerDistance `originKind` is a `SEARCH_ORIGIN`. */

// In the title size, a longer name breaks inside its words beside the photo at 320 pt.
const LARGE_NAME_MAX_LENGTH = 16;

function WorkerStats({ worker, experience, distance }) {
  const { t } = useTranslation('profile');
  const { formatDistance, formatMoney, formatRating } = useFormat();
  const { ratingAvg, ratingCount, hourlyRate, currency } = worker;

  function formatDistanceFigure(km) {
    const text = formatDistance(km);
    // The cards' wording for the shortest distance does not fit a column.
    return text === t('ui:format.nearby') ? t('view.nearbyDistance') : text;
  }

  const items = [
    ratingCount > 0 && {
      icon: 'star',
      value: formatRating(ratingAvg),
      label: t('reviewCount', { count: ratingCount }),
    },
    experience && { value: experience, label: t('view.experience') },
    hourlyRate && { value: formatMoney(hourlyRate, currency), label: t('view.perHour') },
    distance && {
      value: formatDistanceFigure(distance.km),
      label: t(`view.distanceFrom.${distance.originKind}`),
    },
  ].filter(Boolean);
  return items.length > 0 && <StatRow items={items} />;
}

/**
 * The photo, the name, the badge and the key figures of a profile.
 * @param {{worker: import('@podmoga/domain').WorkerProfile, distance: WorkerDistance | null}} props
 * @returns {import('react').ReactNode}
 */
export function WorkerHeader({ worker, distance }) {
  const { t } = useTranslation('profile');
  const getImageUrl = useImageUrl();
  const labels = useWorkerLabels(worker);
  const { open, sheetProps } = useDisclosure();
  const isLongName = worker.displayName.length > LARGE_NAME_MAX_LENGTH;
  const isLargeFont = useIsLargeFont();
  const Identity = isLargeFont ? Column : Row;
  const photoUri = getImageUrl(worker.photoUrl);
  return (
    <>
      <Identity gap="lg" align={isLargeFont ? 'flex-start' : 'center'}>
        <Touchable aria-label={t('view.openPhoto')} disabled={!photoUri} onPress={open}>
          <Avatar uri={photoUri} name={worker.displayName} size={104} />
        </Touchable>
        <Column gap="xs" flex={!isLargeFont}>
          <Text role="heading" variant={isLongName ? 'cardTitle' : 'title'} bold>
            {labels.nameWithAge}
          </Text>
          <Text variant="secondary" tone="secondary">
            {[labels.categories, labels.activity].filter(Boolean).join(' · ')}
          </Text>
          {worker.verified && <VerifiedBadge labelled />}
        </Column>
      </Identity>
      <WorkerStats worker={worker} experience={labels.experience} distance={distance} />
      <ImageViewer uri={photoUri} title={worker.displayName} {...sheetProps} />
    </>
  );
}
