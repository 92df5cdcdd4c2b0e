export * from './profileCompleteness.js';
export * from './profileSchema.js';
export * from './skills.js';
export * from './workerProfile.js';
