import { createTestAdapters } from '@podmoga/mobile/testing/createTestAdapters.js';
import { renderWithUiProviders } from '@podmoga/mobile/testing/renderWithUiProviders.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { AdaptersProvider } from '../adapters/index.js';
import { DateField } from './index.js';

function renderDateField(props) {
  const onChange = jest.fn();
  renderWithUiProviders(
    <AdaptersProvider adapters={createTestAdapters()}>
      <DateField label="Начало" onChange={onChange} {...props} />
    </AdaptersProvider>,
  );
  return onChange;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('opens the picker at the earliest allowed date when the value is before it', async () => {
  const onChange = renderDateField({ value: '2020-03-01', min: '2020-04-01' });
  await pressButton('Начало: 1 марта 2020');
  await pressButton('Готово');
  expect(onChange).toHaveBeenCalledWith('2020-04-01');
});

test('clears an optional date', async () => {
  const onChange = renderDateField({ value: '2020-03-01', optional: true });
  await pressButton('Очистить');
  expect(onChange).toHaveBeenCalledWith(null);
});

test('offers noon when no time is chosen', async () => {
  const onChange = renderDateField({ mode: 'time', value: null });
  await pressButton('Начало: Выбрать');
  await pressButton('Готово');
  expect(onChange).toHaveBeenCalledWith('12:00');
});
