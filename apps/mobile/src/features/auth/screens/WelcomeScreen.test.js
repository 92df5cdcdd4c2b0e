import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { WelcomeScreen } from './WelcomeScreen.js';

const renderWelcome = (options) => renderScreen(WelcomeScreen, { user: null, ...options });

async function submitForm(contact, { acceptsAll = true } = {}) {
  await fireEventAsync.changeText(screen.getByLabelText('Телефон или почта'), contact);
  const checkboxes = screen.getAllByRole('checkbox');
  for (const checkbox of acceptsAll ? checkboxes : [checkboxes[0]]) {
    await fireEventAsync.press(checkbox);
  }
  await fireEventAsync.press(screen.getByRole('button', { name: 'Получить код' }));
}

it('requests no code until both consents are ticked', async () => {
  const requestCode = jest.fn();
  await renderWelcome({ callables: { requestCode } });

  await submitForm('user@example.com', { acceptsAll: false });

  expect(await screen.findByText('Отметьте, чтобы продолжить')).toBeOnTheScreen();
  expect(requestCode).not.toHaveBeenCalled();
});

it('names the problem with an unreadable contact and keeps it', async () => {
  await renderWelcome();

  await submitForm('12345');

  expect(await screen.findByText(/Введите один номер/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12345')).toBeOnTheScreen();
});

it('opens the code entry when a code was sent moments ago', async () => {
  const retryAt = Date.now() + 30_000;
  function requestCode() {
    throw new DomainError(ERROR_CODE.CODE_RESEND_TOO_SOON, { retryAt });
  }
  const { onNavigate } = await renderWelcome({ callables: { requestCode } });

  await submitForm('8 916 123-45-67');

  const expectedParams = { contact: { kind: 'phone', value: '+79161234567' }, resendAt: retryAt };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('CodeEntry', expectedParams));
});

it('switches the language before sign-in', async () => {
  await renderWelcome();

  await fireEventAsync.press(screen.getByRole('button', { name: 'English' }));

  expect(await screen.findByRole('button', { name: 'Get a code' })).toBeOnTheScreen();
});
