export * from './maskDocumentNumber.js';
export * from './verificationSchemas.js';
export * from './verifications.js';
