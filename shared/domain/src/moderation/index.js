export * from './auditActions.js';
export * from './hiddenReasons.js';
export * from './moderationSchemas.js';
export * from './reports.js';
