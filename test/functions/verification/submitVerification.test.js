import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createVerificationSteps } from './support.js';

const backend = setUpBackend();
const { callFunction, createEmployer, createModerator, createWorker, readDocument } = backend;
const { uploadDocument, buildPassportInput, readPassport, submitPassport, sendDecision } =
  createVerificationSteps(backend);

const REJECTION = { status: 'rejected', reason: 'unreadable' };

it('stores a pending passport with the name and birth year to check', async () => {
  const worker = await createWorker({ displayName: 'Марина', profile: { birthYear: 1980 } });

  expect(await submitPassport(worker)).toMatchObject({
    status: 'pending',
    passportMasked: '5678',
    displayName: 'Марина',
    birthYear: 1980,
  });
});

it("makes an employer's submitted name the name of the account", async () => {
  const employer = await createEmployer({ displayName: 'Лена' });
  const imageIds = [await uploadDocument(employer)];

  const input = { kind: 'employer_id', imageIds, displayName: ' Елена  Ким ' };
  await callFunction('submitVerification', input, employer);

  const expectedFields = { displayName: 'Елена Ким' };
  expect(await readDocument(`users/${employer.id}`)).toMatchObject(expectedFields);
  expect(await readDocument(`verifications/${employer.id}_employer_id`)).toMatchObject({
    ...expectedFields,
    passportMasked: null,
  });
});

it.each([
  ['a whole document number', () => ({ passportMasked: '4512345678' })],
  ['one photo of two', ({ imageIds }) => ({ imageIds: [imageIds[0]] })],
  ['the same photo twice', ({ imageIds }) => ({ imageIds: [imageIds[0], imageIds[0]] })],
])('refuses %s', async (_name, buildChange) => {
  const worker = await createWorker();
  const input = await buildPassportInput(worker);

  const call = callFunction('submitVerification', { ...input, ...buildChange(input) }, worker);

  await expect(call).rejects.toMatchObject({ details: { code: 'invalid_input' } });
  expect(await readPassport(worker)).toBeNull();
});

it('refuses a passport while the profile has no birth year', async () => {
  const worker = await createWorker({ profile: { birthYear: null, published: false } });

  await expect(submitPassport(worker)).rejects.toMatchObject({
    details: { code: 'invalid_input', params: { field: 'birthYear' } },
  });
});

it('refuses a passport without the worker role', async () => {
  await expect(submitPassport(await createEmployer())).rejects.toMatchObject({
    details: { code: 'role_required' },
  });
});

it("refuses another user's images", async () => {
  const input = await buildPassportInput(await createWorker());

  const call = callFunction('submitVerification', input, await createWorker());

  await expect(call).rejects.toMatchObject({ details: { code: 'not_found' } });
});

it('refuses a profile photo as a document', async () => {
  const employer = await createWorker({ roles: ['worker', 'employer'] });
  const imageIds = [await uploadDocument(employer, 'profile_photo')];

  const input = { kind: 'employer_id', imageIds, displayName: 'Елена' };

  await expect(callFunction('submitVerification', input, employer)).rejects.toMatchObject({
    details: { code: 'not_found' },
  });
});

it('ignores a repeated call, also after the decision', async () => {
  const worker = await createWorker();
  const input = await buildPassportInput(worker);
  await callFunction('submitVerification', input, worker);
  await sendDecision(await readPassport(worker), await createModerator(), REJECTION);

  await callFunction('submitVerification', input, worker);

  expect(await readPassport(worker)).toMatchObject(REJECTION);
});

it('refuses a second submission while one is pending', async () => {
  const worker = await createWorker();
  await submitPassport(worker);

  await expect(submitPassport(worker)).rejects.toMatchObject({
    details: { code: 'verification_pending' },
  });
});

it('refuses a submission from a verified worker', async () => {
  const worker = await createWorker({ profile: { verified: true } });

  await expect(submitPassport(worker)).rejects.toMatchObject({
    details: { code: 'already_verified' },
  });
});

it('accepts a new submission once the verified birth year has changed', async () => {
  const worker = await createWorker({ profile: { verified: true, birthYear: 1980 } });
  await backend.db.doc(`workerProfiles/${worker.id}`).update({ birthYear: 1981 });

  expect(await submitPassport(worker)).toMatchObject({ status: 'pending', birthYear: 1981 });
});

it('deletes the images of a pending submission that is replaced', async () => {
  const worker = await createWorker();
  const { docImageUrls } = await submitPassport(worker);
  await backend.db.doc(`users/${worker.id}`).update({ displayName: 'Мария' });

  await submitPassport(worker);

  const images = await Promise.all(docImageUrls.map((id) => readDocument(`images/${id}`)));
  expect(images).toEqual([null, null]);
});

it('refuses the sixth submission of a day', async () => {
  const worker = await createWorker();
  const moderator = await createModerator();
  for (let index = 0; index < 5; index += 1) {
    await sendDecision(await submitPassport(worker), moderator, REJECTION);
  }

  await expect(submitPassport(worker)).rejects.toMatchObject({ details: { code: 'rate_limited' } });
});
