import { completeVacancySchema, vacancyDraftSchema } from '@podmoga/domain';
import {
  createVacancyId,
  readEditableVacancy,
  saveVacancy,
  setVacancyStatus,
  subscribeToMyVacancies,
} from '@podmoga/mobile/features/vacancies/services/vacancyService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

const { callFunction, createClient, createEmployer, createVacancy, db, readDocument } =
  setUpBackend();

const TYPED_VALUES = {
  title: 'Няня на вечер',
  category: 'nanny',
  description: 'Забирать ребёнка из сада и гулять до ужина.',
  budget: '280 000 тг',
  budgetUnit: 'month',
  cityId: 'almaty',
  point: { lat: 43.238949, lng: 76.889709 },
  address: 'Абая, 10',
};

let employer;
let firebase;
let values;
beforeEach(async () => {
  employer = await createEmployer();
  firebase = await createClient(employer);
  values = { ...completeVacancySchema.validateSync(TYPED_VALUES), id: createVacancyId(firebase) };
});

function saveValues(savedValues) {
  return saveVacancy(firebase, { userId: employer.id, values: savedValues });
}

function readEditable(vacancyId) {
  return readEditableVacancy(firebase, { userId: employer.id, vacancyId });
}

it('publishes a vacancy with a rounded point and without its address', async () => {
  await saveValues(values);
  await setVacancyStatus(firebase, { vacancyId: values.id, status: 'published' });

  const stored = await readDocument(`vacancies/${values.id}`);
  expect(stored).toMatchObject({
    status: 'published',
    budget: 280_000,
    currency: 'KZT',
    lat: 43.239,
    lng: 76.89,
  });
  expect(JSON.stringify(stored)).not.toContain(TYPED_VALUES.address);
});

it('creates no duplicate when publication is repeated', async () => {
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await saveValues(values);
    await setVacancyStatus(firebase, { vacancyId: values.id, status: 'published' });
  }
  expect((await db.collection('vacancies').get()).size).toBe(1);
});

describe('an interrupted first save', () => {
  async function readStoredTitles() {
    const { docs } = await db.collection('vacancies').get();
    return docs.map((snapshot) => snapshot.get('title'));
  }

  it('stores nothing while Firestore is unreachable, and one vacancy on the retry', async () => {
    await disableNetwork(firebase.firestore);
    await expect(saveValues(values)).rejects.toMatchObject({ code: 'network' });
    expect(await readStoredTitles()).toEqual([]);

    await enableNetwork(firebase.firestore);
    await saveValues(values);

    expect(await readStoredTitles()).toEqual([values.title]);
  });

  it('fills in the empty draft that the earlier attempt created', async () => {
    await callFunction('createVacancyDraft', { vacancyId: values.id }, employer);

    await saveValues(values);

    expect(await readStoredTitles()).toEqual([values.title]);
  });
});

it('saves an empty draft', async () => {
  const emptyValues = vacancyDraftSchema.validateSync({ cityId: 'moscow', budgetUnit: 'hour' });
  await saveValues({ ...emptyValues, id: values.id });
  expect(await readDocument(`vacancies/${values.id}`)).toMatchObject({ status: 'draft' });
});

it('returns the private address for editing until it is cleared', async () => {
  await saveValues(values);
  expect(await readEditable(values.id)).toMatchObject({ address: 'Абая, 10' });

  await saveValues({ ...values, address: '' });
  expect(await readEditable(values.id)).toMatchObject({
    address: '',
    hasAddress: false,
  });
});

it("does not open another employer's vacancy for editing", async () => {
  const vacancy = await createVacancy(await createEmployer());
  expect(await readEditable(vacancy.id)).toBeNull();
});

it('lists published vacancies first and closed ones last', async () => {
  const expectedStatuses = ['published', 'paused', 'draft', 'closed'];
  await Promise.all(expectedStatuses.map((status) => createVacancy(employer, { status })));

  let unsubscribe;
  const vacancies = await new Promise((resolve, reject) => {
    unsubscribe = subscribeToMyVacancies(
      firebase,
      { userId: employer.id, itemLimit: 20 },
      resolve,
      reject,
    );
  });
  unsubscribe();

  expect(vacancies.map(({ status }) => status)).toEqual(expectedStatuses);
});
