// The avatars are Personas by Draftbit (CC BY 4.0), drawn by DiceBear.
import { createAvatar } from '@dicebear/core';
import * as personas from '@dicebear/personas';
import { COLLECTION, IMAGE_KIND } from '@podmoga/domain';
import { encodeImage } from '@podmoga/functions/features/images/encodeImage.js';
import sharp from 'sharp';

const GREY_HAIR_AGE = 57;

function drawAvatar({ userId, isMale, age }) {
  return createAvatar(personas, {
    seed: userId,
    size: 384,
    backgroundColor: ['e0f2fe', 'fef3c7', 'dcfce7', 'ede9fe', 'ffe4e6'],
    skinColor: ['f3d0c3', 'eeb4a4', 'e7a391', 'e5a07e'],
    hair: isMale
      ? ['shortCombover']
      : ['long', 'bobCut', 'bobBangs', 'straightBun', 'extraLong', 'curly'],
    hairColor: age >= GREY_HAIR_AGE ? ['b8bccb'] : ['362c47', '6c4545', '8a5a44', 'f29c65'],
    eyes: age >= GREY_HAIR_AGE ? ['glasses', 'open'] : ['open', 'happy'],
    mouth: ['smile', 'bigSmile'],
    nose: ['smallRound', 'mediumRound'],
    facialHairProbability: 0,
  }).toString();
}

/**
 * Stores an illustrated profile photo, encoded as an upload is.
 * @param {FirebaseFirestore.Firestore} db
 * @param {{userId: string, isMale: boolean, age: number}} person
 * @returns {Promise<string>} The `photoUrl`.
 */
export async function storeAvatar(db, person) {
  const kind = IMAGE_KIND.PROFILE_PHOTO;
  const png = await sharp(Buffer.from(drawAvatar(person)))
    .png()
    .toBuffer();
  const reference = db.collection(COLLECTION.IMAGES).doc(`photo-${person.userId}`);
  await reference.set({
    ...(await encodeImage(png, kind)),
    ownerId: person.userId,
    kind,
    createdAt: new Date(),
    deleteAt: null,
  });
  return reference.id;
}
