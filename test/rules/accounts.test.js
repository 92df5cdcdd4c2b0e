import { LIMITS, NOTIFICATION_SETTING } from '@podmoga/domain';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { DOCUMENTS } from './support/documents.js';
import { isAllowed, setUpRulesEnvironment } from './support/environment.js';

const { getDb, createDb } = setUpRulesEnvironment();

function canUpdate(path, fields) {
  return isAllowed(updateDoc(doc(getDb('worker'), path), fields));
}

function buildIds(count) {
  return Array.from({ length: count }, (_value, index) => `user${index}`);
}

describe('users', () => {
  it('cannot be created by a signed-in client', async () => {
    const request = setDoc(doc(createDb('newcomer'), 'users/newcomer'), DOCUMENTS['users/worker']);
    expect(await isAllowed(request)).toBe(false);
  });

  it.each([
    { displayName: 'я'.repeat(LIMITS.DISPLAY_NAME_MAX_LENGTH) },
    { displayName: '<b>Әлия</b>' },
    { cityId: 'almaty' },
    { language: 'en' },
    ...Object.values(NOTIFICATION_SETTING).map((key) => ({
      [`notificationSettings.${key}`]: false,
    })),
  ])('accepts %j', async (fields) => {
    expect(await canUpdate('users/worker', fields)).toBe(true);
  });

  it.each([
    { displayName: 'я'.repeat(LIMITS.DISPLAY_NAME_MAX_LENGTH + 1) },
    { displayName: '   ' },
    { cityId: 'atlantis' },
    { language: 'xx' },
    { showPhone: 'yes' },
    { 'notificationSettings.messages': 'no' },
    { 'notificationSettings.unknown': true },
  ])('refuses %j', async (fields) => {
    expect(await canUpdate('users/worker', fields)).toBe(false);
  });
});

describe.each([
  ['favorites', 'workerIds', LIMITS.FAVORITE_MAX_COUNT],
  ['favorites', 'vacancyIds', LIMITS.FAVORITE_MAX_COUNT],
  ['blockedUsers', 'userIds', LIMITS.BLOCKED_USER_MAX_COUNT],
])('%s.%s', (listId, fieldName, maxCount) => {
  const path = `users/worker/lists/${listId}`;

  it(`accepts ${maxCount} ids`, async () => {
    expect(await canUpdate(path, { [fieldName]: buildIds(maxCount) })).toBe(true);
  });

  it(`refuses ${maxCount + 1} ids`, async () => {
    expect(await canUpdate(path, { [fieldName]: buildIds(maxCount + 1) })).toBe(false);
  });

  it('refuses a value that is not an id', async () => {
    expect(await canUpdate(path, { [fieldName]: [7] })).toBe(false);
  });
});

describe('addresses', () => {
  it.each([
    [LIMITS.ADDRESS_MAX_LENGTH, true],
    [LIMITS.ADDRESS_MAX_LENGTH + 1, false],
  ])('with %i characters are allowed: %s', async (length, expected) => {
    const fields = { text: 'я'.repeat(length) };
    expect(await canUpdate('users/worker/addresses/profile', fields)).toBe(expected);
  });
});

describe('deviceTokens', () => {
  function canCreateToken(tokenId, userId) {
    const token = { userId, token: 'token', platform: 'android', updatedAt: serverTimestamp() };
    return isAllowed(setDoc(doc(getDb('worker'), 'deviceTokens', tokenId), token));
  }

  it('accepts a token under the id of its owner', async () => {
    expect(await canCreateToken('worker_tablet', 'worker')).toBe(true);
  });

  it('refuses a token that names another user', async () => {
    expect(await canCreateToken('worker_tablet', 'employer')).toBe(false);
  });

  it('refuses a token under the id of another user', async () => {
    expect(await canCreateToken('employer_tablet', 'worker')).toBe(false);
  });
});
