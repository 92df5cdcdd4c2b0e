import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, IMAGE_LIMITS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createJpeg } from '@podmoga/test/support/images.js';

const { callFunction, clock, createEmployer, createWorker, db, readDocument, runTrigger } =
  setUpBackend();

const CERTIFICATE = { kind: 'certificate', title: 'Первая помощь' };

async function upload(user, fields) {
  const base64 = (await createJpeg()).toString('base64');
  const defaults = { kind: 'profile_photo', uploadId: randomUUID(), base64 };
  return (await callFunction('uploadImage', { ...defaults, ...fields }, user)).imageId;
}

async function listIds(collectionName) {
  return (await db.collection(collectionName).select().get()).docs.map(({ id }) => id);
}

function expectRefusal(call, code, params = {}) {
  return expect(call).rejects.toMatchObject({ details: { code, params } });
}

it('replaces the profile photo and deletes the previous image', async () => {
  const worker = await createWorker();
  await upload(worker);

  const imageId = await upload(worker);

  expect((await readDocument(`workerProfiles/${worker.id}`)).photoUrl).toBe(imageId);
  expect(await listIds('images')).toEqual([imageId]);
});

it('creates one certificate for concurrent and repeated calls with one uploadId', async () => {
  const worker = await createWorker();
  const fields = { ...CERTIFICATE, uploadId: randomUUID() };

  await Promise.all([upload(worker, fields), upload(worker, fields)]);
  const imageId = await upload(worker, fields);

  expect(await listIds('certificates')).toEqual([imageId]);
  expect(await readDocument(`certificates/${imageId}`)).toMatchObject({
    userId: worker.id,
    title: CERTIFICATE.title,
    imageUrl: imageId,
  });
});

it('keeps the images of two users apart when their uploadId is equal', async () => {
  const fields = { uploadId: randomUUID() };
  await upload(await createWorker(), fields);
  await upload(await createWorker(), fields);
  expect(await listIds('images')).toHaveLength(2);
});

it('refuses a certificate over the count limit and stores no image', async () => {
  const worker = await createWorker();
  const max = IMAGE_LIMITS.CERTIFICATE_MAX_COUNT;
  for (let index = 0; index < max; index += 1) await upload(worker, CERTIFICATE);

  await expectRefusal(upload(worker, CERTIFICATE), 'certificate_limit', { max });

  expect(await listIds('images')).toHaveLength(max);
});

it('refuses a certificate without a title', async () => {
  const call = upload(await createWorker(), { ...CERTIFICATE, title: '  ' });
  await expectRefusal(call, 'invalid_input', { field: 'title' });
});

it('deletes the image of a deleted certificate', async () => {
  const path = `certificates/${await upload(await createWorker(), CERTIFICATE)}`;
  const before = await readDocument(path);
  await db.doc(path).delete();

  await runTrigger('deleteCertificateImage', path, { before });

  expect(await listIds('images')).toEqual([]);
});

it('keeps the image of a renamed certificate', async () => {
  const imageId = await upload(await createWorker(), CERTIFICATE);
  const path = `certificates/${imageId}`;

  await runTrigger('deleteCertificateImage', path, { before: await readDocument(path) });

  expect(await listIds('images')).toEqual([imageId]);
});

it('stores an identity document for one day, without a thumbnail', async () => {
  const imageId = await upload(await createEmployer(), { kind: 'identity_document', title: null });

  const { deleteAt, thumbnail } = await readDocument(`images/${imageId}`);

  expect([deleteAt.toMillis(), thumbnail]).toEqual([clock.now() + DAY_MS, null]);
});

it('refuses a profile photo from a user without the worker role', async () => {
  await expectRefusal(upload(await createEmployer()), 'role_required');
});

it('refuses a guest', async () => {
  await expectRefusal(upload(undefined), 'unauthenticated');
});

it('keeps the current photo when the file is not an image', async () => {
  const worker = await createWorker();
  const imageId = await upload(worker);

  await expectRefusal(upload(worker, { base64: btoa('plain text') }), 'image_invalid');

  expect((await readDocument(`workerProfiles/${worker.id}`)).photoUrl).toBe(imageId);
});

it('states the limits when the file has too many bytes', async () => {
  const base64 = Buffer.alloc(10 * 2 ** 20 + 1).toString('base64');
  const call = upload(await createWorker(), { base64 });
  await expectRefusal(call, 'image_too_large', { maxMegabytes: 10, maxMegapixels: 70 });
});

it('counts refused files towards the hourly limit', async () => {
  const worker = await createWorker();
  for (let index = 0; index < IMAGE_LIMITS.UPLOAD_MAX_COUNT; index += 1) {
    await expectRefusal(upload(worker, { base64: '' }), 'image_invalid');
  }
  await expectRefusal(upload(worker), 'rate_limited', { retryAt: clock.now() + HOUR_MS });
});
