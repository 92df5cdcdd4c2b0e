import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { CreateReportScreen } from './CreateReportScreen.js';

const TARGET = { targetType: 'message', targetId: 'm1', conversationId: 'c1' };

async function sendReport(reasonLabel, createReport) {
  await renderScreen(CreateReportScreen, { params: TARGET, callables: { createReport } });
  await fireEventAsync.press(screen.getByRole('radio', { name: reasonLabel }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Отправить жалобу' }));
}

it('sends the chosen reason with the target', async () => {
  const createReport = jest.fn();

  await sendReport('Мошенничество', createReport);

  expect(await screen.findByText('Жалоба отправлена')).toBeOnTheScreen();
  expect(createReport).toHaveBeenCalledWith({ ...TARGET, reason: 'fraud', comment: '' });
});

it('requires details for another reason', async () => {
  const createReport = jest.fn();

  await sendReport('Другое', createReport);

  expect(await screen.findByText('Заполните это поле')).toBeOnTheScreen();
  expect(createReport).not.toHaveBeenCalled();
});

it.each([
  [ERROR_CODE.ALREADY_REPORTED, /уже у модератора/],
  [ERROR_CODE.NOT_FOUND, /уже скрыта или удалена/],
  [ERROR_CODE.NETWORK, /Нет связи с сервером/],
])('explains the refusal %s', async (code, expectedText) => {
  await sendReport('Мошенничество', () => Promise.reject(new DomainError(code)));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
