import {
  createNavigationContainerRef,
  NavigationContainer,
  NavigationIndependentTree,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Button, Screen, Sheet } from '../core/components/index.js';
import { useCloseScreen } from '../core/hooks/index.js';
import { renderScreen } from '../testing/index.js';
import { ScreenStack } from './ScreenStack.js';

const FirstScreen = () => <Screen title="Первый" />;
const SecondScreen = () => <Screen title="Второй" />;

const navigationRef = createNavigationContainerRef();

function renderStack(screens, { routeNames = Object.keys(screens), ...options } = {}) {
  const routes = routeNames.map((name) => ({ name }));
  return renderScreen(
    <NavigationIndependentTree>
      <NavigationContainer ref={navigationRef} initialState={{ routes }}>
        <ScreenStack screens={screens} />
      </NavigationContainer>
    </NavigationIndependentTree>,
    options,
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

test('a retry fetches anew the cached data that crashed a screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function ProfileScreen() {
    const { data } = useQuery({ queryKey: ['profile'], queryFn: () => ({ names: ['Анна'] }) });
    return <Screen title={data?.names.join(' ')} />;
  }
  await renderStack({ Profile: ProfileScreen }, { queryData: [[['profile'], { name: 'Анна' }]] });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Повторить' }));

  expect(await screen.findByRole('heading', { name: 'Анна' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an open sheet hides while another screen covers its own', async () => {
  const SheetScreen = () => <Sheet visible title="Фильтры" onClose={jest.fn()} />;
  const querySheet = () => screen.queryByText('Фильтры', { includeHiddenElements: true });
  await renderStack({ First: SheetScreen, Second: SecondScreen }, { routeNames: ['First'] });

  await act(async () => navigationRef.navigate('Second'));
  await waitFor(() => expect(querySheet()).toBeNull());
  await act(async () => navigationRef.goBack());

  expect(await screen.findByRole('heading', { name: 'Фильтры' })).toBeOnTheScreen();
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
