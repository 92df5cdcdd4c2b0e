import { CONSENT_VERSIONS, DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { CodeEntryScreen } from './CodeEntryScreen.js';

const getCodeInput = () => screen.getByLabelText('Код из 6 цифр');

async function renderCodeEntry(error) {
  const verifyCode = jest.fn().mockRejectedValue(error);
  const params = { contact: { kind: 'phone', value: '+79161234567' }, resendAt: Date.now() };
  await renderScreen(CodeEntryScreen, { user: null, params, callables: { verifyCode } });
  return verifyCode;
}

it('submits a code pasted after a typed digit, with the accepted versions', async () => {
  const verifyCode = await renderCodeEntry(new DomainError(ERROR_CODE.CODE_EXPIRED));

  await fireEventAsync.changeText(getCodeInput(), '1');
  await fireEventAsync.changeText(getCodeInput(), '1047 593');

  expect(await screen.findByText(/Срок действия кода истёк/)).toBeOnTheScreen();
  expect(verifyCode.mock.calls).toEqual([
    [{ phoneOrEmail: '+79161234567', code: '047593', language: 'ru', consent: CONSENT_VERSIONS }],
  ]);
});

it('keeps the code for a retry when the server is unreachable', async () => {
  await renderCodeEntry(new DomainError(ERROR_CODE.NETWORK));

  await fireEventAsync.changeText(getCodeInput(), '047593');

  expect(await screen.findByRole('button', { name: 'Повторить' })).toBeEnabled();
  expect(getCodeInput()).toHaveDisplayValue('047593');
});
