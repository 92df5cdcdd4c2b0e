import { randomUUID } from 'node:crypto';
import { createProfileSchema } from '@podmoga/domain';
import { uploadImage } from '@podmoga/mobile/features/images/services/imageService.js';
import { readAddress } from '@podmoga/mobile/features/location/services/addressService.js';
import {
  deleteCertificate,
  readCertificates,
  renameCertificate,
} from '@podmoga/mobile/features/profile/services/certificateService.js';
import {
  saveProfile,
  subscribeToProfile,
  updateProfile,
} from '@podmoga/mobile/features/profile/services/profileService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createJpeg } from '@podmoga/test/support/images.js';

const { clock, createClient, createEmployer, createWorker, readDocument } = setUpBackend();

const ADDRESS = 'Тверская, 7';

async function signInWorker(fields) {
  const worker = await createWorker(fields);
  return { worker, firebase: await createClient(worker) };
}

async function saveForm({ firebase, worker }, fields) {
  const values = await createProfileSchema({ nowMs: Date.now(), published: false }).validate({
    displayName: 'Галина',
    cityId: 'moscow',
    availability: 'looking',
    birthYear: '1964',
    categories: ['carer'],
    address: ADDRESS,
    published: true,
    ...fields,
  });
  return saveProfile(firebase, worker.profile, values);
}

async function readProfileAsEmployer(workerId) {
  const firebase = await createClient(await createEmployer());
  let unsubscribe;
  const profile = await new Promise((resolve, reject) => {
    unsubscribe = subscribeToProfile(firebase, workerId, resolve, reject);
  });
  unsubscribe();
  return profile;
}

function readProfileAddress({ firebase, worker }) {
  return readAddress(firebase, { userId: worker.id, addressId: 'profile' });
}

async function addCertificate({ firebase }, title) {
  const base64 = (await createJpeg()).toString('base64');
  const upload = { kind: 'certificate', uploadId: randomUUID(), base64, title };
  return (await uploadImage(firebase, upload)).imageId;
}

it('shows others a rounded pin and no address', async () => {
  const owner = await signInWorker();
  await saveForm(owner, { point: { lat: 55.75849, lng: 37.61251 } });

  const profile = await readProfileAsEmployer(owner.worker.id);

  expect(profile).toMatchObject({ lat: 55.758, lng: 37.613, hasAddress: true });
  expect(JSON.stringify(profile)).not.toContain(ADDRESS);
  expect(await readProfileAddress(owner)).toBe(ADDRESS);
});

it('deletes the stored address when the field is emptied', async () => {
  const owner = await signInWorker();
  await saveForm(owner);
  await saveForm(owner, { address: '', published: false });
  expect(await readProfileAddress(owner)).toBe('');
});

it('writes the name and a changed city to the account', async () => {
  const owner = await signInWorker();
  await saveForm(owner, { displayName: 'Әлия', cityId: 'almaty' });
  expect(await readDocument(`users/${owner.worker.id}`)).toMatchObject({
    displayName: 'Әлия',
    cityId: 'almaty',
  });
});

it('saves every text at its length limit in emoji', async () => {
  const owner = await signInWorker();
  const createText = (length) => '😀'.repeat(length / 2);
  const texts = {
    about: createText(2000),
    education: createText(500),
    hobbies: createText(300),
    citizenship: createText(60),
    skills: [createText(40)],
  };

  await saveForm(owner, { ...texts, displayName: createText(60), address: createText(200) });

  expect(await readDocument(`workerProfiles/${owner.worker.id}`)).toMatchObject(texts);
});

it('stores nothing when the rules refuse to publish without a photo', async () => {
  const owner = await signInWorker({ profile: { photoUrl: null, published: false } });
  await expect(saveForm(owner)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await readProfileAddress(owner)).toBe('');
});

it('gives others no profile once it is unpublished', async () => {
  const { firebase, worker } = await signInWorker();
  await updateProfile(firebase, worker.id, { published: false });
  expect(await readProfileAsEmployer(worker.id)).toBeNull();
});

it('shows others the remaining certificates, oldest first', async () => {
  const owner = await signInWorker();
  const firstId = await addCertificate(owner, 'Диплом');
  clock.advance(1000);
  await addCertificate(owner, 'Массаж');
  await deleteCertificate(owner.firebase, await addCertificate(owner, 'Лишний'));
  await renameCertificate(owner.firebase, { id: firstId, title: 'Диплом медсестры' });

  const certificates = await readCertificates(
    await createClient(await createEmployer()),
    owner.worker.id,
  );

  expect(certificates.map(({ title }) => title)).toEqual(['Диплом медсестры', 'Массаж']);
});
