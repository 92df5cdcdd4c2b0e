import { DAY_MS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createVerificationSteps } from './support.js';

const backend = setUpBackend();
const { callFunction, clock, createEmployer, createModerator, createWorker, runJob } = backend;
const { uploadDocument, readPassport, submitPassport, sendDecision } =
  createVerificationSteps(backend);

const NOT_FOUND = { details: { code: 'not_found' } };

let worker;
let moderator;

beforeEach(async () => {
  worker = await createWorker();
  moderator = await createModerator();
});

async function listImageIdsAfter(durationMs) {
  clock.advance(durationMs);
  await runJob('deleteExpiredDocumentImages');
  return (await backend.db.collection('images').select().get()).docs.map(({ id }) => id);
}

describe('getVerificationImage', () => {
  const readImage = (imageId, user) => callFunction('getVerificationImage', { imageId }, user);

  it('returns a submitted document to its owner and to a moderator', async () => {
    const [imageId] = (await submitPassport(worker)).docImageUrls;
    const { image } = await backend.readDocument(`images/${imageId}`);

    const expectedResult = { base64: image.toString('base64') };
    expect(await readImage(imageId, worker)).toEqual(expectedResult);
    expect(await readImage(imageId, moderator)).toEqual(expectedResult);
  });

  it('refuses another user', async () => {
    const [imageId] = (await submitPassport(worker)).docImageUrls;

    await expect(readImage(imageId, await createEmployer())).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses a moderator an upload that was never submitted', async () => {
    const imageId = await uploadDocument(worker);

    await expect(readImage(imageId, moderator)).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses an expired document before the job has deleted it', async () => {
    const verification = await submitPassport(worker);
    await sendDecision(verification, moderator);
    clock.advance(30 * DAY_MS);

    const call = readImage(verification.docImageUrls[0], moderator);

    await expect(call).rejects.toMatchObject(NOT_FOUND);
  });

  it('leaves a document without a public URL', async () => {
    const [imageId] = (await submitPassport(worker)).docImageUrls;

    const response = await fetch(`${await backend.getFunctionUrl('getPublicImage')}/${imageId}`);

    expect(response.status).toBe(404);
  });
});

describe('deleteExpiredDocumentImages', () => {
  it('deletes documents at 30 days after the decision, and not 1 ms earlier', async () => {
    const verification = await submitPassport(worker);
    clock.advance(5 * DAY_MS);
    await sendDecision(verification, moderator);

    expect(await listImageIdsAfter(30 * DAY_MS - 1)).toHaveLength(2);
    expect(await listImageIdsAfter(1)).toEqual([]);
    expect(await readPassport(worker)).toMatchObject({ status: 'verified', docImageUrls: [] });
  });

  it('keeps the documents of a pending check', async () => {
    await submitPassport(worker);

    expect(await listImageIdsAfter(90 * DAY_MS)).toHaveLength(2);
  });

  it('deletes a rejected submission and keeps the one that replaced it', async () => {
    const rejection = { status: 'rejected', reason: 'unreadable' };
    await sendDecision(await submitPassport(worker), moderator, rejection);
    const { docImageUrls } = await submitPassport(worker);

    expect(await listImageIdsAfter(30 * DAY_MS)).toEqual([...docImageUrls].sort());
    expect(await readPassport(worker)).toMatchObject({ docImageUrls });
  });

  it('deletes several pages of abandoned uploads after a day, and no profile photo', async () => {
    const photoId = await uploadDocument(worker, 'profile_photo');
    for (let index = 0; index < 12; index += 1) await uploadDocument(worker);

    expect(await listImageIdsAfter(DAY_MS - 1)).toHaveLength(13);
    expect(await listImageIdsAfter(1)).toEqual([photoId]);
  });
});
