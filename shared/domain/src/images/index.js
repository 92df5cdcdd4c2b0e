export * from './imageLimits.js';
export * from './imageSchemas.js';
