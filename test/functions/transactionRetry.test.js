import { setUpBackend } from '@podmoga/test/support/backend.js';

const { db, readDocument } = setUpBackend();

it('retries a transaction that the emulator has closed', async () => {
  let attemptCount = 0;

  await db.runTransaction(async (transaction) => {
    attemptCount += 1;
    const error = new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.');
    if (attemptCount === 1) throw Object.assign(error, { code: 3 });
    transaction.set(db.doc('counters/first'), { attemptCount });
  });

  expect(await readDocument('counters/first')).toEqual({ attemptCount: 2 });
});
