import { LIMITS, MINUTE_MS } from '@podmoga/domain';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { isAllowed, setUpRulesEnvironment } from './support/environment.js';

const { getDb, patchDocuments, deleteDocument } = setUpRulesEnvironment();

const MESSAGES_PATH = 'conversations/employer_worker/messages';

function canSend(caller, fields = {}) {
  const message = {
    senderId: caller,
    kind: 'text',
    text: 'Здравствуйте!',
    clientId: 'next',
    sentAt: serverTimestamp(),
    readAt: null,
    hidden: false,
    hiddenReasons: [],
    ...fields,
  };
  return isAllowed(setDoc(doc(getDb(caller), MESSAGES_PATH, 'next'), message));
}

describe('sending a message', () => {
  it.each(['employer', 'worker'])('is allowed to the %s', async (caller) => {
    expect(await canSend(caller)).toBe(true);
  });

  it.each(['guest', 'outsider', 'moderator'])('is denied to the %s', async (caller) => {
    expect(await canSend(caller)).toBe(false);
  });

  it('is allowed at the length limit', async () => {
    expect(await canSend('worker', { text: 'я'.repeat(LIMITS.MESSAGE_MAX_LENGTH) })).toBe(true);
  });

  it('is allowed when both parties have blocked someone else', async () => {
    await patchDocuments({
      'users/worker/lists/blockedUsers': { userIds: ['outsider'] },
      'users/employer/lists/blockedUsers': { userIds: ['outsider'] },
    });
    expect(await canSend('worker')).toBe(true);
  });

  it.each([
    ['a forged sender', { senderId: 'employer' }],
    ['a forged timestamp', { sentAt: new Date('2020-01-01') }],
    ['a forged read mark', { readAt: serverTimestamp() }],
    ['a forged invitation', { kind: 'invitation' }],
    ['an invitation field', { inviteStatus: 'accepted' }],
    ['a clientId that is not the document id', { clientId: 'other' }],
    ['blank text', { text: '  ' }],
    ['text over the limit', { text: 'я'.repeat(LIMITS.MESSAGE_MAX_LENGTH + 1) }],
  ])('is denied with %s', async (_description, fields) => {
    expect(await canSend('worker', fields)).toBe(false);
  });

  it.each([
    ['the sender is blocked', { 'users/worker': { blocked: true } }],
    ['the recipient is blocked', { 'users/employer': { blocked: true } }],
    [
      'the sender blocked the recipient',
      { 'users/worker/lists/blockedUsers': { userIds: ['employer'] } },
    ],
    [
      'the recipient blocked the sender',
      { 'users/employer/lists/blockedUsers': { userIds: ['worker'] } },
    ],
  ])('is denied when %s', async (_description, fieldsByPath) => {
    await patchDocuments(fieldsByPath);
    expect(await canSend('worker')).toBe(false);
  });

  it.each([
    ['denied during the pause of the sender', 'worker', MINUTE_MS, false],
    ['allowed after the pause of the sender', 'worker', -MINUTE_MS, true],
    ['allowed during the pause of the recipient', 'employer', MINUTE_MS, true],
  ])('is %s', async (_description, userId, remainingMs, expectedResult) => {
    const messagesPausedUntil = new Date(Date.now() + remainingMs);
    await patchDocuments({ [`users/${userId}`]: { messagesPausedUntil } });
    expect(await canSend('worker')).toBe(expectedResult);
  });

  it('is denied when the recipient is deleted', async () => {
    await deleteDocument('users/employer');
    expect(await canSend('worker')).toBe(false);
  });

  it('is denied a second time under the same clientId', async () => {
    await canSend('worker');
    expect(await canSend('worker')).toBe(false);
  });
});

it('does not let the sender edit a message', async () => {
  const request = updateDoc(doc(getDb('employer'), MESSAGES_PATH, 'first'), { text: 'Другое' });
  expect(await isAllowed(request)).toBe(false);
});
