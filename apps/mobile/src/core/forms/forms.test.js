import { yupResolver } from '@hookform/resolvers/yup';
import { createTextSchema } from '@podmoga/domain';
import { renderWithUiProviders } from '@podmoga/mobile/testing/renderWithUiProviders.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { array, object } from 'yup';

import { Button, Screen } from '../components/index.js';
import { Form, FormChips, FormTagInput, FormTextField, useFormDraft } from './index.js';

const SCHEMA = object({
  name: createTextSchema({ min: 1, max: 20 }),
  about: createTextSchema({ min: 5, max: 100 }),
  skills: array(createTextSchema({ max: 15 })),
});
const VALID_VALUES = { name: 'Галина', about: 'Няня с опытом', categories: [], skills: [] };
const CATEGORY_OPTIONS = [
  { value: 'nanny', label: 'Няня' },
  { value: 'cook', label: 'Повар' },
];

function Editor({ values, onSave }) {
  const form = useForm({
    resolver: yupResolver(SCHEMA),
    defaultValues: { ...VALID_VALUES, ...values },
  });
  const { clearDraft } = useFormDraft('profile', form);

  async function saveValues(validValues) {
    onSave?.(validValues);
    await clearDraft();
    form.reset(validValues);
  }

  return (
    <Form form={form}>
      <Screen scroll footer={<Button label="Сохранить" onPress={form.handleSubmit(saveValues)} />}>
        <FormTextField name="name" label="Имя" />
        <FormTextField name="about" label="О себе" />
        <FormChips name="categories" label="Работа" multiple options={CATEGORY_OPTIONS} />
        <FormTagInput name="skills" label="Навыки" suggestions={['Первая помощь']} maxCount={3} />
      </Screen>
    </Form>
  );
}

async function renderEditor(values) {
  const onSave = jest.fn();
  renderWithUiProviders(<Editor values={values} onSave={onSave} />);
  await act(async () => {});
  return onSave;
}

async function pressControl(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function addSkills(text) {
  await typeText('Навыки', text);
  await pressControl('button', 'Добавить');
}

beforeEach(() => AsyncStorage.clear());

describe('validation', () => {
  test('shows a translated message with its parameters', async () => {
    await renderEditor({ about: 'Да' });
    await pressControl('button', 'Сохранить');
    expect(screen.getByRole('alert')).toHaveTextContent('Напишите хотя бы 5 символов');
  });

  test('shows the error of an array item at the array field', async () => {
    await renderEditor({ skills: ['Шитьё', 'Очень длинное название навыка'] });
    await pressControl('button', 'Сохранить');
    expect(screen.getByRole('alert')).toHaveTextContent(/15/);
  });

  test('focuses the first invalid field', async () => {
    await renderEditor({ name: '', about: '' });
    const { focus } = TextInput.prototype;
    focus.mockClear();

    await pressControl('button', 'Сохранить');

    expect(focus.mock.contexts[0].props['aria-label']).toBe('Имя');
  });
});

test('FormChips toggles values of a multiple choice', async () => {
  const onSave = await renderEditor({ categories: ['nanny'] });
  await pressControl('checkbox', 'Повар');
  await pressControl('checkbox', 'Няня');
  await pressControl('button', 'Сохранить');
  expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ categories: ['cook'] }));
});

describe('FormTagInput', () => {
  test('splits typed text at commas and skips duplicates in any case', async () => {
    const onSave = await renderEditor();
    await pressControl('button', 'Первая помощь');
    await addSkills(' первая  ПОМОЩЬ, Шитьё,, шитье');
    await pressControl('button', 'Сохранить');
    expect(onSave.mock.calls[0][0].skills).toEqual(['Первая помощь', 'Шитьё']);
  });

  test('submits text that is still in the input', async () => {
    const onSave = await renderEditor();
    await typeText('Навыки', 'Шит');
    await typeText('Навыки', 'Шитьё');
    await pressControl('button', 'Сохранить');
    expect(onSave.mock.calls[0][0].skills).toEqual(['Шитьё']);
  });

  test('replaces the typed prefix with the pressed suggestion', async () => {
    const onSave = await renderEditor();
    await typeText('Навыки', 'перв');
    await pressControl('button', 'Первая помощь');
    await pressControl('button', 'Сохранить');
    expect(onSave.mock.calls[0][0].skills).toEqual(['Первая помощь']);
  });

  test('states the limit once it is reached', async () => {
    await renderEditor();
    await addSkills('Шитьё, Глажка, Выпечка');
    expect(screen.getByText('Можно выбрать не больше 3')).toBeOnTheScreen();
  });
});

describe('useFormDraft', () => {
  test('restores edits when the form mounts again', async () => {
    await renderEditor();
    await typeText('Имя', 'Әлия');
    screen.unmount();

    await renderEditor();
    expect(await screen.findByDisplayValue('Әлия')).toBeOnTheScreen();
  });

  test('restores only the fields of an outdated draft that still fit the form', async () => {
    const draft = { name: 'Әлия', about: 5, skills: 'Шитьё', removedField: true };
    await AsyncStorage.setItem('user:user1:formDraft/profile', JSON.stringify(draft));
    const onSave = await renderEditor();
    await screen.findByDisplayValue('Әлия');
    await pressControl('button', 'Сохранить');
    expect(onSave).toHaveBeenCalledWith({ ...VALID_VALUES, name: 'Әлия' });
  });

  test('stores nothing for a form that was not edited', async () => {
    await renderEditor();
    await act(async () => fireEvent(screen.getByLabelText('Имя'), 'blur'));
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('keeps no draft after a save', async () => {
    await renderEditor();
    await typeText('Имя', 'Әлия');
    await pressControl('button', 'Сохранить');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
