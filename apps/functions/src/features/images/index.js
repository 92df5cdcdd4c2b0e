export { deleteCertificateImage } from './deleteCertificateImage.js';
export { getPublicImage } from './getPublicImage.js';
export { uploadImage } from './uploadImage.js';
