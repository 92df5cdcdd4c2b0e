import { CITIES, CONSENT_VERSIONS, ERROR_CODE, MINUTE_MS, SIGN_IN_CODE } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { auth, callFunction, clock, createUser, db, getSignInCode, readDocument } = setUpBackend();

const PHONE = '+79161234567';

const verifyCode = (code, fields) =>
  callFunction('verifyCode', { phoneOrEmail: PHONE, code, consent: CONSENT_VERSIONS, ...fields });
const expectRefusal = (call, code, params = {}) =>
  expect(call).rejects.toMatchObject({ details: { code, params } });
const decodeToken = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode(contact = PHONE) {
  await callFunction('requestCode', { phoneOrEmail: contact });
  return getSignInCode(contact);
}

async function exhaustAttempts(code) {
  for (let index = 0; index < SIGN_IN_CODE.MAX_ATTEMPT_COUNT; index += 1) {
    await expect(verifyCode(getWrongCode(code))).rejects.toThrow();
  }
}

describe('verifyCode', () => {
  it('creates an account with the consent record and no role', async () => {
    const { uid } = decodeToken(await verifyCode(await requestCode(), { language: 'en' }));

    const user = await readDocument(`users/${uid}`);
    expect(user).toMatchObject({ authId: uid, phone: PHONE, language: 'en', roles: [] });
    expect(user.consent).toMatchObject(CONSENT_VERSIONS);
    expect(user.consent.acceptedAt.toMillis()).toBe(clock.now());
  });

  it('keeps the code valid when the token cannot be signed', async () => {
    const code = await requestCode();
    const signing = jest.spyOn(auth, 'createCustomToken');
    signing.mockRejectedValueOnce(new Error('IAM is unavailable'));
    await expect(verifyCode(code)).rejects.toThrow('IAM is unavailable');
    signing.mockRestore();

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  it('stores the cities in an empty database', async () => {
    await db.recursiveDelete(db.collection('cities'));

    await verifyCode(await requestCode());

    expect((await db.collection('cities').get()).size).toBe(CITIES.length);
  });

  it('signs in to the existing account however the contact and the code are typed', async () => {
    const user = await createUser({ phone: PHONE, roles: ['employer', 'moderator'] });
    const spacedCode = (await requestCode()).replace(/^.../, '$& ');

    const token = decodeToken(await verifyCode(spacedCode, { phoneOrEmail: '8 916 123-45-67' }));

    expect(token.uid).toBe(user.id);
    expect(token.claims).toBeUndefined();
  });

  it('records a newer consent of an existing account', async () => {
    const user = await createUser({ phone: PHONE });
    const consent = { termsVersion: '2030-01-01', dataVersion: '2030-01-01' };

    await verifyCode(await requestCode(), { consent });

    expect(await readDocument(`users/${user.id}`)).toMatchObject({ consent });
  });

  it('needs consent for a new account, and keeps the code valid', async () => {
    const code = await requestCode();

    await expectRefusal(verifyCode(code, { consent: null }), ERROR_CODE.CONSENT_REQUIRED);
    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  it('gives a blocked user no token', async () => {
    await createUser({ phone: PHONE, blocked: true });

    await expectRefusal(verifyCode(await requestCode()), ERROR_CODE.ACCOUNT_BLOCKED);
  });

  it('registers a contact afresh while its account is being deleted', async () => {
    const user = await createUser({ phone: PHONE, deleting: true });

    const { uid } = decodeToken(await verifyCode(await requestCode()));

    expect(uid).not.toBe(user.id);
  });

  it('reports the remaining attempts after a wrong code', async () => {
    const call = verifyCode(getWrongCode(await requestCode()));

    await expectRefusal(call, ERROR_CODE.CODE_INCORRECT, { remainingAttemptCount: 4 });
  });

  it('rejects the correct code after 5 failed attempts', async () => {
    const code = await requestCode();
    await exhaustAttempts(code);

    await expectRefusal(verifyCode(code), ERROR_CODE.CODE_ATTEMPTS_EXCEEDED);
  });

  it('accepts a code until it is 10 minutes old', async () => {
    const code = await requestCode();

    clock.advance(10 * MINUTE_MS);
    await expectRefusal(verifyCode(code), ERROR_CODE.CODE_EXPIRED);
    clock.advance(-1);
    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  it("refuses another contact's code", async () => {
    const code = await requestCode('other@example.com');

    await expectRefusal(verifyCode(code), ERROR_CODE.CODE_EXPIRED);
  });

  it('counts failures across resends, without ending a session', async () => {
    const user = await createUser({ phone: PHONE });
    const authUser = (await auth.getUser(user.id)).toJSON();

    for (let index = 0; index < 4; index += 1) {
      await exhaustAttempts(await requestCode());
      clock.advance(MINUTE_MS);
    }

    await expectRefusal(requestCode(), ERROR_CODE.RATE_LIMITED, { limit: 20 });
    expect((await auth.getUser(user.id)).toJSON()).toEqual(authUser);
    await expect(callFunction('recordActivity', {}, user)).resolves.toBeNull();
  });

  it('counts twenty concurrent wrong codes as at most five attempts', async () => {
    const wrongCode = getWrongCode(await requestCode());

    const calls = Array.from({ length: 20 }, () => verifyCode(wrongCode));
    const refusals = (await Promise.allSettled(calls)).map(({ reason }) => reason.details);

    const remainingCounts = refusals
      .filter(({ code }) => code === ERROR_CODE.CODE_INCORRECT)
      .map(({ params }) => params.remainingAttemptCount);
    const attemptCount = (await db.collection('signInCodes').get()).docs[0].get('attemptCount');
    expect(attemptCount).toBeLessThanOrEqual(5);
    expect(remainingCounts.sort().reverse()).toEqual([4, 3, 2, 1].slice(0, attemptCount));
  });

  it('signs in once when one code is submitted concurrently', async () => {
    const code = await requestCode();

    const results = await Promise.allSettled([1, 2, 3, 4].map(() => verifyCode(code)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect((await db.collection('users').get()).size).toBe(1);
  });
});

describe('linkContact', () => {
  const linkPhone = (code, user) =>
    callFunction('linkContact', { phoneOrEmail: PHONE, code }, user);

  it('lets the linked phone sign in to the same account', async () => {
    const user = await createUser();

    await linkPhone(await requestCode(), user);

    expect(decodeToken(await verifyCode(await requestCode())).uid).toBe(user.id);
  });

  it('succeeds on a retry with the used code', async () => {
    const user = await createUser();
    const code = await requestCode();
    await linkPhone(code, user);

    await expect(linkPhone(code, user)).resolves.toBeNull();
  });

  it('links nothing with a wrong code', async () => {
    const user = await createUser();

    const call = linkPhone(getWrongCode(await requestCode()), user);

    await expectRefusal(call, ERROR_CODE.CODE_INCORRECT);
    expect(await readDocument(`users/${user.id}`)).toMatchObject({ phone: null });
  });

  it("refuses another account's contact", async () => {
    await createUser({ phone: PHONE });

    const call = linkPhone(await requestCode(), await createUser());

    await expectRefusal(call, ERROR_CODE.CONTACT_TAKEN);
  });
});
