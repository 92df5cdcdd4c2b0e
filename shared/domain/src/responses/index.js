export * from './responseSchemas.js';
export * from './responseStatus.js';
