import { AVAILABILITY, LISTING_TYPE } from '@podmoga/domain';
import { Card, Tag, TagRow } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { FavoriteButton } from '@podmoga/mobile/features/favorites/components/FavoriteButton.js';

import { useWorkerLabels } from '../hooks/useWorkerLabels.js';
import { WorkerSummary } from './WorkerSummary.js';

const MAX_FACT_TAG_COUNT = 2;

/**
 * A worker in a list or over the map.
 * @param {object} props
 * @param {import('@podmoga/domain').WorkerProfile} props.worker
 * @param {number | null} [props.distanceKm]
 * @param {() => void} props.onPress
 * @param {import('react').ReactNode} [props.footer] Controls under the card's content.
 * @returns {import('react').ReactNode}
 */
export function WorkerCard({ worker, distanceKm = null, onPress, footer }) {
  const { formatDistance } = useFormat();
  const labels = useWorkerLabels(worker);
  const availabilityNote =
    worker.availability === AVAILABILITY.LOOKING ? labels.availableFrom : labels.availability;
  const facts = [...new Set([availabilityNote, labels.schedules[0], ...labels.specialties])]
    .filter(Boolean)
    .slice(0, MAX_FACT_TAG_COUNT);
  const isNotLooking = worker.availability === AVAILABILITY.NOT_LOOKING;

  return (
    <Card
      onPress={onPress}
      corner={<FavoriteButton listingType={LISTING_TYPE.WORKER} listing={worker} />}
      footer={footer}
    >
      <WorkerSummary worker={worker} />
      {(distanceKm !== null || facts.length > 0) && (
        <TagRow>
          {distanceKm !== null && (
            <Tag tone="info" icon="location" label={formatDistance(distanceKm)} />
          )}
          {facts.map((fact) => (
            <Tag
              key={fact}
              label={fact}
              tone={isNotLooking && fact === availabilityNote ? 'warning' : 'neutral'}
            />
          ))}
        </TagRow>
      )}
    </Card>
  );
}
