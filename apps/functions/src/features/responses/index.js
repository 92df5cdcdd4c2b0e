export { copyVacancyToResponses } from './copyVacancyToResponses.js';
export { createResponse } from './createResponse.js';
export { notifyPendingApplicants } from './notifyPendingApplicants.js';
export { recountVacancyResponses } from './recountVacancyResponses.js';
export { setResponseStatus } from './setResponseStatus.js';
