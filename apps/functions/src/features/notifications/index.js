export { releaseDeviceToken } from './releaseDeviceToken.js';
