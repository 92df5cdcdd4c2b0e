import { ERROR_CODE } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const PHONE = '+79161234567';

const { callFunction, createEmployer, createUser, db } = setUpBackend();

let employer;

beforeEach(async () => {
  employer = await createEmployer();
});

function getContactPhone(contact) {
  return callFunction('getContactPhone', { userId: contact.id }, employer);
}

function createContact(fields) {
  return createUser({ phone: PHONE, showPhone: true, ...fields });
}

test('returns the number of a user who allows calls', async () => {
  expect(await getContactPhone(await createContact())).toEqual({ phone: PHONE });
});

test.each([
  [{ showPhone: false }, ERROR_CODE.PHONE_HIDDEN],
  [{ phone: null }, ERROR_CODE.PHONE_HIDDEN],
  [{ blocked: true }, ERROR_CODE.USER_UNAVAILABLE],
])('refuses a user with %j', async (fields, code) => {
  const contact = await createContact(fields);

  await expect(getContactPhone(contact)).rejects.toMatchObject({ details: { code } });
});

test('refuses a user who has blocked the caller', async () => {
  const contact = await createContact();
  await db.doc(`users/${contact.id}/lists/blockedUsers`).set({ userIds: [employer.id] });

  await expect(getContactPhone(contact)).rejects.toMatchObject({
    details: { code: ERROR_CODE.USER_UNAVAILABLE },
  });
});

test('refuses the 51st person of a day, but not one of the first 50', async () => {
  const [extraContact, ...contacts] = await Promise.all(
    Array.from({ length: 51 }, (_, index) => createContact({ phone: `+${79160000000 + index}` })),
  );
  for (const contact of contacts) await getContactPhone(contact);

  await expect(getContactPhone(extraContact)).rejects.toMatchObject({
    details: { code: ERROR_CODE.PHONE_LOOKUP_LIMIT, params: { limit: 50 } },
  });
  expect(await getContactPhone(contacts[0])).toEqual({ phone: contacts[0].phone });
});
