import { getCity } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent } from '@testing-library/react-native';

import { LocationField } from './LocationField.js';

async function renderField({ point = null, position = null } = {}) {
  const onChangePoint = jest.fn();
  await renderScreen(
    <LocationField
      city={getCity('moscow')}
      point={point}
      address=""
      onChangePoint={onChangePoint}
    />,
    { adapters: { location: { getPosition: async () => position } } },
  );
  return onChangePoint;
}

async function pressButtons(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

test('pins the device’s position with one press, rounded to 3 decimals', async () => {
  const onChangePoint = await renderField({ position: { lat: 55.75849, lng: 37.61251 } });
  await pressButtons('Я сейчас здесь');
  expect(onChangePoint).toHaveBeenCalledWith({ lat: 55.758, lng: 37.613 });
});

test('explains a missing fix and sets no pin', async () => {
  const onChangePoint = await renderField();
  await pressButtons('Я сейчас здесь');
  expect(await screen.findByText(/Не удалось определить, где вы/)).toBeOnTheScreen();
  expect(onChangePoint).not.toHaveBeenCalled();
});

test('moves a pin to the device’s position in the picker', async () => {
  const onChangePoint = await renderField({
    point: { lat: 55.7, lng: 37.6 },
    position: { lat: 55.75849, lng: 37.61251 },
  });
  await pressButtons('Изменить место', 'Я сейчас здесь', 'Выбрать это место');
  expect(onChangePoint).toHaveBeenCalledWith({ lat: 55.758, lng: 37.613 });
});

test('has nothing to confirm in the picker until a point is chosen', async () => {
  await renderField();
  await pressButtons('Отметить на карте');
  expect(await screen.findByRole('button', { name: 'Выбрать это место' })).toBeDisabled();
});

test('warns about a pin in another city', async () => {
  await renderField({ point: { lat: 59.939, lng: 30.314 } });
  expect(screen.getByText(/от центра города Москва/)).toBeOnTheScreen();
});
