import { getListingPoint, ROLE, searchCriteriaSchema } from '@podmoga/domain';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useStoredState } from '@podmoga/mobile/core/storage/index.js';
import { useMyProfile } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';

const pointSchema = searchCriteriaSchema.fields.origin.strict();

/**
 * @typedef {object} HomePoint
 * @property {import('@podmoga/domain').Point | null} point
 * @property {boolean} isFromProfile
 * @property {boolean} isPending
 * @property {(point: import('@podmoga/domain').Point) => void} setPoint
 */

/**
 * The pin of a worker's profile; otherwise a point that is stored on the device for this city.
 * @returns {HomePoint}
 */
export function useHomePoint() {
  const { activeRole, city } = useSession();
  const isWorker = activeRole === ROLE.WORKER;
  const { data: profile, isLoading } = useMyProfile();
  const [storedPoint, setPoint, isLoaded] = useStoredState(`homePoint.${city.id}`, null);
  const profilePoint = isWorker && profile?.cityId === city.id ? getListingPoint(profile) : null;

  return {
    point: profilePoint ?? (pointSchema.isValidSync(storedPoint) ? storedPoint : null),
    isFromProfile: profilePoint !== null,
    isPending: isLoading || !isLoaded,
    setPoint,
  };
}
