import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { createEmployer, createResponse, createVacancy, createWorker } = backend;
const { db, readDocument, runTrigger } = backend;

let vacancy;
let vacancyPath;
let publishedVacancy;
beforeEach(async () => {
  vacancy = await createVacancy(await createEmployer());
  vacancyPath = `vacancies/${vacancy.id}`;
  publishedVacancy = await readDocument(vacancyPath);
});

async function createApplicant(fields) {
  return createResponse(vacancy, await createWorker(), fields);
}

async function replayVacancyTrigger(name) {
  await runTrigger(name, vacancyPath, { before: publishedVacancy });
  await runTrigger(name, vacancyPath, { before: publishedVacancy });
}

describe('recountVacancyResponses', () => {
  it('counts new and listed responses, whatever the order and number of events', async () => {
    const statuses = ['sent', 'sent', 'viewed', 'declined', 'withdrawn'];
    const responses = await Promise.all(statuses.map((status) => createApplicant({ status })));

    for (const { id } of [...responses].reverse().concat(responses)) {
      await runTrigger('recountVacancyResponses', `responses/${id}`);
    }

    expect(await readDocument(vacancyPath)).toMatchObject({
      responseCount: 4,
      newResponseCount: 2,
    });
  });

  it('does not recreate a deleted vacancy', async () => {
    const response = await createApplicant();
    await db.doc(vacancyPath).delete();

    await runTrigger('recountVacancyResponses', `responses/${response.id}`);

    expect(await readDocument(vacancyPath)).toBeNull();
  });
});

describe('copyVacancyToResponses', () => {
  it('copies the current title and status', async () => {
    const response = await createApplicant();
    await db.doc(vacancyPath).update({ title: 'Няня на лето', status: 'paused' });

    await replayVacancyTrigger('copyVacancyToResponses');

    expect(await readDocument(`responses/${response.id}`)).toMatchObject({
      vacancyTitle: 'Няня на лето',
      vacancyStatus: 'paused',
    });
  });

  it('copies the new title of a hidden vacancy only once it is restored', async () => {
    const responsePath = `responses/${(await createApplicant()).id}`;
    await db.doc(vacancyPath).update({ title: 'Няня за взнос', hidden: true });

    await replayVacancyTrigger('copyVacancyToResponses');
    expect(await readDocument(responsePath)).toMatchObject({ vacancyTitle: vacancy.title });

    const before = await readDocument(vacancyPath);
    await db.doc(vacancyPath).update({ hidden: false });
    await runTrigger('copyVacancyToResponses', vacancyPath, { before });
    expect(await readDocument(responsePath)).toMatchObject({ vacancyTitle: 'Няня за взнос' });
  });

  it('keeps the title of a deleted vacancy and clears its status', async () => {
    const response = await createApplicant();
    await db.doc(vacancyPath).delete();

    await replayVacancyTrigger('copyVacancyToResponses');

    expect(await readDocument(`responses/${response.id}`)).toMatchObject({
      vacancyTitle: vacancy.title,
      vacancyStatus: null,
    });
  });
});

describe('notifyPendingApplicants', () => {
  async function getNotificationKinds({ workerId }) {
    const { docs } = await db.collection(`users/${workerId}/notifications`).get();
    return docs.map((snapshot) => snapshot.get('kind'));
  }

  it.each([
    ['closed', { status: 'closed', closeReason: 'owner' }, ['vacancy_closed']],
    ['filled', { status: 'closed', closeReason: 'hired' }, ['vacancy_filled']],
    ['deleted', null, ['vacancy_closed']],
    ['paused', { status: 'paused' }, []],
  ])('handles a %s vacancy once', async (_name, fields, expectedKinds) => {
    const response = await createApplicant({ status: 'invited' });
    await (fields ? db.doc(vacancyPath).update(fields) : db.doc(vacancyPath).delete());

    await replayVacancyTrigger('notifyPendingApplicants');

    expect(await getNotificationKinds(response)).toEqual(expectedKinds);
  });

  it.each([{ status: 'declined' }, { status: 'withdrawn' }, { hired: true }])(
    'skips a response with %j',
    async (fields) => {
      const response = await createApplicant(fields);
      await db.doc(vacancyPath).update({ status: 'closed', closeReason: 'hired' });

      await replayVacancyTrigger('notifyPendingApplicants');

      expect(await getNotificationKinds(response)).toEqual([]);
    },
  );
});
