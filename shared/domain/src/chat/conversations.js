import { object } from 'yup';
import {
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  ROLE,
  createIdSchema,
  createTextSchema,
} from '../core/index.js';

/**
 * @typedef {object} Conversation
 * @property {string} id
 * @property {string} employerId
 * @property {string} workerId
 * @property {string[]} participantIds
 * @property {string[]} visibleTo Users whose inbox lists the conversation.
 * @property {string} cityId
 * @property {string | null} vacancyId
 * @property {string | null} vacancyTitle
 * @property {{senderId: string, kind: string, text: string} | null} lastMessage `text` is a preview, empty when the message is hidden or its sender is deleted.
 * @property {number | null} lastMessageAt
 * @property {Record<string, number>} unreadCounts By user id.
 * @property {string[]} unreadBy
 * @property {number} createdAt
 * @property {number} updatedAt `lastMessageAt`, or `createdAt` before the first message.
 */

/**
 * @typedef {object} Message
 * @property {string} id Equal to `clientId`.
 * @property {string} clientId
 * @property {string} senderId
 * @property {string} kind A `MESSAGE_KIND` value.
 * @property {string} text Empty for an invitation and while the message is hidden.
 * @property {number} sentAt
 * @property {number | null} readAt
 * @property {boolean} hidden
 * @property {number} [inviteAt]
 * @property {string} [invitePlace]
 * @property {string} [inviteCityId]
 * @property {string} [inviteStatus] An `INVITATION_STATUS` value.
 */

/** New conversations of one employer. */
export const CONVERSATION_RATE_LIMIT = { limit: 10, windowMs: HOUR_MS };

/** Messages of one sender in all conversations. Reaching it pauses sending for `windowMs`. */
export const MESSAGE_RATE_LIMIT = { limit: 150, windowMs: 10 * MINUTE_MS };

/** Different people whose phone number one user can request. */
export const PHONE_LOOKUP_RATE_LIMIT = { limit: 50, windowMs: DAY_MS };

/** Unread counts stop here, so that counting costs one read. */
export const UNREAD_COUNT_MAX = 999;

const PREVIEW_MAX_LENGTH = 140;

/** Input of `startConversation`. */
export const startConversationSchema = object({
  workerId: createIdSchema(),
  vacancyId: createIdSchema().nullable().optional(),
});

/** Input of `markConversationRead`. */
export const markConversationReadSchema = object({ conversationId: createIdSchema() });

/** Input of `getContactPhone`. */
export const getContactPhoneSchema = object({ userId: createIdSchema() });

/** The text of a chat message. */
export const messageTextSchema = createTextSchema({ min: 1, max: LIMITS.MESSAGE_MAX_LENGTH });

/**
 * @param {Pick<Conversation, 'employerId' | 'workerId'>} conversation
 * @param {string} userId A participant.
 * @returns {string}
 */
export function getOtherParticipantId({ employerId, workerId }, userId) {
  return userId === employerId ? workerId : employerId;
}

/**
 * @param {Pick<Conversation, 'employerId'>} conversation
 * @param {string} userId A participant.
 * @returns {string} The `ROLE` that `userId` has in `conversation`.
 */
export function getParticipantRole({ employerId }, userId) {
  return userId === employerId ? ROLE.EMPLOYER : ROLE.WORKER;
}

/**
 * Shortens `text` to one line for the inbox and push, without splitting a surrogate pair.
 * @param {string} text
 * @returns {string}
 */
export function getMessagePreview(text) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const suffix = characters.length > PREVIEW_MAX_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_MAX_LENGTH).join('') + suffix;
}
