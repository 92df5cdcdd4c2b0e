export * from './isVerificationCurrent.js';
export * from './schemas.js';
