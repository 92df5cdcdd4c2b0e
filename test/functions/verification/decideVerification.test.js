import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createVerificationSteps } from './support.js';

const backend = setUpBackend();
const { createModerator, createWorker, readDocument, runTrigger } = backend;
const { readPassport, submitPassport, sendDecision } = createVerificationSteps(backend);

const REJECTION = { status: 'rejected', reason: 'unreadable' };

async function readCollection(path) {
  return (await backend.db.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

it('gives the badge after an approval', async () => {
  const worker = await createWorker();
  const verification = await submitPassport(worker);

  await sendDecision(verification, await createModerator());
  await runTrigger('syncIdentityOnVerificationWrite', `verifications/${verification.id}`, {
    before: verification,
  });

  expect(await readDocument(`workerProfiles/${worker.id}`)).toMatchObject({ verified: true });
});

it('stores the reason of a rejection and notifies the worker', async () => {
  const worker = await createWorker();

  await sendDecision(await submitPassport(worker), await createModerator(), REJECTION);

  expect(await readPassport(worker)).toMatchObject(REJECTION);
  expect(await readCollection(`users/${worker.id}/notifications`)).toMatchObject([
    { kind: 'verification_decided', params: { status: 'rejected' } },
  ]);
});

it('records only ids and codes in the audit log', async () => {
  const worker = await createWorker();
  const moderator = await createModerator();

  await sendDecision(await submitPassport(worker), moderator, REJECTION);

  expect(await readCollection('auditLog')).toEqual([
    {
      action: 'reject_verification',
      moderatorId: moderator.id,
      targetUserId: worker.id,
      targetPath: `verifications/${worker.id}_worker_passport`,
      caseId: null,
      reason: 'unreadable',
      createdAt: expect.anything(),
    },
  ]);
});

it('refuses a rejection without a reason', async () => {
  const verification = await submitPassport(await createWorker());

  const call = sendDecision(verification, await createModerator(), { status: 'rejected' });

  await expect(call).rejects.toMatchObject({ details: { code: 'invalid_input' } });
});

it('refuses a caller who is not a moderator', async () => {
  const worker = await createWorker();

  await expect(sendDecision(await submitPassport(worker), worker)).rejects.toMatchObject({
    details: { code: 'role_required' },
  });
});

it("refuses a moderator's own documents", async () => {
  const moderator = await createWorker({ roles: ['worker', 'moderator'] });

  await expect(sendDecision(await submitPassport(moderator), moderator)).rejects.toMatchObject({
    details: { code: 'own_case' },
  });
});

it('accepts one of two concurrent decisions', async () => {
  const verification = await submitPassport(await createWorker());
  const moderators = [await createModerator(), await createModerator()];

  const results = await Promise.allSettled([
    sendDecision(verification, moderators[0]),
    sendDecision(verification, moderators[1], REJECTION),
  ]);

  const errorCodes = results.map(({ reason }) => reason?.details?.code ?? reason).filter(Boolean);
  expect(errorCodes).toEqual(['already_decided']);
  expect(await readCollection('auditLog')).toHaveLength(1);
});

it('refuses to approve a submission that replaced the one the moderator saw', async () => {
  const worker = await createWorker();
  const seenVerification = await submitPassport(worker);
  await backend.db.doc(`users/${worker.id}`).update({ displayName: 'Мария' });
  await submitPassport(worker);

  const call = sendDecision(seenVerification, await createModerator());

  await expect(call).rejects.toMatchObject({ details: { code: 'invalid_transition' } });
  expect(await readPassport(worker)).toMatchObject({ status: 'pending' });
});
