import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  query,
  where,
} from 'firebase/firestore';
import { CALLERS, isAllowed, setUpRulesEnvironment } from './support/environment.js';

const { getDb, createDb, patchDocuments, deleteDocument } = setUpRulesEnvironment();

const SIGNED_IN = ['employer', 'worker', 'outsider', 'moderator'];
const PARTIES = ['employer', 'worker'];

const READERS_BY_PATH = {
  'users/worker': ['worker', 'moderator'],
  'users/worker/addresses/profile': ['worker'],
  'users/worker/lists/favorites': ['worker'],
  'users/worker/lists/blockedUsers': ['worker'],
  'users/worker/savedSearches/first': ['worker'],
  'users/worker/notifications/first': ['worker'],
  'users/worker/hiddenMessages/employer_worker_first': [],
  'users/worker/hiddenReplies/worker_employer': [],
  'publicUsers/worker': SIGNED_IN,
  'deviceTokens/worker_phone': ['worker'],
  'cities/moscow': SIGNED_IN,
  'payGuides/first': SIGNED_IN,
  'workerProfiles/worker': SIGNED_IN,
  'workerProfiles/outsider': ['outsider'],
  'certificates/published': SIGNED_IN,
  'certificates/unpublished': ['outsider'],
  'vacancies/published': SIGNED_IN,
  'vacancies/draft': ['employer'],
  'vacancies/closed': PARTIES,
  'vacancies/hidden': ['employer'],
  'responses/closed_worker': PARTIES,
  'responses/missing_worker': ['worker'],
  'conversations/employer_worker': PARTIES,
  'conversations/employer_worker/messages/first': PARTIES,
  'interviews/first': PARTIES,
  'reviews/worker_employer': SIGNED_IN,
  'reviews/outsider_employer': ['employer'],
  'verifications/worker_worker_passport': ['worker', 'moderator'],
  'reports/first': ['moderator'],
  'moderationCases/first': ['moderator'],
  'auditLog/first': ['moderator'],
  'images/photo': [],
  'signInCodes/first': [],
  'rateLimits/responses_worker': [],
};

async function findAllowedCallers(sendRequest) {
  const results = await Promise.all(CALLERS.map((caller) => isAllowed(sendRequest(getDb(caller)))));
  return CALLERS.filter((_caller, index) => results[index]);
}

async function findReadablePaths(caller) {
  const paths = Object.keys(READERS_BY_PATH);
  const results = await Promise.all(
    paths.map((path) => isAllowed(getDoc(doc(getDb(caller), path)))),
  );
  return paths.filter((_path, index) => results[index]);
}

describe('reading a document', () => {
  it.each(Object.entries(READERS_BY_PATH))(
    'allows %s only to %j',
    async (path, expectedCallers) => {
      expect(await findAllowedCallers((db) => getDoc(doc(db, path)))).toEqual(expectedCallers);
    },
  );

  it.each(SIGNED_IN)('leaves a blocked %s only their users document', async (caller) => {
    await patchDocuments({ [`users/${caller}`]: { blocked: true } });
    expect(await findReadablePaths(caller)).toEqual(caller === 'worker' ? ['users/worker'] : []);
  });

  it('denies everything to a user whose deletion has started', async () => {
    await patchDocuments({ 'users/employer': { deleting: true } });
    expect(await findReadablePaths('employer')).toEqual([]);
  });

  it('denies everything to a deleted user with a valid token', async () => {
    await deleteDocument('users/employer');
    expect(await findReadablePaths('employer')).toEqual([]);
  });

  it.each(['workerProfiles/worker', 'certificates/published'])(
    'allows %s only to the owner of a hidden profile',
    async (path) => {
      await patchDocuments({ 'workerProfiles/worker': { hidden: true } });
      expect(await findAllowedCallers((db) => getDoc(doc(db, path)))).toEqual(['worker']);
    },
  );

  it('denies a moderator claim once the stored role is revoked', async () => {
    await patchDocuments({ 'users/moderator': { roles: ['employer'] } });
    expect(await isAllowed(getDoc(doc(getDb('moderator'), 'reports/first')))).toBe(false);
  });

  it('denies the stored moderator role without the claim', async () => {
    expect(await isAllowed(getDoc(doc(createDb('moderator'), 'reports/first')))).toBe(false);
  });
});

describe('querying a collection', () => {
  const published = ['published', '==', true];
  const notHidden = ['hidden', '==', false];

  it.each([
    ['workerProfiles', [published, notHidden], SIGNED_IN],
    ['workerProfiles', [published], []],
    ['workerProfiles', [notHidden], []],
    ['vacancies', [['status', '==', 'published'], notHidden], SIGNED_IN],
    ['vacancies', [notHidden], []],
    ['vacancies', [['employerId', '==', 'employer']], ['employer']],
    ['certificates', [['userId', '==', 'worker']], SIGNED_IN],
    ['certificates', [['userId', '==', 'outsider']], ['outsider']],
    ['responses', [['workerId', '==', 'worker']], ['worker']],
    ['responses', [['employerId', '==', 'employer']], ['employer']],
    ['responses', [['vacancyId', '==', 'closed']], []],
    ['conversations', [['visibleTo', 'array-contains', 'worker']], ['worker']],
    ['conversations', [['unreadBy', 'array-contains', 'worker']], ['worker']],
    ['conversations', [['employerId', '==', 'employer']], ['employer']],
    ['conversations', [], []],
    ['conversations/employer_worker/messages', [], PARTIES],
    ['interviews', [['participantIds', 'array-contains', 'worker']], ['worker']],
    ['reviews', [['workerId', '==', 'worker'], notHidden], SIGNED_IN],
    ['reviews', [['workerId', '==', 'worker']], []],
    ['reviews', [['authorId', '==', 'employer']], ['employer']],
    ['users', [], ['moderator']],
    ['users/worker/lists', [], ['worker']],
    ['verifications', [['status', '==', 'pending']], ['moderator']],
    ['deviceTokens', [], []],
  ])('allows %s where %j only to %j', async (path, filters, expectedCallers) => {
    const constraints = [...filters.map((filter) => where(...filter)), limit(20)];
    const runQuery = (db) => getDocs(query(collection(db, path), ...constraints));
    expect(await findAllowedCallers(runQuery)).toEqual(expectedCallers);
  });

  it('allows 30 public users by id in one query', async () => {
    const ids = Array.from({ length: 30 }, (_value, index) => `user${index}`);
    await patchDocuments(Object.fromEntries(ids.map((id) => [`publicUsers/${id}`, {}])));
    const publicUsers = collection(getDb('employer'), 'publicUsers');
    const request = getDocs(query(publicUsers, where(documentId(), 'in', ids), limit(30)));
    expect((await request).size).toBe(30);
  });

  it('denies reading all public users in one query', async () => {
    expect(await isAllowed(getDocs(collection(getDb('employer'), 'publicUsers')))).toBe(false);
  });

  it('denies a listing query with a limit over 1,000', async () => {
    const profiles = collection(getDb('employer'), 'workerProfiles');
    const request = getDocs(query(profiles, where(...published), where(...notHidden), limit(1001)));
    expect(await isAllowed(request)).toBe(false);
  });
});
