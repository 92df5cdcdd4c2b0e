import { ERROR_CODE } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { callFunction, clock, createEmployer, createWorker, db, readDocument, runTrigger } = backend;

let employer;
let worker;
let conversation;

beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  conversation = await backend.createConversation(employer, worker, { messages: [] });
});

async function storeMessage(sender, text) {
  clock.advance(1000);
  const { id } = await backend.createMessage(conversation, { senderId: sender.id, text });
  return `conversations/${conversation.id}/messages/${id}`;
}

function runMessageTrigger(path, before) {
  return runTrigger('publishMessageChange', path, { before });
}

function readConversation() {
  return readDocument(`conversations/${conversation.id}`);
}

function markRead(reader) {
  return callFunction('markConversationRead', { conversationId: conversation.id }, reader);
}

describe('publishMessageChange', () => {
  test('the first message shows the conversation to the worker as unread', async () => {
    const path = await storeMessage(employer, 'Здравствуйте!');

    await runMessageTrigger(path);

    expect(await readConversation()).toMatchObject({
      lastMessage: { senderId: employer.id, kind: 'text', text: 'Здравствуйте!' },
      lastMessageAt: (await readDocument(path)).sentAt,
      visibleTo: [employer.id, worker.id],
      unreadCounts: { [employer.id]: 0, [worker.id]: 1 },
      unreadBy: [worker.id],
    });
  });

  test('concurrent, repeated and reversed events give the same summary', async () => {
    const paths = [
      await storeMessage(employer, 'Первое'),
      await storeMessage(employer, 'Второе'),
      await storeMessage(worker, 'Третье'),
    ];
    await Promise.all(paths.map((path) => runMessageTrigger(path)));
    const expectedConversation = await readConversation();

    for (const path of [...paths, ...paths].reverse()) await runMessageTrigger(path);

    expect(await readConversation()).toEqual(expectedConversation);
    expect(expectedConversation).toMatchObject({
      lastMessage: { text: 'Третье' },
      unreadCounts: { [employer.id]: 1, [worker.id]: 2 },
    });
  });

  test('a replayed message is pushed once, to its recipient', async () => {
    for (const { id } of [employer, worker]) {
      const device = { userId: id, token: id, platform: 'ios', updatedAt: new Date() };
      await db.doc(`deviceTokens/${id}_phone`).set(device);
    }
    const path = await storeMessage(employer, 'Здравствуйте!');

    await Promise.all([runMessageTrigger(path), runMessageTrigger(path)]);

    expect(backend.pushGateway.sent).toMatchObject([
      { token: worker.id, payload: { body: 'Здравствуйте!' } },
    ]);
  });

  test('a replay does not make a read message unread', async () => {
    const path = await storeMessage(employer, 'Здравствуйте!');
    await markRead(worker);

    await runMessageTrigger(path);

    expect(await readConversation()).toMatchObject({ unreadBy: [] });
  });

  test('hiding a message removes its preview, and a replay does not restore it', async () => {
    const path = await storeMessage(employer, 'Переведите залог');
    await runMessageTrigger(path);
    const before = await readDocument(path);
    await db.doc(path).update({ hidden: true, hiddenReasons: ['moderator'] });

    await runMessageTrigger(path, before);
    expect((await readConversation()).lastMessage.text).toBe('');
    await runMessageTrigger(path);
    expect((await readConversation()).lastMessage.text).toBe('');
  });

  test("a replay does not restore a deleted sender's text or inbox entry", async () => {
    const path = await storeMessage(employer, 'Меня зовут Елена');
    await db.doc(`users/${employer.id}`).delete();

    await runMessageTrigger(path);

    expect(await readConversation()).toMatchObject({
      lastMessage: { text: '' },
      visibleTo: [worker.id],
    });
  });

  test('a replay does not recreate a deleted conversation', async () => {
    const path = await storeMessage(employer, 'Здравствуйте!');
    await db.doc(`conversations/${conversation.id}`).delete();

    await runMessageTrigger(path);

    expect(await readConversation()).toBeNull();
  });
});

describe('markConversationRead', () => {
  test('marks received messages only', async () => {
    const receivedPath = await storeMessage(employer, 'Вопрос');
    const sentPath = await storeMessage(worker, 'Ответ');

    await markRead(worker);

    expect((await readDocument(receivedPath)).readAt.toMillis()).toBe(clock.now());
    expect((await readDocument(sentPath)).readAt).toBeNull();
    expect((await readConversation()).unreadCounts).toEqual({ [employer.id]: 1, [worker.id]: 0 });
  });

  test('clears more messages than one page holds', async () => {
    await Promise.all(Array.from({ length: 450 }, () => storeMessage(employer, 'Текст')));

    await markRead(worker);

    const messages = db.collection(`conversations/${conversation.id}/messages`);
    expect((await messages.where('readAt', '==', null).get()).size).toBe(0);
  });

  test('refuses an outsider', async () => {
    await expect(markRead(await backend.createModerator())).rejects.toMatchObject({
      details: { code: ERROR_CODE.NOT_FOUND },
    });
  });
});
