import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { DeleteAccountScreen } from './DeleteAccountScreen.js';

it('lists only what applies to the roles of the user', async () => {
  await renderScreen(DeleteAccountScreen, { user: { roles: ['worker'] } });

  expect(screen.getByText('Анкета и отклики')).toBeOnTheScreen();
  expect(screen.queryByText('Вакансии и отклики на них')).toBeNull();
});

it('deletes the account and signs out only after the confirmation', async () => {
  const deleteAccount = jest.fn(() => null);
  const { session } = await renderScreen(DeleteAccountScreen, { callables: { deleteAccount } });

  await userEvent.press(screen.getByRole('button', { name: 'Удалить аккаунт' }));
  const confirmButton = await screen.findByRole('button', { name: 'Удалить навсегда' });
  expect(deleteAccount).not.toHaveBeenCalled();
  await userEvent.press(confirmButton);

  await waitFor(() => expect(session.signOut).toHaveBeenCalledWith('deleted'));
  expect(deleteAccount).toHaveBeenCalledTimes(1);
});
