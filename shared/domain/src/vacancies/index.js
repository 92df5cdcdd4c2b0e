export * from './buildVacancyContent.js';
export * from './detectDiscriminatoryRequirements.js';
export * from './vacancySchemas.js';
export * from './vacancyStatus.js';
