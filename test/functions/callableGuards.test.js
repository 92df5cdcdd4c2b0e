import { ERROR_CODE, ROLE } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { readAllDocuments } from '@podmoga/test/support/readAllDocuments.js';
import { CALLABLE_CASES } from './callableTable.js';

const backend = setUpBackend();
const { auth, callFunction, db, emailSender, functions, pushGateway, smsSender } = backend;

const DEFAULT_OVERSIZED_LENGTH = 16_001;
const MALFORMED_VALUES = { objects: { nested: ['a/b'] }, nulls: null };

async function createFixture() {
  const allRoles = Object.values(ROLE);
  const [employer, worker, moderator, outsider, blockedUser, deletedUser] = await Promise.all([
    backend.createEmployer(),
    backend.createWorker({ phone: '+79160000001', showPhone: true }),
    backend.createModerator(),
    backend.createWorker({ roles: [ROLE.EMPLOYER, ROLE.WORKER] }),
    backend.createWorker({ roles: allRoles, blocked: true }),
    backend.createWorker({ roles: allRoles, deleting: true }),
  ]);
  const [vacancy, conversation, review] = await Promise.all([
    backend.createVacancy(employer),
    backend.createConversation(employer, worker),
    backend.createReview(employer, worker),
  ]);
  const users = { employer, worker, moderator, outsider, blockedUser, deletedUser };
  return { ...users, vacancy, conversation, review };
}

/** Gives `[description, caller, expectedCode]` for each caller who must be refused. */
function listRefusedCallers({ caller, wrongRoleCaller, nonOwnerCode }, fixture) {
  if (caller === null) return [];
  const withoutClaim = { uid: fixture.moderator.id };
  return [
    ['guest', undefined, ERROR_CODE.UNAUTHENTICATED],
    ['blocked user', fixture.blockedUser, ERROR_CODE.ACCOUNT_BLOCKED],
    ['deleted user', fixture.deletedUser, ERROR_CODE.UNAUTHENTICATED],
    wrongRoleCaller && ['wrong role', fixture[wrongRoleCaller], ERROR_CODE.ROLE_REQUIRED],
    caller === 'moderator' && ['role without its claim', withoutClaim, ERROR_CODE.ROLE_REQUIRED],
    nonOwnerCode && ['non-owner', fixture.outsider, nonOwnerCode],
  ].filter(Boolean);
}

/** Gives `[description, payload, expectedCode]` for each payload that must be refused. */
function listRefusedPayloads({ buildInput, oversizedLength = DEFAULT_OVERSIZED_LENGTH }, input) {
  const malformedFields = Object.entries(MALFORMED_VALUES).map(([description, value]) => [
    `${description} in every field`,
    Object.fromEntries(Object.keys(input).map((field) => [field, value])),
  ]);
  const idsWithPaths = Object.keys(input)
    .filter((field) => field.endsWith('Id'))
    .map((field) => [`a path in ${field}`, { ...input, [field]: `${input[field]}/lists/a` }]);
  const malformedPayloads = [
    ...idsWithPaths,
    ['a string', 'text'],
    ['a number', 7],
    ['an array', [input]],
    ...(buildInput ? [['no fields', {}], ...malformedFields] : []),
  ];
  return [
    ...malformedPayloads.map((entry) => [...entry, ERROR_CODE.INVALID_INPUT]),
    ['oversized', { ...input, padding: 'x'.repeat(oversizedLength) }, ERROR_CODE.PAYLOAD_TOO_LARGE],
  ];
}

async function readState() {
  const { users } = await auth.listUsers();
  return {
    documents: await readAllDocuments(db),
    authUsers: users.map((user) => user.toJSON()),
    sentCounts: [emailSender, smsSender, pushGateway].map(({ sent }) => sent.length),
  };
}

/** Gives `accepted`, a domain error's code, or the text of any other error. */
async function getOutcome(name, payload, caller) {
  try {
    await callFunction(name, payload, caller);
    return 'accepted';
  } catch (error) {
    return error.details?.code ?? String(error);
  }
}

it('has a case for every callable', () => {
  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );

  expect(CALLABLE_CASES.map(([name]) => name).sort()).toEqual(callableNames.sort());
});

it.each(CALLABLE_CASES)(
  '%s refuses every wrong caller and payload with a domain error, and changes nothing',
  async (name, callableCase) => {
    const fixture = await createFixture();
    const input = (await callableCase.buildInput?.(fixture, backend)) ?? {};
    const validCaller = fixture[callableCase.caller];
    const expectedState = await readState();
    const outcomes = {};
    const expectedOutcomes = {};

    for (const [description, caller, code] of listRefusedCallers(callableCase, fixture)) {
      outcomes[description] = await getOutcome(name, input, caller);
      expectedOutcomes[description] = code;
    }
    for (const [description, payload, code] of listRefusedPayloads(callableCase, input)) {
      outcomes[description] = await getOutcome(name, payload, validCaller);
      expectedOutcomes[description] = code;
    }

    expect(outcomes).toEqual(expectedOutcomes);
    expect(await readState()).toEqual(expectedState);
    // The control: each refusal was caused by its one difference from this call.
    expect(await getOutcome(name, input, validCaller)).toBe('accepted');
  },
);
