import { buildWorkerProfile } from '@podmoga/dev-seed/builders.js';
import { COLLECTION, getCity, getCityCenter, SEARCH_READ_BUDGET } from '@podmoga/domain';
import { offsetPoint } from '@podmoga/test/e2e/steps/search.js';

/** Neither the demo data nor a fixture uses this city. */
export const GRID_CITY_ID = 'omsk';

const PROFILE_COUNT = SEARCH_READ_BUDGET + 100;
const GRID_SIDE = Math.ceil(Math.sqrt(PROFILE_COUNT));
const GRID_STEP_KM = 0.2;

function getOffsetKm(cellIndex) {
  return (cellIndex - GRID_SIDE / 2) * GRID_STEP_KM;
}

/**
 * Stores more nannies than one search step reads, on a grid. Only the one at its corner, the
 * farthest, has a driving licence.
 * @param {FirebaseFirestore.Firestore} db
 * @returns {Promise<void>}
 */
export async function storeProfileGrid(db) {
  const center = getCityCenter(getCity(GRID_CITY_ID));
  const batch = db.batch();
  for (let index = 0; index < PROFILE_COUNT; index += 1) {
    const userId = `grid-${index}`;
    const point = offsetPoint(
      center,
      getOffsetKm(Math.floor(index / GRID_SIDE)),
      getOffsetKm(index % GRID_SIDE),
    );
    const fields = { userId, cityId: GRID_CITY_ID, point, photoUrl: null, hasLicence: index === 0 };
    batch.set(db.collection(COLLECTION.WORKER_PROFILES).doc(userId), buildWorkerProfile(fields));
  }
  await batch.commit();
}
