import { createFakePushGateway, createFakeSmsSender } from '@podmoga/dev-fakes/server/index.js';
import { createFunctions } from '@podmoga/functions/createFunctions.js';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/v2/https';
import { createLocalEmailSender } from './createLocalEmailSender.js';
import { DEV_SETTINGS } from './settings.js';

/**
 * Builds the product's functions on fake senders, and the endpoints that drive and inspect them.
 * @returns {Record<string, object>} Cloud Functions by name.
 */
export function createDevFunctions() {
  const emailSender = createLocalEmailSender();
  const smsSender = createFakeSmsSender({ print: console.log });
  const pushGateway = createFakePushGateway();
  const functions = createFunctions({
    emailSender,
    smsSender,
    pushGateway,
    clock: Date,
    settings: DEV_SETTINGS,
    firebaseApp: initializeApp(),
  });
  // The emulator ignores schedules.
  const jobNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.scheduleTrigger,
  );
  const endpointOptions = { region: DEV_SETTINGS.region, cors: true };

  return {
    ...functions,

    /** Runs the scheduled job `?name=`, or every job. */
    runDevJobs: onRequest(endpointOptions, async ({ query: { name } }, response) => {
      for (const jobName of name ? [name] : jobNames) await functions[jobName].run({});
      response.json({});
    }),

    /** Lists the SMS, mail and pushes sent since the emulator's start. */
    getDevOutbox: onRequest(endpointOptions, (request, response) => {
      response.json({
        messages: [...smsSender.sent, ...emailSender.getReceived()],
        pushes: pushGateway.sent,
      });
    }),
  };
}
