import { DAY_MS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createModerationSteps } from '../moderation/support.js';

const TEXT = 'Переведите залог';

const backend = setUpBackend();
const { callFunction, createEmployer, createModerator, createWorker, db, readDocument } = backend;
const { readCollection, readOnlyCase, sendDecision, sendReport } = createModerationSteps(backend);

let employer;
let worker;
let moderator;

beforeEach(async () => {
  [employer, worker, moderator] = await Promise.all([
    createEmployer(),
    createWorker(),
    createModerator(),
  ]);
});

async function createReportedMessage(fields) {
  const { id, messages } = await backend.createConversation(employer, worker, {
    messages: [fields],
  });
  const [{ id: messageId }] = messages;
  await sendReport({ targetType: 'message', targetId: messageId, conversationId: id }, worker);
  return { conversationId: id, messageId, path: `conversations/${id}/messages/${messageId}` };
}

async function decideCase({ path }, decision) {
  const before = await readDocument(path);
  await sendDecision(await readOnlyCase(), decision, moderator);
  await backend.runTrigger('publishMessageChange', path, { before });
}

/** The ids of the collections that participants can read and that hold `TEXT`. */
async function findReadableCopies() {
  const collectionIds = ['conversations', 'messages', 'interviews', 'notifications'];
  const snapshots = await Promise.all(collectionIds.map((id) => db.collectionGroup(id).get()));
  return collectionIds.filter((_id, index) =>
    snapshots[index].docs.some((snapshot) => JSON.stringify(snapshot.data()).includes(TEXT)),
  );
}

describe.each([
  ['a text message', () => createReportedMessage({ text: TEXT }), ['conversations', 'messages']],
  [
    'an accepted invitation',
    async () => {
      const invitation = await createReportedMessage({
        kind: 'invitation',
        text: '',
        inviteAt: new Date(backend.clock.now() + DAY_MS),
        invitePlace: TEXT,
        inviteCityId: 'moscow',
        inviteStatus: 'pending',
      });
      await callFunction('setInvitationStatus', { ...invitation, status: 'accepted' }, worker);
      return invitation;
    },
    ['messages', 'interviews'],
  ],
])('%s', (_name, createTarget, expectedCollectionIds) => {
  test('leaves no readable copy of its text while hidden', async () => {
    const message = await createTarget();

    await decideCase(message, 'hide');

    expect(await findReadableCopies()).toEqual([]);
  });

  test('gets its text back on restore', async () => {
    const message = await createTarget();
    await decideCase(message, 'hide');

    await decideCase(message, 'restore');

    expect(await findReadableCopies()).toEqual(expectedCollectionIds);
    expect(await readCollection(`users/${employer.id}/hiddenMessages`)).toEqual([]);
  });
});
