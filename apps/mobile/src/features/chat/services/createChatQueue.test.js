import { randomUUID } from 'node:crypto';
import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { createUserStorage } from '@podmoga/mobile/core/storage/index.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createChatQueue } from './createChatQueue.js';

let sendMessage;

beforeEach(async () => {
  jest.useFakeTimers();
  sendMessage = jest.fn(async () => {});
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

function createQueue({ userId = 'user1', storage = createUserStorage('user1') } = {}) {
  return createChatQueue({ userId, storage, sendMessage, createId: randomUUID });
}

function enqueueTexts(queue, texts) {
  return Promise.all(texts.map((text) => queue.enqueueMessage({ conversationId: 'c1', text })));
}

async function resumeQueue(queue) {
  queue.resume();
  await jest.advanceTimersByTimeAsync(0);
}

const getAttemptedTexts = () => sendMessage.mock.calls.map(([{ text }]) => text);
const describeEntries = (queue) =>
  queue.getEntries().map(({ text, status }) => `${text} ${status}`);

test('holds messages while paused, then sends them in order and clears the storage', async () => {
  const queue = createQueue();
  await enqueueTexts(queue, ['a', ' b ', 'c']);
  expect(describeEntries(queue)).toEqual(['a pending', 'b pending', 'c pending']);

  await resumeQueue(queue);

  expect(getAttemptedTexts()).toEqual(['a', 'b', 'c']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('sends stored messages before a new one after a restart', async () => {
  await enqueueTexts(createQueue(), ['a', 'b']);
  const restartedQueue = createQueue();

  await enqueueTexts(restartedQueue, ['c']);
  await resumeQueue(restartedQueue);

  expect(getAttemptedTexts()).toEqual(['a', 'b', 'c']);
});

test('a retryable failure holds later messages and doubles the delay', async () => {
  const error = new DomainError(ERROR_CODE.NETWORK);
  sendMessage.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  const queue = createQueue();
  await enqueueTexts(queue, ['a', 'b']);
  await resumeQueue(queue);

  await jest.advanceTimersByTimeAsync(2999);
  expect(getAttemptedTexts()).toEqual(['a', 'a']);
  await jest.advanceTimersByTimeAsync(1);
  expect(getAttemptedTexts()).toEqual(['a', 'a', 'a', 'b']);
});

test('a rate limit keeps the messages pending and sends them at retryAt', async () => {
  const params = { retryAt: Date.now() + 600_000 };
  sendMessage.mockRejectedValueOnce(new DomainError(ERROR_CODE.RATE_LIMITED, params));
  const queue = createQueue();
  await enqueueTexts(queue, ['a', 'b']);
  await resumeQueue(queue);

  await jest.advanceTimersByTimeAsync(599_999);
  expect(describeEntries(queue)).toEqual(['a pending', 'b pending']);
  await jest.advanceTimersByTimeAsync(1);
  expect(describeEntries(queue)).toEqual(['a sent', 'b sent']);
});

describe('after a permanent failure', () => {
  let queue;
  let failedId;

  beforeEach(async () => {
    sendMessage.mockRejectedValueOnce(new DomainError(ERROR_CODE.USER_UNAVAILABLE));
    queue = createQueue();
    [failedId] = await enqueueTexts(queue, ['a', 'b']);
    await resumeQueue(queue);
  });

  test('later messages are sent', () => {
    expect(describeEntries(queue)).toEqual(['a failed', 'b sent']);
  });

  test('the message is still failed after a restart', async () => {
    const restartedQueue = createQueue();

    await resumeQueue(restartedQueue);

    expect(describeEntries(restartedQueue)).toEqual(['a failed']);
  });

  test('a retry sends it under the same clientId', async () => {
    await queue.retryMessage(failedId);
    await jest.advanceTimersByTimeAsync(0);

    expect(describeEntries(queue)).toEqual(['b sent', 'a sent']);
    expect(sendMessage).toHaveBeenLastCalledWith(expect.objectContaining({ clientId: failedId }));
  });

  test('deleting it clears the storage', async () => {
    await queue.deleteMessage(failedId);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

test.each(['{"clientId":"trunc', '42', '{"senderId":"user1","text":7}'])(
  'the corrupt value %s loses no other message',
  async (value) => {
    const [, clientId] = await enqueueTexts(createQueue(), ['a', 'b', 'c']);
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith(clientId));
    await AsyncStorage.setItem(key, value);

    await resumeQueue(createQueue());

    expect(getAttemptedTexts()).toEqual(['a', 'c']);
  },
);

test("ignores another account's messages in the same storage", async () => {
  await enqueueTexts(createQueue(), ['a']);

  await resumeQueue(createQueue({ userId: 'user2' }));

  expect(sendMessage).not.toHaveBeenCalled();
});

test('refuses a message that cannot be stored, and accepts the next', async () => {
  const queue = createQueue();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueTexts(queue, ['a'])).rejects.toThrow('disk full');
  await enqueueTexts(queue, ['b']);

  expect(describeEntries(queue)).toEqual(['b pending']);
});
