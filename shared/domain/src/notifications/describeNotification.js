import { getCity } from '../cities/index.js';
import { MINUTE_MS } from '../core/limits.js';
import { en } from './texts/en.js';
import { ru } from './texts/ru.js';

const TEXTS_BY_LANGUAGE = { ru, en };

function formatInterviewTime({ inviteAt, cityId }, locale) {
  const cityTime = new Date(inviteAt + getCity(cityId).utcOffsetMinutes * MINUTE_MS);
  const day = cityTime.toLocaleDateString(locale, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return `${day}, ${cityTime.toISOString().slice(11, 16)}`;
}

/**
 * The wording of a notification, the same in a push and in the app's list.
 * @param {{kind: string, params: object}} notification
 * @param {{language: string, actorName?: string}} reader `actorName` is empty for a deleted or
 *   blocked actor.
 * @returns {{title: string, body: string}}
 */
export function describeNotification({ kind, params }, { language, actorName }) {
  const { locale, unknownActor, builders } = TEXTS_BY_LANGUAGE[language];
  const [title, body] = builders[kind]({
    ...params,
    actor: actorName || unknownActor,
    time: params.inviteAt && formatInterviewTime(params, locale),
  });
  return { title, body };
}
