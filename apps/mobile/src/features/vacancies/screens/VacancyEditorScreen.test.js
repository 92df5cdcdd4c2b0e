import { getCity, getCityDate } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createVacancy } from '../testing/createVacancy.js';
import { VacancyEditorScreen } from './VacancyEditorScreen.js';

async function renderEditor(options) {
  const rendered = await renderScreen(VacancyEditorScreen, options);
  await screen.findByLabelText('Название');
  return rendered;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('names the missing fields instead of opening the preview', async () => {
  await renderEditor();

  pressButton('Просмотр');

  expect(await screen.findByText('Напишите хотя бы 30 символов')).toBeOnTheScreen();
  expect(screen.getByText('Отметьте место на карте или введите адрес')).toBeOnTheScreen();
  expect(screen.queryByText('Так увидят помощники')).toBeNull();
});

it('fills the text and the schedule from a template', async () => {
  await renderEditor();

  fireEvent.press(screen.getByRole('radio', { name: 'Сиделка' }));
  pressButton('Шаблон: Сиделка с проживанием');

  expect(await screen.findByDisplayValue('Сиделка с проживанием')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Вахта' })).toBeChecked();
});

it('empties the pay when the new city has another currency', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Оплата'), '600');

  pressButton('Город: Москва');
  fireEvent.changeText(await screen.findByPlaceholderText('Название города'), 'Алматы');
  fireEvent.press(screen.getByRole('radio', { name: /^Алматы/ }));

  expect(await screen.findByText(/другая валюта/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Оплата', { hidden: true })).toHaveDisplayValue('');
});

it('hints at requirements on the worker', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Название'), 'Нужна женщина до 45 лет');
  expect(await screen.findByText(/требования к полу и к возрасту$/)).toBeOnTheScreen();
});

it('asks before a template replaces typed text', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Название'), 'Няня на лето');

  fireEvent.press(screen.getByRole('radio', { name: 'Няня' }));
  pressButton('Шаблон: Няня на полный день');

  expect(await screen.findByText('Заменить ваш текст шаблоном?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Няня на лето', { hidden: true })).toBeOnTheScreen();
});

it('offers the templates of the category that it is opened with', async () => {
  await renderEditor({ params: { category: 'carer' } });

  expect(screen.getByRole('radio', { name: 'Сиделка' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Шаблон: Сиделка с проживанием' })).toBeOnTheScreen();
});

it("offers start dates from the city's today, and shows the chosen one", async () => {
  const DateTimePicker = jest.fn(() => null);
  await renderEditor({ adapters: { DateTimePicker } });

  pressButton(/^Дата начала/);
  const [{ min, onConfirm }] = DateTimePicker.mock.lastCall;
  await act(async () => onConfirm('2099-02-02'));

  expect(min).toBe(getCityDate(getCity('moscow'), Date.now()));
  expect(screen.getByRole('button', { name: /^Дата начала.*2 февраля 2099/ })).toBeOnTheScreen();
});

describe('with Firestore unreachable', () => {
  async function failToSave() {
    const { storage } = await renderEditor();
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
    const id = await storage.getItem('newVacancyId');
    expect(await storage.getItem(`formDraft/vacancy/${id}`)).toMatchObject({
      id,
      title: 'Няня на лето',
    });
  });
});

describe('after an interrupted first save', () => {
  const storedValues = { newVacancyId: 'v1', 'formDraft/vacancy/v1': { title: 'Няня на лето' } };

  function renderStoredDraft() {
    const emptyDraft = {
      ...createVacancy({ status: 'draft', title: '' }),
      point: null,
      address: '',
    };
    return renderEditor({
      params: { vacancyId: 'v1' },
      queryData: [[['vacancy', 'v1', 'editable'], emptyDraft]],
      storedValues,
    });
  }

  async function discardRestoredText() {
    fireEvent.press(await screen.findByRole('button', { name: /Сбросить/ }));
    await screen.findByText('Сбросить введённое?');
    // The banner's action has the same label as the dialog's button, which is rendered last.
    fireEvent.press(screen.getAllByRole('button', { name: 'Сбросить' }).at(-1));
    await waitFor(() => expect(screen.getByLabelText('Название')).toHaveDisplayValue(''));
  }

  it('restores the typed text in the stored draft', async () => {
    await renderStoredDraft();

    expect(await screen.findByDisplayValue('Няня на лето')).toBeOnTheScreen();
  });

  it('starts again under another id when restored text is discarded', async () => {
    const { storage } = await renderEditor({ storedValues });

    await discardRestoredText();

    expect(await storage.getItem('newVacancyId')).not.toBe('v1');
    expect(await storage.getItem('formDraft/vacancy/v1')).toBeNull();
  });

  it('gives the next vacancy another id when text is discarded in the stored draft', async () => {
    const { storage } = await renderStoredDraft();

    await discardRestoredText();

    expect(await storage.getItem('newVacancyId')).not.toBe('v1');
  });
});
