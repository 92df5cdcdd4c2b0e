import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { authorizeCaller } from './authorizeCaller.js';
import { toHttpsError } from './toHttpsError.js';

/** @typedef {import('../createFunctions.js').Context} Context */
/** @typedef {(context: Context) => object} Definition */

const DEFAULT_MAX_PAYLOAD_LENGTH = 16_000;
const JOB_TIMEOUT_SECONDS = 540;

// A caller can prepend any address to X-Forwarded-For; Google's front end appends the real one.
function getCallerIp({ ips, ip }) {
  return ips?.at(-1) ?? ip;
}

async function parseInput(data, { schema, maxPayloadLength }) {
  if (JSON.stringify(data ?? null).length > maxPayloadLength) {
    throw new DomainError(ERROR_CODE.PAYLOAD_TOO_LARGE);
  }
  try {
    return await schema.validate(data ?? {}, { stripUnknown: true });
  } catch (error) {
    throw new DomainError(ERROR_CODE.INVALID_INPUT, { field: error.path ?? null });
  }
}

/**
 * A callable that authorizes its caller, validates its input and fails with domain errors.
 * @param {object} definition
 * @param {import('yup').ObjectSchema} definition.schema
 * @param {(context: Context, call: {input: object, user: object | null, ip: string}) => Promise<unknown>} definition.handler
 *   `user` is the caller's `users` document with its `id`.
 * @param {string} [definition.role] The `ROLE` that the caller must hold.
 * @param {boolean} [definition.allowGuest] Skips authorization; `user` is `null`.
 * @param {number} [definition.maxPayloadLength] In JSON characters.
 * @param {object} [definition.options] Runtime options such as `memory`.
 * @returns {Definition}
 */
export function defineCallable({
  schema,
  handler,
  role,
  allowGuest = false,
  maxPayloadLength = DEFAULT_MAX_PAYLOAD_LENGTH,
  options,
}) {
  return (context) =>
    onCall({ region: context.settings.region, ...options }, async (request) => {
      try {
        const user = allowGuest ? null : await authorizeCaller(context, request.auth, role);
        const input = await parseInput(request.data, { schema, maxPayloadLength });
        return (
          (await handler(context, { input, user, ip: getCallerIp(request.rawRequest) })) ?? null
        );
      } catch (error) {
        throw toHttpsError(error);
      }
    });
}

/**
 * A trigger on every write of a document. Delivery is at-least-once and unordered, so `handler`
 * recomputes from stored data and uses `before` and `after` only to skip irrelevant writes.
 * @param {object} definition
 * @param {string} definition.document A path pattern such as `reviews/{reviewId}`.
 * @param {(context: Context, change: {params: object, before: object | null, after: object | null}) => Promise<void>} definition.handler
 * @param {object} [definition.options] Runtime options such as `timeoutSeconds`.
 * @returns {Definition}
 */
export function defineTrigger({ document, handler, options }) {
  return (context) =>
    onDocumentWritten(
      { region: context.settings.region, document, retry: true, ...options },
      ({ params, data }) =>
        handler(context, {
          params,
          before: data.before.data() ?? null,
          after: data.after.data() ?? null,
        }),
    );
}

/**
 * A scheduled job. `handler` works in pages, so that the next run continues an interrupted one.
 * @param {{schedule: string, handler: (context: Context) => Promise<void>}} definition
 * @returns {Definition}
 */
export function defineJob({ schedule, handler }) {
  return (context) =>
    onSchedule(
      { region: context.settings.region, schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS },
      () => handler(context),
    );
}

/**
 * A public HTTP endpoint.
 * @param {object} definition
 * @param {(context: Context, request: object, response: object) => Promise<void>} definition.handler
 * @param {object} [definition.options] Runtime options such as `memory`.
 * @returns {Definition}
 */
export function defineEndpoint({ handler, options }) {
  return (context) =>
    onRequest({ region: context.settings.region, ...options }, (request, response) =>
      handler(context, request, response),
    );
}
