import {
  buildGeoFields,
  buildNewUser,
  buildNewVacancy,
  buildNewWorkerProfile,
} from '@podmoga/domain';

const createdAt = new Date();
const PIN_FIELDS = buildGeoFields({ lat: 55.752, lng: 37.616 });

function buildUser(userId, roles) {
  const consent = { termsVersion: '1', dataVersion: '1', acceptedAt: createdAt };
  return {
    ...buildNewUser({ userId, language: 'ru', consent, createdAt }),
    displayName: 'Анна',
    cityId: 'moscow',
    roles,
  };
}

function buildProfile(userId, published) {
  return {
    ...buildNewWorkerProfile({
      userId,
      displayName: 'Анна',
      cityId: 'moscow',
      updatedAt: createdAt,
    }),
    ...PIN_FIELDS,
    photoUrl: 'photo',
    birthYear: 1980,
    categories: ['nanny'],
    published,
  };
}

function buildVacancy(status) {
  return {
    ...buildNewVacancy({ employerId: 'employer', cityId: 'moscow', updatedAt: createdAt }),
    ...PIN_FIELDS,
    title: 'Няня',
    category: 'nanny',
    description: 'Ищем няню на полный день, с понедельника по пятницу.',
    budget: 500,
    status,
  };
}

const PARTIES = {
  employerId: 'employer',
  workerId: 'worker',
  participantIds: ['employer', 'worker'],
};

/** The documents that every rules test starts from, by path. */
export const DOCUMENTS = {
  'cities/moscow': { currency: 'RUB' },
  'cities/almaty': { currency: 'KZT' },
  'users/employer': buildUser('employer', ['employer']),
  'users/worker': buildUser('worker', ['worker']),
  'users/outsider': buildUser('outsider', ['employer', 'worker']),
  'users/moderator': buildUser('moderator', ['employer', 'moderator']),
  'users/worker/addresses/profile': { text: 'Тверская, 1' },
  'users/worker/lists/favorites': { vacancyIds: ['published'] },
  'users/worker/lists/blockedUsers': { userIds: [] },
  'users/worker/savedSearches/first': { category: 'nanny' },
  'users/worker/notifications/first': { kind: 'hired', read: false },
  'users/worker/hiddenMessages/employer_worker_first': { text: 'Переведите залог' },
  'users/worker/hiddenReplies/worker_employer': { text: 'Неправда' },
  'publicUsers/worker': { displayName: 'Анна', verified: false },
  'deviceTokens/worker_phone': { userId: 'worker', token: 'token', platform: 'ios' },
  'payGuides/first': { low: 400, high: 650 },
  'workerProfiles/worker': buildProfile('worker', true),
  'workerProfiles/outsider': buildProfile('outsider', false),
  'certificates/published': { userId: 'worker', title: 'Диплом', imageUrl: 'image' },
  'certificates/unpublished': { userId: 'outsider', title: 'Диплом', imageUrl: 'image' },
  'vacancies/published': buildVacancy('published'),
  'vacancies/draft': buildVacancy('draft'),
  'vacancies/closed': buildVacancy('closed'),
  'vacancies/hidden': { ...buildVacancy('published'), hidden: true },
  'responses/closed_worker': { ...PARTIES, vacancyId: 'closed', status: 'sent' },
  'responses/hidden_worker': { ...PARTIES, vacancyId: 'hidden', status: 'sent' },
  'conversations/employer_worker': {
    ...PARTIES,
    visibleTo: PARTIES.participantIds,
    unreadBy: ['worker'],
    lastMessageAt: createdAt,
  },
  'conversations/employer_worker/messages/first': { senderId: 'employer', text: 'Добрый день' },
  'interviews/first': PARTIES,
  'reviews/worker_employer': {
    authorId: 'employer',
    workerId: 'worker',
    rating: 5,
    text: 'Работает у нас год, всё отлично.',
    createdAt,
    reply: null,
    hidden: false,
  },
  'reviews/outsider_employer': { authorId: 'employer', workerId: 'outsider', hidden: true },
  'verifications/worker_worker_passport': { userId: 'worker', status: 'pending' },
  'reports/first': { reporterId: 'worker', status: 'open' },
  'moderationCases/first': { status: 'open' },
  'auditLog/first': { action: 'hide' },
  'images/photo': { ownerId: 'worker' },
  'signInCodes/first': { attemptCount: 0 },
  'rateLimits/responses_worker': { subjectId: 'worker', uses: [] },
};
