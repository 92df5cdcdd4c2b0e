import { randomUUID } from 'node:crypto';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createJpeg } from '@podmoga/test/support/images.js';
import sharp from 'sharp';

const { callFunction, createWorker, db, getFunctionUrl } = setUpBackend();

async function storeImage(kind = 'profile_photo') {
  const worker = await createWorker();
  const base64 = (await createJpeg()).toString('base64');
  const data = { kind, base64, uploadId: randomUUID() };
  const { imageId } = await callFunction('uploadImage', data, worker);
  return { imageId, userId: worker.id };
}

function fetchImage(path, options) {
  return fetch(`${getFunctionUrl('getPublicImage')}/${path}`, options);
}

it.each([
  ['', { width: 600, height: 800 }],
  ['?size=thumbnail', { width: 240, height: 240 }],
])('serves a cacheable JPEG for the query "%s"', async (queryString, expectedSize) => {
  const { imageId } = await storeImage();

  const response = await fetchImage(imageId + queryString);

  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toBe('private, max-age=86400');
  expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject(
    expectedSize,
  );
});

it('answers 304 to a matching ETag', async () => {
  const { imageId } = await storeImage();
  const etag = (await fetchImage(imageId)).headers.get('etag');

  // Without a Cache-Control of its own, fetch sends `no-cache` with every conditional request.
  const headers = { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' };

  expect((await fetchImage(imageId, { headers })).status).toBe(304);
});

it.each([
  ['the image is deleted', ({ imageId }) => db.doc(`images/${imageId}`).delete()],
  [
    'the profile is hidden',
    ({ userId }) => db.doc(`workerProfiles/${userId}`).update({ hidden: true }),
  ],
  ['the owner is blocked', ({ userId }) => db.doc(`users/${userId}`).update({ blocked: true })],
  [
    'the owner is being deleted',
    ({ userId }) => db.doc(`users/${userId}`).update({ deleting: true }),
  ],
  ['the owner is deleted', ({ userId }) => db.doc(`users/${userId}`).delete()],
])('answers an uncached 404 once %s', async (_name, applyChange) => {
  const stored = await storeImage();
  await applyChange(stored);

  const { status, headers } = await fetchImage(stored.imageId);

  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});

it('never serves an identity document', async () => {
  const { imageId } = await storeImage('identity_document');
  expect((await fetchImage(imageId)).status).toBe(404);
});

it.each(['', 'a%2Fb', '__id__'])('answers 404 to the malformed id "%s"', async (path) => {
  expect((await fetchImage(path)).status).toBe(404);
});
