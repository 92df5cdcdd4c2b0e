import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { LinkContactScreen } from './LinkContactScreen.js';

afterEach(() => jest.restoreAllMocks());

it("returns from the code to the typed contact on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const callables = { requestCode: jest.fn() };
  await renderScreen(LinkContactScreen, { params: { kind: 'email' }, callables });
  await fireEventAsync.changeText(screen.getByDisplayValue(''), 'new@example.com');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Получить код' }));
  await screen.findByLabelText('Код из 6 цифр');
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => expect(handleBackPress()).toBe(true));

  expect(screen.getByDisplayValue('new@example.com')).toBeOnTheScreen();
});
