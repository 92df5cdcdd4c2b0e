export { decideVerification } from './decideVerification.js';
export { deleteExpiredDocumentImages } from './deleteExpiredDocumentImages.js';
export { getVerificationImage } from './getVerificationImage.js';
export { submitVerification } from './submitVerification.js';
