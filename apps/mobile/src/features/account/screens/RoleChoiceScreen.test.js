import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { RoleChoiceScreen } from './RoleChoiceScreen.js';

beforeEach(() =>
  renderScreen(RoleChoiceScreen, { user: { roles: [], displayName: '', cityId: null } }),
);

it('asks for a role, a name and a city', async () => {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Продолжить' }));

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

it('finds a city by a part of its name', async () => {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Город: Выберите город' }));
  await fireEventAsync.changeText(screen.getByLabelText('Название города'), 'петербург');

  await fireEventAsync.press(screen.getByRole('radio'));

  expect(await screen.findByRole('button', { name: 'Город: Санкт-Петербург' })).toBeOnTheScreen();
});
