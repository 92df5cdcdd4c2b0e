import { LISTING_TYPE } from '@podmoga/domain';
import { defineAlertTrigger } from './defineAlertTrigger.js';

/** Notifies matching saved searches when a worker profile is first published. */
export const alertSavedSearchesOfWorker = defineAlertTrigger(LISTING_TYPE.WORKER);
