import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderWithUiProviders } from '@podmoga/mobile/testing/renderWithUiProviders.js';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  ActionSheet,
  Button,
  ImageViewer,
  Sheet,
  useConfirm,
  useDisclosure,
  useToast,
} from './index.js';

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  async function askToDelete() {
    onAnswer(await confirm({ title: 'Удалить вакансию?', confirmLabel: 'Да' }));
  }
  return <Button label="Удалить" onPress={askToDelete} />;
}

function Menu({ onEdit }) {
  const { open, sheetProps } = useDisclosure();
  return (
    <>
      <Button label="Ещё" onPress={open} />
      <ActionSheet {...sheetProps} actions={[false, { label: 'Изменить', onPress: onEdit }]} />
    </>
  );
}

function FailingButton() {
  const toast = useToast();
  const error = new DomainError(ERROR_CODE.NETWORK);
  return <Button label="Сохранить" onPress={() => toast.showError(error)} />;
}

async function advanceTime(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function pressSystemBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useConfirm', () => {
  test.each([
    ['Да', true],
    ['Отмена', false],
  ])('resolves after %s with %s', async (buttonName, expectedAnswer) => {
    const onAnswer = jest.fn();
    renderWithUiProviders(<DeleteButton onAnswer={onAnswer} />);
    await pressButton('Удалить');
    await pressButton(buttonName);
    expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
  });

  test('treats the system back button as a refusal', async () => {
    const onAnswer = jest.fn();
    renderWithUiProviders(<DeleteButton onAnswer={onAnswer} />);
    await pressButton('Удалить');
    await pressSystemBack();
    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test('presents its dialog from inside an open sheet', async () => {
    renderWithUiProviders(
      <Sheet visible title="Вакансия" onClose={jest.fn()}>
        <DeleteButton onAnswer={jest.fn()} />
      </Sheet>,
    );
    await pressButton('Удалить');
    const [sheetModal] = screen.UNSAFE_getAllByType(Modal);
    expect(within(sheetModal).getByText('Удалить вакансию?')).toBeOnTheScreen();
  });
});

describe('ActionSheet', () => {
  test('runs the chosen action only after it has hidden', async () => {
    const onEdit = jest.fn();
    renderWithUiProviders(<Menu onEdit={onEdit} />);
    await pressButton('Ещё');

    fireEvent.press(screen.getByRole('button', { name: 'Изменить' }));
    expect(onEdit).not.toHaveBeenCalled();

    await advanceTime();
    expect(onEdit).toHaveBeenCalledTimes(1);
  });

  test('closes on the system back button without running an action', async () => {
    const onEdit = jest.fn();
    renderWithUiProviders(<Menu onEdit={onEdit} />);
    await pressButton('Ещё');
    await pressSystemBack();

    expect(screen.queryByText('Изменить')).toBeNull();
    expect(onEdit).not.toHaveBeenCalled();
  });
});

test('useToast shows a translated error and then removes it', async () => {
  renderWithUiProviders(<FailingButton />);
  await pressButton('Сохранить');
  expect(screen.getByText(/Нет связи с сервером/)).toBeOnTheScreen();

  await advanceTime(10_000);
  expect(screen.queryByText(/Нет связи с сервером/)).toBeNull();
});

test('ImageViewer closes from its close button', async () => {
  const onClose = jest.fn();
  renderWithUiProviders(
    <ImageViewer visible uri="file:///diploma.jpg" title="Диплом" onClose={onClose} />,
  );
  await pressButton('Закрыть');
  expect(onClose).toHaveBeenCalled();
});
