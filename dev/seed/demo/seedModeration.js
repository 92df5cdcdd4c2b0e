import { HOUR_MS, REPORT_REASON, REPORT_TARGET_TYPE } from '@podmoga/domain';
import { createPendingVerification, createReports } from '../moderationData.js';

const PENDING_PASSPORT_COUNT = 3;

function subtractHours(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_MS);
}

async function seedVerifications(db, { employer, workers }) {
  const unverifiedWorkers = workers.filter(({ profile }) => !profile.verified);
  const applicants = [...unverifiedWorkers.slice(0, PENDING_PASSPORT_COUNT), employer];
  for (const [index, applicant] of applicants.entries()) {
    const now = subtractHours(2 * (applicants.length - index));
    await createPendingVerification(db, applicant, { now });
  }
}

async function seedFraudCases({ db, factories }, workers) {
  const employer = await factories.createEmployer({ displayName: 'Кадровый центр' });
  const vacancy = await factories.createVacancy(employer, {
    title: 'Няня в VIP-семью, без опыта',
    description:
      'Высокая оплата, выход уже завтра. Перед собеседованием нужно оплатить оформление пропуска.',
  });
  await createReports(db, { targetType: REPORT_TARGET_TYPE.VACANCY, targetId: vacancy.id }, [
    {
      reporter: workers[0],
      reason: REPORT_REASON.FRAUD,
      comment: 'Просят деньги до собеседования.',
      now: subtractHours(9),
    },
    { reporter: workers[1], reason: REPORT_REASON.AGENCY, now: subtractHours(6) },
    { reporter: workers[2], reason: REPORT_REASON.FRAUD, now: subtractHours(4) },
  ]);

  const conversation = await factories.createConversation(employer, workers[0], {
    messages: [
      { text: 'Для оформления переведите 1500 рублей на карту, вернём с первой зарплатой.' },
    ],
  });
  const messageTarget = {
    targetType: REPORT_TARGET_TYPE.MESSAGE,
    targetId: conversation.messages[0].id,
    conversationId: conversation.id,
  };
  await createReports(db, messageTarget, [
    { reporter: workers[0], reason: REPORT_REASON.FRAUD, now: subtractHours(3) },
  ]);
}

/**
 * Fills the moderator's queues with pending verifications and open cases.
 * @param {{db: FirebaseFirestore.Firestore, factories: object}} context
 * @param {{employers: object[], workers: object[]}} cityData
 * @returns {Promise<void>}
 */
export async function seedModeration(context, { employers, workers }) {
  const { db, factories } = context;
  const employer = await factories.createEmployer({ displayName: 'Тимур' });
  await seedVerifications(db, { employer, workers });
  await seedFraudCases(context, workers);
  await createReports(db, { targetType: REPORT_TARGET_TYPE.PROFILE, targetId: workers.at(-1).id }, [
    {
      reporter: employers[0],
      reason: REPORT_REASON.FALSE_INFORMATION,
      comment: 'На собеседовании выяснилось, что опыта меньше, чем указано в анкете.',
      now: subtractHours(1),
    },
  ]);
}
