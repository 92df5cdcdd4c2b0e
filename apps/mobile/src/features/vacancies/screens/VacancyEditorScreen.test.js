import { getCity, getCityDate } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { VacancyEditorScreen } from './VacancyEditorScreen.js';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('names the missing fields instead of opening the preview', async () => {
  await renderScreen(VacancyEditorScreen);

  pressButton('Просмотр');

  expect(await screen.findByText('Напишите хотя бы 30 символов')).toBeOnTheScreen();
  expect(screen.getByText('Отметьте место на карте или введите адрес')).toBeOnTheScreen();
  expect(screen.queryByText('Так увидят помощники')).toBeNull();
});

it('fills the text and the schedule from a template', async () => {
  await renderScreen(VacancyEditorScreen);

  fireEvent.press(screen.getByRole('radio', { name: 'Сиделка' }));
  pressButton('Шаблон: Сиделка с проживанием');

  expect(await screen.findByDisplayValue('Сиделка с проживанием')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Вахта' })).toBeChecked();
});

it('empties the pay when the new city has another currency', async () => {
  await renderScreen(VacancyEditorScreen);
  fireEvent.changeText(screen.getByLabelText('Оплата'), '600');

  pressButton('Город: Москва');
  fireEvent.changeText(await screen.findByPlaceholderText('Название города'), 'Алматы');
  fireEvent.press(screen.getByRole('radio', { name: /^Алматы/ }));

  expect(await screen.findByText(/другая валюта/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Оплата', { hidden: true })).toHaveDisplayValue('');
});

it('hints at requirements on the worker', async () => {
  await renderScreen(VacancyEditorScreen);
  fireEvent.changeText(screen.getByLabelText('Название'), 'Нужна женщина до 45 лет');
  expect(await screen.findByText(/требования к полу и к возрасту$/)).toBeOnTheScreen();
});

it('asks before a template replaces typed text', async () => {
  await renderScreen(VacancyEditorScreen);
  fireEvent.changeText(screen.getByLabelText('Название'), 'Няня на лето');

  fireEvent.press(screen.getByRole('radio', { name: 'Няня' }));
  pressButton('Шаблон: Няня на полный день');

  expect(await screen.findByText('Заменить ваш текст шаблоном?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Няня на лето', { hidden: true })).toBeOnTheScreen();
});

it('offers the templates of the category that it is opened with', async () => {
  await renderScreen(VacancyEditorScreen, { params: { category: 'carer' } });

  expect(screen.getByRole('radio', { name: 'Сиделка' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Шаблон: Сиделка с проживанием' })).toBeOnTheScreen();
});

it("offers start dates from the city's today, and shows the chosen one", async () => {
  const DateTimePicker = jest.fn(() => null);
  await renderScreen(VacancyEditorScreen, { adapters: { DateTimePicker } });

  pressButton(/^Дата начала/);
  const [{ min, onConfirm }] = DateTimePicker.mock.lastCall;
  await act(async () => onConfirm('2099-02-02'));

  expect(min).toBe(getCityDate(getCity('moscow'), Date.now()));
  expect(screen.getByRole('button', { name: /^Дата начала.*2 февраля 2099/ })).toBeOnTheScreen();
});

describe('with Firestore unreachable', () => {
  async function failToSave() {
    const { storage } = await renderScreen(VacancyEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Название'), 'Няня на лето');
    pressButton('В черновики');
    await screen.findByText(/^Нет связи с сервером/);
    return storage;
  }

  it('says so and keeps the typed text', async () => {
    await failToSave();
    expect(screen.getByLabelText('Название')).toHaveDisplayValue('Няня на лето');
  });

  it("keeps the text and the vacancy's id for a retry after a restart", async () => {
    const storage = await failToSave();
    expect(await storage.getItem('formDraft/vacancy/new')).toMatchObject({
      id: expect.any(String),
      title: 'Няня на лето',
    });
  });
});
