import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/**
 * @param {object} backend The result of `setUpBackend`.
 * @returns {Record<string, Function>} The steps of an identity check, through the real callables.
 */
export function createVerificationSteps({ callFunction, readDocument }) {
  async function uploadDocument(user, kind = 'identity_document') {
    const create = { width: 8, height: 8, channels: 3, background: 'white' };
    const base64 = (await sharp({ create }).jpeg().toBuffer()).toString('base64');
    const upload = { kind, base64, uploadId: randomUUID() };
    return (await callFunction('uploadImage', upload, user)).imageId;
  }

  async function buildPassportInput(worker) {
    const imageIds = [await uploadDocument(worker), await uploadDocument(worker)];
    return { kind: 'worker_passport', imageIds, passportMasked: '5678' };
  }

  async function readPassport(worker) {
    const id = `${worker.id}_worker_passport`;
    const verification = await readDocument(`verifications/${id}`);
    return verification && { ...verification, id };
  }

  async function submitPassport(worker) {
    await callFunction('submitVerification', await buildPassportInput(worker), worker);
    return readPassport(worker);
  }

  function sendDecision({ id, submissionId }, moderator, decision = { status: 'verified' }) {
    const input = { verificationId: id, submissionId, ...decision };
    return callFunction('decideVerification', input, moderator);
  }

  return { uploadDocument, buildPassportInput, readPassport, submitPassport, sendDecision };
}
