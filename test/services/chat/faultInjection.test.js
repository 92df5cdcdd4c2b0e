import { createRandom } from '@podmoga/dev-seed/demo/random.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { FAULT_NAMES, startFaultyDevice } from './faultyDevice.js';

const SEED = process.env.FAULT_SEED ?? '1';
const TRIGGER_CONCURRENCY = 20;

const backend = setUpBackend();

async function startSender(user, name, conversationId) {
  const device = await startFaultyDevice({
    userId: user.id,
    createClient: () => backend.createClient(user),
    random: createRandom(`${SEED}/${name}`),
  });
  const expectedTexts = [];
  async function sendMessages(count) {
    const texts = Array.from(
      { length: count },
      (_, index) => `${name} ${expectedTexts.length + index}`,
    );
    expectedTexts.push(...texts);
    await device.enqueueMessages(texts.map((text) => ({ conversationId, text })));
    await device.drainQueue();
  }
  return { ...device, userId: user.id, expectedTexts, sendMessages };
}

/** Delivers every creation event twice, shuffled, several at a time. */
async function replayTriggers(snapshots) {
  const events = createRandom(SEED).pickItems([...snapshots, ...snapshots], snapshots.length * 2);
  while (events.length > 0) {
    const batch = events.splice(0, TRIGGER_CONCURRENCY);
    await Promise.all(batch.map(({ ref }) => backend.runTrigger('publishMessageChange', ref.path)));
  }
}

test(`500 messages survive disconnects, lost acknowledgements and restarts (FAULT_SEED=${SEED})`, async () => {
  const [employer, worker] = await Promise.all([backend.createEmployer(), backend.createWorker()]);
  const { id: conversationId } = await backend.createConversation(employer, worker, {
    messages: [],
  });
  const senders = [
    await startSender(employer, 'employer', conversationId),
    await startSender(worker, 'worker', conversationId),
  ];

  await Promise.all(senders.map((sender) => sender.sendMessages(150)));
  await backend.callFunction('markConversationRead', { conversationId }, worker);
  await Promise.all(senders.map((sender) => sender.sendMessages(100)));
  const messages = backend.db.collection(`conversations/${conversationId}/messages`);
  const { docs } = await messages.orderBy('sentAt').get();
  await replayTriggers(docs);

  expect(docs).toHaveLength(500);
  for (const { userId, expectedTexts, injectedFaults } of senders) {
    const ownMessages = docs.filter((message) => message.get('senderId') === userId);
    expect(ownMessages.map((message) => message.get('text'))).toEqual(expectedTexts);
    expect(new Set(injectedFaults)).toEqual(new Set(FAULT_NAMES));
  }
  expect(await backend.readDocument(`conversations/${conversationId}`)).toMatchObject({
    unreadCounts: { [employer.id]: 250, [worker.id]: 100 },
    lastMessage: { text: docs.at(-1).get('text') },
  });
}, 300_000);
