import { getOtherParticipantId, getParticipantRole } from '@podmoga/domain';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import {
  getPublicUserName,
  usePublicUser,
  useSession,
} from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

/**
 * @typedef {object} Participant
 * @property {string} id
 * @property {string} role Their `ROLE` in the conversation.
 * @property {string} name Empty until loaded.
 * @property {{uri: string | null, name: string | undefined}} avatar Props of `Avatar`.
 * @property {boolean} verified
 * @property {boolean} callAllowed
 * @property {boolean} isDeleted
 * @property {boolean} isSuspended Blocked by a moderator.
 */

/**
 * @param {{employerId: string, workerId: string}} parties A conversation or an interview.
 * @returns {Participant} The party who is not the signed-in user.
 */
export function useParticipant(parties) {
  const { t } = useTranslation('chat');
  const { userId } = useSession();
  const getImageUrl = useImageUrl();
  const id = getOtherParticipantId(parties, userId);
  const publicUser = usePublicUser(id);
  return {
    id,
    role: getParticipantRole(parties, id),
    name: getPublicUserName(t, publicUser),
    avatar: {
      uri: getImageUrl(publicUser?.photoUrl, { thumbnail: true }),
      name: publicUser?.displayName,
    },
    verified: Boolean(publicUser?.verified),
    callAllowed: Boolean(publicUser?.callAllowed),
    isDeleted: publicUser === null,
    isSuspended: Boolean(publicUser?.blocked),
  };
}
