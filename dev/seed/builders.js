// Complete, valid documents as plain objects. Each builder takes the ids that it needs, and any
// other field overrides the default. Times are `Date` values, which both Firestore SDKs accept.
import {
  buildGeoFields,
  buildNewUser,
  buildNewVacancy,
  buildNewWorkerProfile,
  CATEGORY,
  CONSENT_VERSIONS,
  DAY_MS,
  getCity,
  getCityCenter,
  getCityDate,
  LANGUAGE,
  MESSAGE_KIND,
  RESPONSE_STATUS,
  SCHEDULE,
  VACANCY_STATUS,
  VACANCY_TERM_DAYS,
  VERIFICATION_KIND,
  VERIFICATION_STATUS,
} from '@podmoga/domain';

/** The city of every document that names no other. */
export const DEFAULT_CITY_ID = 'moscow';

function buildPin(cityId, point = getCityCenter(getCity(cityId))) {
  return buildGeoFields(point);
}

/**
 * @param {{userId: string, now?: Date}} fields
 * @returns {object} A `users` document with a name and a city, and no role.
 */
export function buildUser({ userId, now = new Date(), ...overrides }) {
  const consent = { ...CONSENT_VERSIONS, acceptedAt: now };
  return {
    ...buildNewUser({ userId, language: LANGUAGE.RU, consent, createdAt: now }),
    displayName: 'Анна Смирнова',
    cityId: DEFAULT_CITY_ID,
    ...overrides,
  };
}

/**
 * @param {{user: object, now?: Date}} fields `user` is the `users` document to mirror.
 * @returns {object} A `publicUsers` document.
 */
export function buildPublicUser({ user, now = new Date(), ...overrides }) {
  return {
    displayName: user.blocked ? '' : user.displayName,
    photoUrl: null,
    verified: false,
    callAllowed: user.showPhone && user.phone !== null,
    blocked: user.blocked,
    lastActiveDate: getCityDate(getCity(user.cityId ?? DEFAULT_CITY_ID), now.getTime()),
    ...overrides,
  };
}

/**
 * @param {{userId: string, cityId?: string, point?: object | null, now?: Date}} fields
 *   `point` defaults to the city centre; `null` leaves the profile without a pin.
 * @returns {object} A published `workerProfiles` document of a nanny.
 */
export function buildWorkerProfile({
  userId,
  cityId = DEFAULT_CITY_ID,
  point,
  now = new Date(),
  ...overrides
}) {
  return {
    ...buildNewWorkerProfile({ userId, displayName: 'Ольга Иванова', cityId, updatedAt: now }),
    ...buildPin(cityId, point),
    photoUrl: `photo-${userId}`,
    birthYear: 1985,
    categories: [CATEGORY.NANNY],
    schedules: [SCHEDULE.PART_TIME],
    hourlyRate: 500,
    experienceYears: 5,
    about: 'Гуляю, играю и готовлю детям, помогаю с уроками.',
    published: true,
    firstPublishedAt: now,
    lastActiveDate: getCityDate(getCity(cityId), now.getTime()),
    ...overrides,
  };
}

/**
 * @param {{employerId: string, cityId?: string, point?: object | null, now?: Date}} fields
 *   `point` defaults to the city centre; `null` leaves the vacancy without a pin.
 * @returns {object} A `vacancies` document for a nanny, published at `now` unless it is a draft.
 */
export function buildVacancy({
  employerId,
  cityId = DEFAULT_CITY_ID,
  point,
  now = new Date(),
  status = VACANCY_STATUS.PUBLISHED,
  ...overrides
}) {
  const publication = {
    employerName: 'Анна Смирнова',
    firstPublishedAt: now,
    publishedAt: now,
    expiresAt: new Date(now.getTime() + VACANCY_TERM_DAYS * DAY_MS),
  };
  return {
    ...buildNewVacancy({ employerId, cityId, updatedAt: now }),
    ...buildPin(cityId, point),
    title: 'Няня для девочки 4 лет',
    category: CATEGORY.NANNY,
    description: 'Нужно забирать дочку из сада, гулять с ней и кормить ужином.',
    schedule: SCHEDULE.PART_TIME,
    budget: 600,
    status,
    ...(status !== VACANCY_STATUS.DRAFT && publication),
    ...overrides,
  };
}

/**
 * @param {{vacancy: object, workerId: string, now?: Date}} fields `vacancy` includes its `id`.
 * @returns {object} A `responses` document.
 */
export function buildResponse({ vacancy, workerId, now = new Date(), ...overrides }) {
  return {
    vacancyId: vacancy.id,
    workerId,
    employerId: vacancy.employerId,
    message: 'Здравствуйте! Живу рядом и могу начать на этой неделе.',
    status: RESPONSE_STATUS.SENT,
    hired: false,
    vacancyTitle: vacancy.title,
    vacancyCategory: vacancy.category,
    vacancyStatus: vacancy.status,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

/**
 * @param {{senderId: string, clientId: string, now?: Date}} fields
 * @returns {object} An unread text document for `messages`.
 */
export function buildMessage({ senderId, clientId, now = new Date(), ...overrides }) {
  return {
    senderId,
    clientId,
    kind: MESSAGE_KIND.TEXT,
    text: 'Здравствуйте! Вы ещё ищете работу?',
    sentAt: now,
    readAt: null,
    hidden: false,
    hiddenReasons: [],
    ...overrides,
  };
}

/**
 * @param {{employerId: string, workerId: string, messages?: object[], now?: Date}} fields
 *   `messages` are results of `buildMessage`, oldest first.
 * @returns {object} A `conversations` document that summarizes `messages`.
 */
export function buildConversation({
  employerId,
  workerId,
  messages = [],
  now = new Date(),
  ...overrides
}) {
  const participantIds = [employerId, workerId];
  const last = messages.at(-1);
  const countUnread = (userId) =>
    messages.filter(({ senderId, readAt }) => senderId !== userId && readAt === null).length;
  return {
    employerId,
    workerId,
    participantIds,
    visibleTo: last ? participantIds : [employerId],
    cityId: DEFAULT_CITY_ID,
    vacancyId: null,
    vacancyTitle: null,
    lastMessage: last ? { senderId: last.senderId, kind: last.kind, text: last.text } : null,
    lastMessageAt: last?.sentAt ?? null,
    unreadCounts: Object.fromEntries(participantIds.map((id) => [id, countUnread(id)])),
    unreadBy: participantIds.filter((id) => countUnread(id) > 0),
    createdAt: messages[0]?.sentAt ?? now,
    updatedAt: last?.sentAt ?? now,
    ...overrides,
  };
}

/**
 * @param {{authorId: string, workerId: string, now?: Date}} fields
 * @returns {object} A five-star `reviews` document with no reply.
 */
export function buildReview({ authorId, workerId, now = new Date(), ...overrides }) {
  return {
    authorId,
    workerId,
    rating: 5,
    text: 'Всегда приходит вовремя, ребёнок ждёт каждой встречи.',
    createdAt: now,
    reply: null,
    replyAt: null,
    hadInterview: false,
    wasHired: false,
    hidden: false,
    hiddenReasons: [],
    ...overrides,
  };
}

/**
 * @param {{userId: string, displayName: string, birthYear?: number | null, now?: Date}} fields
 * @returns {object} An approved `verifications` document whose images are already deleted: a
 *   worker's passport when `birthYear` is given, and an employer's identity document otherwise.
 */
export function buildVerification({ birthYear = null, now = new Date(), ...overrides }) {
  return {
    kind: birthYear ? VERIFICATION_KIND.WORKER_PASSPORT : VERIFICATION_KIND.EMPLOYER_ID,
    status: VERIFICATION_STATUS.VERIFIED,
    birthYear,
    docImageUrls: [],
    passportMasked: birthYear ? '4567' : null,
    reason: null,
    submittedAt: now,
    decidedAt: now,
    ...overrides,
  };
}
