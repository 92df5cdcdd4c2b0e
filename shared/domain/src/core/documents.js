import { getCity, getCityCurrency } from '../cities/index.js';
import { buildGeoFields } from '../geo/index.js';
import { AVAILABILITY, BUDGET_UNIT, NOTIFICATION_SETTING, VACANCY_STATUS } from './enums.js';

/**
 * The `users` document of an account that has not chosen a role yet.
 * @param {object} fields
 * @param {string} fields.userId
 * @param {string | null} [fields.phone]
 * @param {string | null} [fields.email]
 * @param {string} fields.language
 * @param {{termsVersion: string, dataVersion: string, acceptedAt: Date}} fields.consent
 * @param {Date} fields.createdAt
 * @returns {object}
 */
export function buildNewUser({ userId, phone = null, email = null, language, consent, createdAt }) {
  return {
    authId: userId,
    phone,
    email,
    displayName: '',
    roles: [],
    cityId: null,
    showPhone: false,
    language,
    notificationSettings: Object.fromEntries(
      Object.values(NOTIFICATION_SETTING).map((setting) => [setting, true]),
    ),
    blocked: false,
    deleting: false,
    consent,
    createdAt,
  };
}

function buildNewListing({ cityId, updatedAt }) {
  return {
    cityId,
    currency: getCityCurrency(getCity(cityId)),
    ...buildGeoFields(null),
    hasAddress: false,
    verified: false,
    hidden: false,
    hiddenReasons: [],
    firstPublishedAt: null,
    updatedAt,
  };
}

/**
 * The empty `workerProfiles` document that the server creates with the worker role.
 * @param {{userId: string, displayName: string, cityId: string, updatedAt: unknown}} fields
 * @returns {object}
 */
export function buildNewWorkerProfile({ userId, displayName, cityId, updatedAt }) {
  return {
    ...buildNewListing({ cityId, updatedAt }),
    userId,
    displayName,
    photoUrl: null,
    birthYear: null,
    categories: [],
    skills: [],
    tutorSubjects: [],
    schedules: [],
    languages: [],
    childAgeGroups: [],
    availability: AVAILABILITY.LOOKING,
    availableFrom: null,
    hourlyRate: null,
    experienceYears: null,
    education: '',
    hobbies: '',
    hasLicence: false,
    citizenship: '',
    about: '',
    published: false,
    ratingAvg: 0,
    ratingCount: 0,
    ratingDistribution: [0, 0, 0, 0, 0],
    lastActiveDate: null,
  };
}

/**
 * An empty `vacancies` draft. The rules require these values in the server's fields on creation.
 * @param {{employerId: string, cityId: string, updatedAt: unknown}} fields
 * @returns {object}
 */
export function buildNewVacancy({ employerId, cityId, updatedAt }) {
  return {
    ...buildNewListing({ cityId, updatedAt }),
    employerId,
    employerName: '',
    title: '',
    category: null,
    description: '',
    schedule: null,
    budget: null,
    budgetUnit: BUDGET_UNIT.HOUR,
    startDate: null,
    urgent: false,
    status: VACANCY_STATUS.DRAFT,
    closeReason: null,
    publishedAt: null,
    expiresAt: null,
    expiryNotified: false,
    responseCount: 0,
    newResponseCount: 0,
  };
}
