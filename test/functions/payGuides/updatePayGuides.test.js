import { buildVacancy, buildWorkerProfile } from '@podmoga/dev-seed/builders.js';
import { CITIES } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { clock, db, readDocument, runJob } = setUpBackend();

async function storeListings(collectionName, count, buildListing) {
  const batch = db.batch();
  for (let index = 0; index < count; index += 1) {
    batch.set(db.collection(collectionName).doc(), buildListing(index));
  }
  await batch.commit();
}

function storeProfiles(count, getFields = () => ({})) {
  return storeListings('workerProfiles', count, (index) =>
    buildWorkerProfile({ userId: `worker${index}`, ...getFields(index) }),
  );
}

function storeVacancies(count, fields) {
  return storeListings('vacancies', count, () =>
    buildVacancy({ employerId: 'employer', ...fields }),
  );
}

async function readGuideRanges() {
  const { docs } = await db.collection('payGuides').get();
  return Object.fromEntries(
    docs.map((guide) => [guide.id, [guide.get('lowAmount'), guide.get('highAmount')]]),
  );
}

async function readGuideCityIds() {
  const { docs } = await db.collection('payGuides').get();
  return docs.map((guide) => guide.get('cityId'));
}

/** Runs the job with a database that fails after the first batch. */
async function runInterruptedJob() {
  const firstBatch = db.batch();
  const createBatch = jest.spyOn(db, 'batch').mockReturnValueOnce(firstBatch);
  createBatch.mockImplementation(() => {
    throw new Error('Deadline exceeded');
  });
  try {
    await expect(runJob('updatePayGuides')).rejects.toThrow('Deadline exceeded');
  } finally {
    createBatch.mockRestore();
  }
}

it('stores the quartiles of listings that span several pages', async () => {
  await storeProfiles(1200, (index) => ({
    cityId: 'almaty',
    hourlyRate: 1000 + 100 * (index % 12),
  }));

  await runJob('updatePayGuides');

  expect(await readDocument('payGuides/almaty_worker_nanny_hour')).toMatchObject({
    lowAmount: 1200,
    highAmount: 1800,
    listingCount: 1200,
    currency: 'KZT',
  });
});

it('keeps listing types, categories and units apart', async () => {
  await storeProfiles(10, () => ({ categories: ['nanny', 'carer'], hourlyRate: 450 }));
  await storeVacancies(10, { budget: 600 });
  await storeVacancies(10, { budget: 80_000, budgetUnit: 'month' });

  await runJob('updatePayGuides');

  expect(await readGuideRanges()).toEqual({
    moscow_worker_nanny_hour: [450, 450],
    moscow_worker_carer_hour: [450, 450],
    moscow_vacancy_nanny_hour: [600, 600],
    moscow_vacancy_nanny_month: [80_000, 80_000],
  });
});

it('does not count unsearchable, unpriced or other cities’ listings towards the tenth', async () => {
  const profileFields = [
    { published: false },
    { hidden: true },
    { hourlyRate: null },
    { cityId: 'kazan' },
  ];
  await storeProfiles(9 + profileFields.length, (index) => profileFields[index]);
  await storeVacancies(9);
  await storeVacancies(1, { status: 'paused' });
  await storeVacancies(1, { hidden: true });
  await storeVacancies(1, { expiresAt: new Date(clock.now()) });

  await runJob('updatePayGuides');

  expect(await readGuideRanges()).toEqual({});
});

it('deletes a guide whose listings are gone', async () => {
  await db
    .doc('payGuides/kazan_worker_cook_hour')
    .set({ cityId: 'kazan', lowAmount: 1, highAmount: 2 });

  await runJob('updatePayGuides');

  expect(await readGuideRanges()).toEqual({});
});

it('continues an interrupted run from the next city', async () => {
  const cityIds = CITIES.slice(0, 2).map(({ id }) => id);
  for (const cityId of cityIds) await storeProfiles(10, () => ({ cityId }));

  await runInterruptedJob();
  expect(await readGuideCityIds()).toEqual([cityIds[0]]);

  await runInterruptedJob();
  expect(await readGuideCityIds()).toEqual([...cityIds].sort());
});

it('also recomputes the cities before the cursor', async () => {
  await db.doc('jobCursors/updatePayGuides').set({ lastCityId: CITIES[1].id });
  await storeProfiles(10, () => ({ cityId: CITIES[0].id }));

  await runJob('updatePayGuides');

  expect(await readGuideCityIds()).toEqual([CITIES[0].id]);
});
