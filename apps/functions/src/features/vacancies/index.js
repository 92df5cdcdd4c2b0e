export { createVacancyDraft } from './createVacancyDraft.js';
export { deleteVacancy } from './deleteVacancy.js';
export { expireVacancies } from './expireVacancies.js';
export { setVacancyStatus } from './setVacancyStatus.js';
