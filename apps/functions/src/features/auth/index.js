export { linkContact } from './linkContact.js';
export { requestCode } from './requestCode.js';
export { verifyCode } from './verifyCode.js';
