import { object, string } from 'yup';
import { getCity } from '../cities/index.js';
import {
  DAY_MS,
  INVITATION_STATUS,
  LIMITS,
  MINUTE_MS,
  ROLE,
  VALIDATION_CODE,
  createCalendarDateSchema,
  createCityIdSchema,
  createEnumSchema,
  createIdSchema,
  createTextSchema,
} from '../core/index.js';
import { startConversationSchema } from './conversations.js';

/**
 * An accepted invitation.
 * @typedef {object} Interview
 * @property {string} id
 * @property {string} employerId
 * @property {string} workerId
 * @property {string[]} participantIds
 * @property {string} conversationId
 * @property {string} messageId
 * @property {number} inviteAt
 * @property {string} invitePlace
 * @property {string} inviteCityId
 */

/** Invitations of one employer. */
export const INVITATION_RATE_LIMIT = { limit: 30, windowMs: DAY_MS };

/** How far ahead an interview can be set. */
export const INVITATION_MAX_LEAD_MS = 180 * DAY_MS;

/** The length of the calendar event, and how long a started interview stays listed. */
export const INTERVIEW_DURATION_MS = 60 * MINUTE_MS;

const { PENDING, ACCEPTED, DECLINED, CANCELLED } = INVITATION_STATUS;

/** Current status → next status → the role that may make the change. */
const TRANSITIONS = {
  [PENDING]: { [ACCEPTED]: ROLE.WORKER, [DECLINED]: ROLE.WORKER, [CANCELLED]: ROLE.EMPLOYER },
  [ACCEPTED]: { [DECLINED]: ROLE.WORKER, [CANCELLED]: ROLE.EMPLOYER },
  [DECLINED]: {},
  [CANCELLED]: {},
};

/**
 * @param {{from: string, to: string, role: string}} transition
 * @returns {boolean}
 */
export function canTransitionInvitation({ from, to, role }) {
  return TRANSITIONS[from][to] === role;
}

/**
 * Converts a wall-clock time in a city to an instant, whatever the zone of the device.
 * @param {{cityId: string, date: string, time: string}} fields `YYYY-MM-DD` and `HH:mm`.
 * @returns {number} Epoch milliseconds.
 */
export function getInvitationTimeMs({ cityId, date, time }) {
  return Date.parse(`${date}T${time}:00Z`) - getCity(cityId).utcOffsetMinutes * MINUTE_MS;
}

const invitationFieldsSchema = object({
  date: createCalendarDateSchema().required(VALIDATION_CODE.REQUIRED),
  time: string()
    .typeError(VALIDATION_CODE.INVALID)
    .required(VALIDATION_CODE.REQUIRED)
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, VALIDATION_CODE.INVALID),
  place: createTextSchema({ min: 1, max: LIMITS.ADDRESS_MAX_LENGTH }),
});

/**
 * The invitation form, which also refuses a time that has passed in the city.
 * @param {{cityId: string, getNowMs: () => number}} options
 * @returns {import('yup').ObjectSchema}
 */
export function createInvitationFormSchema({ cityId, getNowMs }) {
  return invitationFieldsSchema.shape({
    time: invitationFieldsSchema.fields.time.test(
      'future',
      VALIDATION_CODE.TIME_IN_PAST,
      (time, { parent }) =>
        !time ||
        !parent.date ||
        getInvitationTimeMs({ cityId, date: parent.date, time }) > getNowMs(),
    ),
  });
}

/** Input of `sendInvitation`. */
export const sendInvitationSchema = startConversationSchema
  .concat(invitationFieldsSchema)
  .shape({ clientId: createIdSchema(), cityId: createCityIdSchema() });

/** Input of `setInvitationStatus`. */
export const setInvitationStatusSchema = object({
  conversationId: createIdSchema(),
  messageId: createIdSchema(),
  status: createEnumSchema({ ACCEPTED, DECLINED, CANCELLED }),
});
