import { randomUUID } from 'node:crypto';
import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { createChatQueue } from '@podmoga/mobile/features/chat/services/createChatQueue.js';
import { sendTextMessage } from '@podmoga/mobile/features/chat/services/messageService.js';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { createMemoryStorage } from './memoryStorage.js';

/** The faults that a device injects. */
export const FAULT_NAMES = [
  'failBeforeWrite',
  'disconnectDuringWrite',
  'loseAcknowledgement',
  'restartDuringWrite',
  'restartAfterWrite',
];

const FAULT_PROBABILITY = 0.2;

/**
 * Runs the app's queue and message service for one user, and injects faults between them. A
 * restart keeps only the storage.
 * @param {object} options
 * @param {string} options.userId
 * @param {() => Promise<object>} options.createClient
 * @param {import('@podmoga/dev-seed/demo/random.js').Random} options.random
 * @returns {Promise<{enqueueMessages: Function, drainQueue: Function, injectedFaults: string[]}>}
 */
export async function startFaultyDevice({ userId, createClient, random }) {
  const storage = createMemoryStorage();
  const injectedFaults = [];
  let client;
  let queue;
  let handleChange = () => {};

  function failAndReconnect() {
    setImmediate(queue.resume);
    throw new DomainError(ERROR_CODE.NETWORK);
  }

  /** Never settles, as the killed process never learns the outcome of its write. */
  async function restartApp() {
    queue.pause();
    await terminate(client.firestore);
    await launchApp();
    queue.resume();
    return new Promise(() => {});
  }

  const faults = {
    failBeforeWrite: failAndReconnect,
    async disconnectDuringWrite(sendMessage) {
      const write = sendMessage();
      await disableNetwork(client.firestore);
      await enableNetwork(client.firestore);
      await write;
    },
    async loseAcknowledgement(sendMessage) {
      await sendMessage();
      failAndReconnect();
    },
    async restartDuringWrite(sendMessage) {
      sendMessage().catch(() => {});
      await new Promise(setImmediate);
      return restartApp();
    },
    async restartAfterWrite(sendMessage) {
      await sendMessage();
      return restartApp();
    },
  };

  function sendWithFaults(entry) {
    const sendMessage = () => sendTextMessage(client, entry);
    if (!random.getBoolean(FAULT_PROBABILITY)) return sendMessage();
    const faultName = random.pickItem(FAULT_NAMES);
    injectedFaults.push(faultName);
    return faults[faultName](sendMessage);
  }

  async function launchApp() {
    client = await createClient();
    queue = createChatQueue({ userId, storage, sendMessage: sendWithFaults, createId: randomUUID });
    queue.subscribe(() => handleChange());
  }

  await launchApp();
  return {
    injectedFaults,
    async enqueueMessages(messages) {
      queue.pause();
      await Promise.all(messages.map(queue.enqueueMessage));
    },
    drainQueue: () =>
      new Promise((resolve) => {
        handleChange = () => {
          if (queue.getEntries().every(({ status }) => status !== 'pending')) resolve();
        };
        queue.resume();
      }),
  };
}
