import { NavigationContainer, NavigationIndependentTree } from '@react-navigation/native';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Button, Screen } from '../core/components/index.js';
import { useCloseScreen } from '../core/hooks/index.js';
import { renderScreen } from '../testing/index.js';
import { ScreenStack } from './ScreenStack.js';

const FirstScreen = () => <Screen title="Первый" />;
const SecondScreen = () => <Screen title="Второй" />;

function renderStack(screens) {
  const routes = Object.keys(screens).map((name) => ({ name }));
  return renderScreen(
    <NavigationIndependentTree>
      <NavigationContainer initialState={{ routes }}>
        <ScreenStack screens={screens} />
      </NavigationContainer>
    </NavigationIndependentTree>,
  );
}

test('a screen that crashes keeps its way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenScreen() {
    throw new Error('The screen cannot render');
  }
  await renderStack({ First: FirstScreen, Broken: BrokenScreen });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Назад' }));

  expect(screen.getByRole('heading', { name: 'Первый' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a request that ends after the user has left closes no other screen', async () => {
  let finishRequest;
  const request = new Promise((resolve) => {
    finishRequest = resolve;
  });
  function EditorScreen() {
    const closeScreen = useCloseScreen();
    return (
      <Screen
        footer={
          <Button
            label="Сохранить"
            onPress={() => {
              request.then(closeScreen);
            }}
          />
        }
      />
    );
  }
  await renderStack({ First: FirstScreen, Second: SecondScreen, Editor: EditorScreen });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Сохранить' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Назад' }));

  await act(async () => finishRequest());

  expect(screen.getByRole('heading', { name: 'Второй' })).toBeOnTheScreen();
});
