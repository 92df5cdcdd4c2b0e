import { renderWithUiProviders } from '@podmoga/mobile/testing/renderWithUiProviders.js';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  Avatar,
  Button,
  Card,
  Checkbox,
  IconButton,
  StarInput,
  SwitchRow,
  Text,
  TextLink,
} from './index.js';

test('Button ignores presses until its async handler settles', async () => {
  let finishSave;
  const save = jest.fn(() => new Promise((resolve) => (finishSave = resolve)));
  renderWithUiProviders(<Button label="Сохранить" onPress={save} />);
  const button = screen.getByRole('button', { name: 'Сохранить' });

  fireEvent.press(button);
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(async () => finishSave());
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(2);
});

test('IconButton includes its count in its name', async () => {
  renderWithUiProviders(
    <IconButton icon="options" label="Фильтры" count={2} onPress={jest.fn()} />,
  );
  expect(await screen.findByRole('button', { name: 'Фильтры: 2' })).toBeOnTheScreen();
});

test('Card keeps its corner control outside its own button', () => {
  const heart = <IconButton icon="heart" label="В избранное" onPress={jest.fn()} />;
  renderWithUiProviders(
    <Card onPress={jest.fn()} corner={heart}>
      <Text>Марина</Text>
    </Card>,
  );
  const card = screen.getByRole('button', { name: 'Марина' });

  expect(screen.getByRole('button', { name: 'В избранное' })).toBeOnTheScreen();
  expect(within(card).queryByLabelText('В избранное')).toBeNull();
});

test('Checkbox stays unchanged when a link in its label is pressed', () => {
  const onChange = jest.fn();
  const openTerms = jest.fn();
  renderWithUiProviders(
    <Checkbox label="Принимаю правила" checked={false} onChange={onChange}>
      Принимаю <TextLink onPress={openTerms}>правила</TextLink>
    </Checkbox>,
  );

  fireEvent.press(screen.getByRole('link', { name: 'правила' }));

  expect(openTerms).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test('SwitchRow toggles when its title is pressed', () => {
  const onValueChange = jest.fn();
  renderWithUiProviders(<SwitchRow title="Срочно" value={false} onValueChange={onValueChange} />);
  fireEvent.press(screen.getByText('Срочно'));
  expect(onValueChange).toHaveBeenCalledWith(true);
});

test('StarInput reports the pressed rating', () => {
  const onChange = jest.fn();
  renderWithUiProviders(<StarInput value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name: 'Оценка 4 из 5' }));
  expect(onChange).toHaveBeenCalledWith(4);
});

test.each([
  ['Әлия нурланова', 'ӘН'],
  ['🙂 Мария', 'М'],
])('Avatar without a photo shows the initials of %s', (name, expectedInitials) => {
  renderWithUiProviders(<Avatar name={name} />);
  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('Avatar whose photo failed to load', () => {
  const queryImage = () => screen.UNSAFE_queryByType(Image);

  beforeEach(() => {
    onlineManager.setOnline(false);
    renderWithUiProviders(<Avatar uri="https://images.test/1" name="Мария" />);
    act(() => queryImage().props.onError());
  });

  afterEach(() => act(() => onlineManager.setOnline(true)));

  test('shows the initials', () => {
    expect(screen.getByText('М', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('loads it again when the network returns', () => {
    act(() => onlineManager.setOnline(true));
    expect(queryImage().props.source).toEqual({ uri: 'https://images.test/1' });
  });

  test('loads another uri', () => {
    screen.rerender(<Avatar uri="https://images.test/2" name="Мария" />);
    expect(queryImage().props.source).toEqual({ uri: 'https://images.test/2' });
  });
});
