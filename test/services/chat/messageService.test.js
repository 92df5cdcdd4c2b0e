import { ERROR_CODE, MINUTE_MS } from '@podmoga/domain';
import {
  appendOlderPage,
  getOldestMessageId,
  mergeLatestPage,
} from '@podmoga/mobile/features/chat/services/messageHistory.js';
import {
  readOlderMessages,
  sendTextMessage,
  subscribeToLatestMessages,
} from '@podmoga/mobile/features/chat/services/messageService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { createClient, createConversation, createEmployer, createMessage, createWorker, db } =
  setUpBackend();

let employer;
let worker;
let client;
let conversation;

beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  conversation = await createConversation(employer, worker, { messages: [] });
  client = await createClient(employer);
});

function sendMessage(fields) {
  const message = { conversationId: conversation.id, clientId: 'm1', senderId: employer.id };
  return sendTextMessage(client, { ...message, text: 'Здравствуйте!', ...fields });
}

function blockEmployer() {
  return db.doc(`users/${worker.id}/lists/blockedUsers`).set({ userIds: [employer.id] });
}

async function countMessages() {
  return (await db.collection(`conversations/${conversation.id}/messages`).get()).size;
}

function waitForLatestPage(newestText) {
  return new Promise((resolve, reject) => {
    function handlePage(page) {
      if (page.messages[0]?.text !== newestText) return;
      unsubscribe();
      resolve(page);
    }
    const unsubscribe = subscribeToLatestMessages(client, conversation.id, handlePage, reject);
  });
}

describe('sendTextMessage', () => {
  test('a resend succeeds without a duplicate, even after a block', async () => {
    await sendMessage();
    await blockEmployer();

    await sendMessage();

    expect(await countMessages()).toBe(1);
  });

  test('fails permanently when the recipient has blocked the sender', async () => {
    await blockEmployer();

    await expect(sendMessage()).rejects.toMatchObject({ code: ERROR_CODE.USER_UNAVAILABLE });
  });

  test('fails with retryAt while the sender is paused', async () => {
    const retryAt = Date.now() + MINUTE_MS;
    await db.doc(`users/${employer.id}`).update({ messagesPausedUntil: new Date(retryAt) });

    await expect(sendMessage()).rejects.toMatchObject({
      code: ERROR_CODE.RATE_LIMITED,
      params: { retryAt },
    });
  });

  test("does not send another account's message", async () => {
    await expect(sendMessage({ senderId: worker.id })).rejects.toMatchObject({
      code: ERROR_CODE.UNAUTHENTICATED,
    });
    expect(await countMessages()).toBe(0);
  });

  test('sends emoji at the length limit', async () => {
    await sendMessage({ text: '🙂'.repeat(2000) });

    expect(await countMessages()).toBe(1);
  });
});

test('paging back while messages arrive lists each once, also with equal timestamps', async () => {
  const now = new Date(Date.now() - 1000);
  const texts = Array.from({ length: 80 }, (_, index) => String(index).padStart(2, '0'));
  await Promise.all(
    texts.map((text) => createMessage(conversation, { clientId: text, text, now })),
  );
  let history = await waitForLatestPage('79');

  while (history.hasOlder) {
    const text = `new${texts.length}`;
    texts.push(text);
    await sendMessage({ clientId: text, text });
    history = mergeLatestPage(history, await waitForLatestPage(text));
    const beforeId = getOldestMessageId(history);
    const page = await readOlderMessages(client, { conversationId: conversation.id, beforeId });
    history = appendOlderPage(history, page, beforeId);
  }

  expect(history.messages.map(({ text }) => text).reverse()).toEqual(texts);
});
