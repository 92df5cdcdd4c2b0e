import { createId } from '@podmoga/dev-seed/factories.js';
import { getMessage, openThread, sendMessage } from './steps/chat.js';
import { publishProfile } from './steps/profile.js';
import { getResult, offsetPoint } from './steps/search.js';
import { openResponses, openVacancy, publishVacancy, respondToVacancy } from './steps/vacancies.js';
import { expect, getSignInCode, test } from './support/index.js';
import { chooseRole, enterCode, requestCode } from './support/signInSteps.js';

const VACANCY_TITLE = 'Няня для Миши';
const COVER_MESSAGE = 'Живу в соседнем квартале.';

async function signUp(page, { role, name, city }) {
  const email = `${createId()}@example.com`.toLowerCase();
  await requestCode(page, email);
  await enterCode(page, await getSignInCode(email));
  await chooseRole(page, { role, name, city: { searchText: city.name, name: city.name } });
}

test('two new users go from sign-in to a conversation', async ({ city, openApp }) => {
  test.slow();
  const familyPage = await openApp({ position: city.center });
  const workerPage = await openApp({ position: offsetPoint(city.center, 2) });

  await test.step('a family signs in and publishes a vacancy', async () => {
    await signUp(familyPage, { role: 'Ищу помощника', name: 'Елена', city });
    await publishVacancy(familyPage, { title: VACANCY_TITLE });
    await familyPage.getByRole('button', { name: 'Готово' }).click();
  });

  await test.step('a worker signs in and publishes a profile', async () => {
    await signUp(workerPage, { role: 'Ищу работу', name: 'Марина', city });
    await publishProfile(workerPage);
  });

  await test.step('the worker finds the vacancy within 5 km and responds', async () => {
    await workerPage.getByRole('tab', { name: 'Поиск' }).click();
    await expect(workerPage.getByText(`${city.name} · до 5 км`)).toBeVisible();
    await expect(getResult(workerPage, VACANCY_TITLE)).toContainText('2 км');
    await openVacancy(workerPage, VACANCY_TITLE);
    await respondToVacancy(workerPage, COVER_MESSAGE);
    await workerPage.getByRole('button', { name: 'Назад' }).click();
  });

  await test.step('the family sees the response and opens the profile', async () => {
    await openResponses(familyPage);
    await expect(familyPage.getByText(COVER_MESSAGE)).toBeVisible();
    await getResult(familyPage, 'Марина').click();
    await expect(familyPage.getByRole('heading', { name: /^Марина/ })).toBeVisible();
  });

  await test.step('the two exchange messages', async () => {
    await familyPage.getByRole('button', { name: 'Написать' }).click();
    await sendMessage(familyPage, 'Когда сможете зайти?');
    await openThread(workerPage, 'Елена');
    await expect(getMessage(workerPage, 'Когда сможете зайти?')).toBeVisible();
    await sendMessage(workerPage, 'Завтра после шести.');
    await expect(getMessage(familyPage, 'Завтра после шести.')).toBeVisible();
  });
});
