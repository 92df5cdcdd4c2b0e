/**
 * @param {object} backend The result of `setUpBackend`.
 * @returns {Record<string, Function>} The steps of a report's life, through the real callables.
 */
export function createModerationSteps(backend) {
  const { callFunction, createWorker, readDocument } = backend;

  async function readCollection(path) {
    const { docs } = await backend.db.collection(path).get();
    return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  }

  function createWorkers(count) {
    return Promise.all(Array.from({ length: count }, () => createWorker()));
  }

  function sendReport(target, reporter) {
    return callFunction('createReport', { reason: 'spam', ...target }, reporter);
  }

  async function reportVacancy(vacancy, reporters) {
    for (const reporter of reporters) {
      await sendReport({ targetType: 'vacancy', targetId: vacancy.id }, reporter);
    }
  }

  async function readOnlyCase() {
    const cases = await readCollection('moderationCases');
    expect(cases).toHaveLength(1);
    return cases[0];
  }

  function sendDecision({ id, version }, decision, moderator) {
    return callFunction('resolveReport', { caseId: id, version, decision }, moderator);
  }

  async function readVisibility(path) {
    const { hidden, hiddenReasons } = await readDocument(path);
    return { hidden, hiddenReasons };
  }

  return {
    readCollection,
    createWorkers,
    sendReport,
    reportVacancy,
    readOnlyCase,
    sendDecision,
    readVisibility,
  };
}

/** The visibility of content that nothing hides. */
export const VISIBLE = { hidden: false, hiddenReasons: [] };

/**
 * @param {...string} hiddenReasons
 * @returns {{hidden: true, hiddenReasons: string[]}}
 */
export function buildHidden(...hiddenReasons) {
  return { hidden: true, hiddenReasons };
}
