import { DAY_MS, ERROR_CODE, HOUR_MS, MINUTE_MS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { logger } from 'firebase-functions/logger';

const { callFunction, clock, createUser, db, emailSender, getSignInCode, smsSender } =
  setUpBackend();

const EMAIL = 'user@example.com';

const requestCode = (phoneOrEmail, caller) => callFunction('requestCode', { phoneOrEmail }, caller);
const verifyCode = (code) => callFunction('verifyCode', { phoneOrEmail: EMAIL, code });
const expectRefusal = (call, code, params = {}) =>
  expect(call).rejects.toMatchObject({ details: { code, params } });

async function requestCodes(count) {
  for (let index = 0; index < count; index += 1) {
    await requestCode(EMAIL);
    clock.advance(MINUTE_MS);
  }
}

function storeUses(documentId, count) {
  const uses = Array.from({ length: count }, () => ({ timeMs: clock.now(), itemId: null }));
  return db.doc(`rateLimits/${documentId}`).update({ uses });
}

afterEach(() => jest.restoreAllMocks());

it('sends one SMS segment to the normalized number', async () => {
  await requestCode('8 (916) 123-45-67');

  expect(smsSender.sent).toEqual([{ to: '+79161234567', text: expect.stringMatching(/\d{6}/) }]);
  expect(smsSender.sent[0].text.length).toBeLessThanOrEqual(70);
});

it('sends mail in the requested language', async () => {
  await callFunction('requestCode', { phoneOrEmail: ' User@Example.COM ', language: 'en' });

  expect(emailSender.sent).toMatchObject([
    { to: EMAIL, subject: expect.stringContaining('is your Podmoga code') },
  ]);
});

it('stores neither the code nor the contact', async () => {
  await requestCode(EMAIL);

  const snapshots = await Promise.all(
    ['signInCodes', 'rateLimits'].map((name) => db.collection(name).get()),
  );
  const stored = JSON.stringify(
    snapshots.map(({ docs }) => docs.map((doc) => [doc.id, doc.data()])),
  );
  expect(stored).not.toContain(`"${getSignInCode(EMAIL)}"`);
  expect(stored).not.toContain(EMAIL);
});

it('answers alike for a new contact, an account and a blocked account', async () => {
  const users = [await createUser(), await createUser({ blocked: true })];

  const results = [];
  for (const { email } of [{ email: EMAIL }, ...users]) results.push(await requestCode(email));

  expect(results).toEqual([null, null, null]);
});

it.each([
  ['12345', ERROR_CODE.CONTACT_INVALID],
  ['+7 495 123 45 67', ERROR_CODE.PHONE_UNSUPPORTED],
  ['+44 7400 123456', ERROR_CODE.PHONE_UNSUPPORTED],
])('refuses %s with %s', async (contact, code) => {
  await expectRefusal(requestCode(contact), code);
});

it('refuses a resend for 60 seconds', async () => {
  await requestCode(EMAIL);
  const retryAt = clock.now() + MINUTE_MS;

  clock.set(retryAt - 1);
  await expectRefusal(requestCode(EMAIL), ERROR_CODE.CODE_RESEND_TOO_SOON, { retryAt });
  clock.set(retryAt);
  await requestCode(EMAIL);

  expect(emailSender.sent).toHaveLength(2);
});

it('sends one code for concurrent requests', async () => {
  await Promise.allSettled([1, 2, 3].map(() => requestCode(EMAIL)));

  expect(emailSender.sent).toHaveLength(1);
});

it('refuses a sixth code in an hour and keeps the fifth valid', async () => {
  await createUser({ email: EMAIL });
  const retryAt = clock.now() + HOUR_MS;
  await requestCodes(5);

  await expectRefusal(requestCode(EMAIL), ERROR_CODE.RATE_LIMITED, { retryAt });

  await expect(verifyCode(getSignInCode(EMAIL))).resolves.toHaveProperty('token');
});

it('refuses a sixteenth code in a day', async () => {
  const retryAt = clock.now() + DAY_MS;
  for (let hour = 0; hour < 3; hour += 1) {
    await requestCodes(5);
    clock.advance(HOUR_MS);
  }

  await expectRefusal(requestCode(EMAIL), ERROR_CODE.RATE_LIMITED, { retryAt });
});

it.each([
  ['203.0.113.1', '203.0.113.1', '203.0.113.2'],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.1', '::ffff:203.0.113.2'],
  ['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:db8:0:1::1'],
])('shares the limit of %s with %s but not with %s', async (ip, limitedIp, otherIp) => {
  await requestCode('first@example.com', { ip });
  const references = await db.collection('rateLimits').listDocuments();
  await storeUses(references.find(({ id }) => id.startsWith('codeSendIp_')).id, 60);

  const call = requestCode(EMAIL, { ip: limitedIp });

  await expectRefusal(call, ERROR_CODE.RATE_LIMITED, { limit: 60 });
  await expect(requestCode(EMAIL, { ip: otherIp })).resolves.toBeNull();
});

it('keeps e-mail working when the total SMS limit is reached', async () => {
  await requestCode('+79161234567');
  await storeUses('codeSendTotal_phone', 1000);

  await expectRefusal(requestCode('+79161234568'), ERROR_CODE.RATE_LIMITED, { limit: 1000 });
  await expect(requestCode(EMAIL)).resolves.toBeNull();
});

it('allows another request at once when the sent code could not be stored', async () => {
  jest.spyOn(emailSender, 'send').mockImplementationOnce(async () => {
    jest.spyOn(db, 'runTransaction').mockRejectedValueOnce(new Error('Firestore is unavailable'));
  });
  await expect(requestCode(EMAIL)).rejects.toThrow('Firestore is unavailable');

  await expect(requestCode(EMAIL)).resolves.toBeNull();
});

describe('when the send fails', () => {
  async function failNextRequest() {
    jest.spyOn(emailSender, 'send').mockRejectedValueOnce(new Error('Connection refused'));
    await expectRefusal(requestCode(EMAIL), ERROR_CODE.CODE_SEND_FAILED);
  }

  it('allows another request at once', async () => {
    await failNextRequest();

    await requestCode(EMAIL);

    expect(emailSender.sent).toHaveLength(1);
  });

  it('logs no address, in whatever form the server quotes it', async () => {
    const logError = jest.spyOn(logger, 'error').mockImplementation(() => {});
    const refusal = new Error('550 <user@xn--80a1acny.xn--p1ai> rejected');
    jest.spyOn(emailSender, 'send').mockRejectedValueOnce(refusal);

    await expectRefusal(requestCode('user@почта.рф'), ERROR_CODE.CODE_SEND_FAILED);

    const expectedFields = { contactKind: 'email', reason: '550 [address] rejected' };
    expect(logError).toHaveBeenCalledWith('sendCode failed', expectedFields);
  });

  it('keeps the previous code valid', async () => {
    await createUser({ email: EMAIL });
    await requestCodes(1);

    await failNextRequest();

    await expect(verifyCode(getSignInCode(EMAIL))).resolves.toHaveProperty('token');
  });
});
