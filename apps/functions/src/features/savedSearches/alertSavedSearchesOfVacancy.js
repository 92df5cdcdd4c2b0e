import { LISTING_TYPE } from '@podmoga/domain';
import { defineAlertTrigger } from './defineAlertTrigger.js';

/** Notifies matching saved searches when a vacancy is first published. */
export const alertSavedSearchesOfVacancy = defineAlertTrigger(LISTING_TYPE.VACANCY);
