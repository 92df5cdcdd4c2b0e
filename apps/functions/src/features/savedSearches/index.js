export { alertSavedSearchesOfVacancy } from './alertSavedSearchesOfVacancy.js';
export { alertSavedSearchesOfWorker } from './alertSavedSearchesOfWorker.js';
export { createSavedSearch } from './createSavedSearch.js';
