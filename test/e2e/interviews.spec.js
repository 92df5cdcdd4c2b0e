import { EMPLOYER_NAME, HIRING_FIXTURES } from './fixtures/hiring.js';
import { chooseThreadAction, getMessage, submitInvitation } from './steps/chat.js';
import { expect, test as base } from './support/index.js';

const test = base.extend(HIRING_FIXTURES);

const PLACE = 'Кофейня у вокзала';

test.beforeEach(({ factories, employer, worker }) =>
  factories.createConversation(employer, worker),
);

test('acceptance 8: an accepted invitation shows as accepted for both', async ({
  openChat,
  employer,
  worker,
  city,
}) => {
  const employerPage = await openChat(employer);
  const workerPage = await openChat(worker);

  await chooseThreadAction(employerPage, 'Пригласить на собеседование');
  await submitInvitation(employerPage, { city, place: PLACE });
  await expect(getMessage(employerPage, PLACE)).toContainText('Ждёт ответа');
  await expect(getMessage(workerPage, PLACE)).toContainText('18:30');
  await workerPage.getByRole('button', { name: 'Принять' }).click();

  await expect(getMessage(workerPage, PLACE)).toContainText('Принято');
  await expect(getMessage(employerPage, PLACE)).toContainText('Принято');

  await test.step('the worker gets the checklist and saves the interview', async () => {
    await expect(workerPage.getByText('Перед первой встречей')).toBeVisible();
    await workerPage.getByRole('button', { name: 'Добавить в календарь' }).click();
    await expect
      .poll(() => workerPage.evaluate(() => globalThis.podmogaPreview.calendarEvents))
      .toMatchObject([{ title: `Собеседование: ${EMPLOYER_NAME}`, location: PLACE }]);
  });

  await test.step('the interview is listed under My items until it is cancelled', async () => {
    await workerPage.getByRole('button', { name: 'Назад' }).click();
    await workerPage.getByRole('tab', { name: 'Моё' }).click();
    await expect(workerPage.getByText(PLACE)).toBeVisible();

    await employerPage.getByRole('button', { name: 'Отменить встречу' }).click();
    await employerPage
      .getByRole('dialog')
      .getByRole('button', { name: 'Отменить встречу' })
      .click();
    await expect(workerPage.getByText(PLACE)).toBeHidden();
  });
});

test('a past time is refused at its field', async ({ openChat, employer, city, t }) => {
  const page = await openChat(employer);

  await chooseThreadAction(page, 'Пригласить на собеседование');
  await submitInvitation(page, { city, dayOffset: 0, time: '00:00', place: PLACE });

  await expect(page.getByText(t('errors:validation.time_in_past'))).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Место' })).toHaveValue(PLACE);
});
