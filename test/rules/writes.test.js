import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { DOCUMENTS } from './support/documents.js';
import { CALLERS, isAllowed, setUpRulesEnvironment } from './support/environment.js';

const { getDb, patchDocuments } = setUpRulesEnvironment();

const updatedAt = serverTimestamp();

const OWNER_UPDATES = [
  ['users/worker', 'worker', { showPhone: true }],
  ['users/worker/addresses/profile', 'worker', { text: 'Арбат, 2' }],
  ['users/worker/lists/favorites', 'worker', { workerIds: ['outsider'] }],
  ['users/worker/lists/blockedUsers', 'worker', { userIds: ['outsider'] }],
  ['users/worker/notifications/first', 'worker', { read: true }],
  ['deviceTokens/worker_phone', 'worker', { token: 'next', updatedAt }],
  ['workerProfiles/worker', 'worker', { about: 'Педагог', updatedAt }],
  ['certificates/published', 'worker', { title: 'Курсы' }],
  ['vacancies/published', 'employer', { urgent: true, updatedAt }],
  ['reviews/worker_employer', 'employer', { rating: 4 }],
];

const SERVER_ONLY_PATHS = [
  'cities/moscow',
  'publicUsers/worker',
  'payGuides/first',
  'users/worker/savedSearches/first',
  'responses/closed_worker',
  'conversations/employer_worker',
  'conversations/employer_worker/messages/first',
  'interviews/first',
  'verifications/worker_worker_passport',
  'reports/first',
  'moderationCases/first',
  'auditLog/first',
  'images/photo',
  'signInCodes/first',
  'rateLimits/responses_worker',
];

const DELETERS_BY_PATH = {
  'users/worker/addresses/profile': ['worker'],
  'users/worker/savedSearches/first': ['worker'],
  'deviceTokens/worker_phone': ['worker'],
  'certificates/published': ['worker'],
  'certificates/unpublished': ['outsider'],
};

/** Sends the requests in turn, and restores the documents after each one that was allowed. */
async function findAllowedCallers(sendRequest) {
  const allowedCallers = [];
  for (const caller of CALLERS) {
    if (await isAllowed(sendRequest(getDb(caller)))) {
      allowedCallers.push(caller);
      await patchDocuments(DOCUMENTS);
    }
  }
  return allowedCallers;
}

describe.each(OWNER_UPDATES)('updating %s', (path, owner, fields) => {
  it(`is allowed only to the ${owner}`, async () => {
    expect(await findAllowedCallers((db) => updateDoc(doc(db, path), fields))).toEqual([owner]);
  });

  it('is denied to a blocked owner', async () => {
    await patchDocuments({ [`users/${owner}`]: { blocked: true } });
    expect(await isAllowed(updateDoc(doc(getDb(owner), path), fields))).toBe(false);
  });

  it('is denied with an unknown field', async () => {
    const request = updateDoc(doc(getDb(owner), path), { ...fields, premium: true });
    expect(await isAllowed(request)).toBe(false);
  });
});

describe('a field that only the server writes', () => {
  it.each([
    ['users/worker', { roles: ['worker', 'moderator'] }],
    ['users/worker', { roles: ['worker', 'employer'] }],
    ['users/worker', { blocked: true }],
    ['users/worker', { messagesPausedUntil: new Date(0) }],
    ['users/worker', { deleting: true }],
    ['users/worker', { phone: '+79161234567' }],
    ['users/worker', { email: 'user@example.com' }],
    ['users/worker', { authId: 'outsider' }],
    ['users/worker', { consent: null }],
    ['users/worker/notifications/first', { kind: 'message' }],
    ['workerProfiles/worker', { verified: true }],
    ['workerProfiles/worker', { ratingAvg: 5 }],
    ['workerProfiles/worker', { ratingCount: 10 }],
    ['workerProfiles/worker', { hidden: true }],
    ['workerProfiles/worker', { photoUrl: 'other' }],
    ['workerProfiles/worker', { displayName: 'Мария' }],
    ['workerProfiles/worker', { lastActiveDate: '2027-01-01' }],
    ['certificates/published', { imageUrl: 'other' }],
    ['certificates/published', { userId: 'outsider' }],
    ['vacancies/draft', { status: 'published' }],
    ['vacancies/published', { verified: true }],
    ['vacancies/published', { expiresAt: new Date('2099-01-01') }],
    ['vacancies/published', { publishedAt: new Date('2099-01-01') }],
    ['vacancies/published', { employerId: 'outsider' }],
    ['vacancies/published', { employerName: 'Мария' }],
    ['vacancies/hidden', { hidden: false }],
    ['reviews/worker_employer', { reply: 'Спасибо' }],
    ['reviews/worker_employer', { hidden: true }],
    ['reviews/worker_employer', { wasHired: true }],
    ['reviews/worker_employer', { createdAt: new Date('2099-01-01') }],
  ])('cannot be written in %s as %j', async (path, fields) => {
    const update = 'updatedAt' in DOCUMENTS[path] ? { ...fields, updatedAt } : fields;
    expect(await findAllowedCallers((db) => updateDoc(doc(db, path), update))).toEqual([]);
  });
});

describe.each(SERVER_ONLY_PATHS)('%s', (path) => {
  it('cannot be updated by any client', async () => {
    const update = { status: 'changed' };
    expect(await findAllowedCallers((db) => updateDoc(doc(db, path), update))).toEqual([]);
  });

  it('cannot be created by any client', async () => {
    const createCopy = (db) => setDoc(doc(db, `${path}Copy`), DOCUMENTS[path]);
    expect(await findAllowedCallers(createCopy)).toEqual([]);
  });
});

describe('deleting a document', () => {
  it.each(Object.keys(DOCUMENTS).map((path) => [path, DELETERS_BY_PATH[path] ?? []]))(
    'allows %s only to %j',
    async (path, expectedCallers) => {
      expect(await findAllowedCallers((db) => deleteDoc(doc(db, path)))).toEqual(expectedCallers);
    },
  );
});

describe('creating the address of a vacancy', () => {
  it.each([
    ['employer', 'draft', true],
    ['outsider', 'draft', false],
    ['employer', 'missing', false],
  ])('by the %s for the %s vacancy is allowed: %s', async (caller, vacancyId, expectedResult) => {
    const reference = doc(getDb(caller), `users/${caller}/addresses/${vacancyId}`);
    expect(await isAllowed(setDoc(reference, { text: 'Арбат, 2' }))).toBe(expectedResult);
  });
});
