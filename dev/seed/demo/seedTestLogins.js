import {
  CATEGORY,
  COLLECTION,
  DAY_MS,
  HOUR_MS,
  RESPONSE_STATUS,
  VACANCY_STATUS,
} from '@podmoga/domain';
import { TEST_LOGINS } from '../testLogins.js';
import { seedNotifications } from './seedNotifications.js';
import { seedWorker } from './seedWorkers.js';
import { VACANCY_TEXTS } from './vacancyTexts.js';

const HOME_POINT = { lat: 55.754, lng: 37.611 };

const RESPONSES = [
  [RESPONSE_STATUS.SHORTLISTED, 'Здравствуйте! Живу в соседнем доме, могу выйти с понедельника.'],
  [
    RESPONSE_STATUS.SENT,
    'Добрый день! Пять лет работаю с детьми этого возраста, есть рекомендации.',
  ],
  [RESPONSE_STATUS.SENT, 'График подходит. Могу приехать познакомиться в любой вечер.'],
  [RESPONSE_STATUS.VIEWED, 'Здравствуйте! Рассматриваете ли вы четыре дня в неделю?'],
];

function subtractFromNow(durationMs) {
  return new Date(Date.now() - durationMs);
}

async function seedResponses({ db, factories }, vacancy, responses) {
  await Promise.all(
    responses.map(({ worker, ...fields }, index) =>
      factories.createResponse(vacancy, worker, {
        ...fields,
        now: subtractFromNow((index + 1) * HOUR_MS),
      }),
    ),
  );
  await db.doc(`${COLLECTION.VACANCIES}/${vacancy.id}`).update({
    responseCount: responses.length,
    newResponseCount: responses.filter(({ status }) => status === RESPONSE_STATUS.SENT).length,
  });
}

async function seedConversations(factories, { employer, worker, otherWorker, vacancy }) {
  const vacancyFields = { vacancyId: vacancy.id, vacancyTitle: vacancy.title };
  const readAt = new Date();
  await factories.createConversation(employer, worker, {
    ...vacancyFields,
    messages: [
      { text: 'Добрый день! Спасибо за отклик. Давайте познакомимся?', readAt },
      { senderId: worker.id, text: 'С удовольствием. Мне удобно в любой будний вечер.', readAt },
      { text: 'Отлично, сейчас посмотрю расписание и предложу время.' },
    ],
  });
  await factories.createConversation(employer, otherWorker, {
    ...vacancyFields,
    now: subtractFromNow(DAY_MS),
    messages: [
      { text: 'Здравствуйте! Подскажите, вы сможете иногда задерживаться до восьми?', readAt },
      { senderId: otherWorker.id, text: 'Да, если знать об этом накануне.' },
      { senderId: otherWorker.id, text: 'Рекомендации и медкнижку покажу при встрече.' },
    ],
  });
}

/**
 * Stores the test logins with vacancies, responses and chats, so that their screens have content.
 * @param {{db: FirebaseFirestore.Firestore, factories: object}} context
 * @param {{demoCity: object, employers: object[], vacancies: object[], workers: object[]}} cityData
 * @returns {Promise<void>}
 */
export async function seedTestLogins(context, { demoCity, employers, vacancies, workers }) {
  const { factories } = context;
  await factories.createModerator({ ...TEST_LOGINS.moderator, displayName: 'Модератор' });
  const employer = await factories.createEmployer({
    ...TEST_LOGINS.employer,
    displayName: 'Елена',
  });
  const worker = await seedWorker(context, {
    demoCity,
    employers,
    user: { ...TEST_LOGINS.worker, displayName: 'Марина', showPhone: true },
    category: CATEGORY.NANNY,
    profile: { point: { ...HOME_POINT, lng: 37.613 }, verified: false, now: new Date() },
    reviewCount: 6,
  });

  const vacancy = await factories.createVacancy(employer, {
    ...VACANCY_TEXTS[0],
    id: 'demo-vacancy',
    title: 'Няня для мальчика 2 лет',
    point: HOME_POINT,
    now: subtractFromNow(2 * DAY_MS),
  });
  await factories.createVacancy(employer, {
    ...VACANCY_TEXTS[2],
    id: 'demo-paused-vacancy',
    status: VACANCY_STATUS.PAUSED,
    point: HOME_POINT,
    now: subtractFromNow(12 * DAY_MS),
  });

  const nannies = workers.filter(({ profile }) => profile.categories.includes(CATEGORY.NANNY));
  const applicants = [worker, ...nannies].slice(0, RESPONSES.length);
  await seedResponses(
    context,
    vacancy,
    RESPONSES.map(([status, message], index) => ({ worker: applicants[index], status, message })),
  );
  const otherVacancy = vacancies.find(({ category }) => category === CATEGORY.NANNY);
  await seedResponses(context, otherVacancy, [{ worker, status: RESPONSE_STATUS.VIEWED }]);
  await seedConversations(factories, { employer, worker, otherWorker: applicants[3], vacancy });
  await seedNotifications(context.db, { employer, worker, vacancy, applicants });
}
