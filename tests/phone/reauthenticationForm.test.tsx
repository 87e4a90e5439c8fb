import '../../src/locales/i18n';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../core/durations';
import { AppError } from '../../core/errors';
import { AppPartsContext } from '../../src/hooks/useAppParts';
import { SessionContext } from '../../src/hooks/useSession';
import { ReauthenticationForm } from '../../src/screens/auth/ReauthenticationForm';
import { signInWithToken } from '../../src/services/authService';
import { callServer } from '../../src/services/callService';
import { useSessionStore } from '../../src/stores/sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('../../src/services/authService', () => ({ signInWithToken: jest.fn() }));
jest.mock('../../src/services/callService', () => ({ callServer: jest.fn() }));
jest.useFakeTimers();

const EMAIL = 'dana@example.com';
const onConfirmed = jest.fn();

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(10);
}

async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(10);
}

beforeEach(async () => {
  jest.clearAllMocks();
  useSessionStore.setState({ signedInAt: 1000, codeRequest: null });
  jest
    .mocked(signInWithToken)
    .mockImplementation(async () => useSessionStore.setState({ signedInAt: 2000 }));
  jest.mocked(callServer).mockResolvedValue({ token: 'custom-token' });
  render(
    <AppPartsContext value={{ crashReporter: { reportError: jest.fn() } }}>
      <SessionContext value={{ user: { email: EMAIL } }}>
        <QueryClientProvider
          client={new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } })}
        >
          <ReauthenticationForm onConfirmed={onConfirmed} />
        </QueryClientProvider>
      </SessionContext>
    </AppPartsContext>,
  );
  await pressButton('Send code');
});

it('submits an autofilled code without a further tap', async () => {
  await enterText('Six-digit code', '123456');

  expect(callServer).toHaveBeenLastCalledWith('verifyCode', { email: EMAIL, code: '123456' });
  expect(onConfirmed).toHaveBeenCalledTimes(1);
});

it('keeps the code for Retry when the server is unreachable', async () => {
  jest.mocked(callServer).mockRejectedValueOnce(new AppError('connection_needed'));
  await enterText('Six-digit code', '123456');
  expect(screen.getByText('Connection needed')).toBeTruthy();

  await pressButton('Retry');

  expect(onConfirmed).toHaveBeenCalledTimes(1);
});

it('counts the time spent in the mail app towards the resend delay', async () => {
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  jest.setSystemTime(Date.now() + 29 * SECOND_MS);
  await advanceTime(SECOND_MS);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeTruthy();
});

it('takes the mailed link after too many wrong codes', async () => {
  jest.mocked(callServer).mockRejectedValueOnce(new AppError('code_link_required'));
  await enterText('Six-digit code', '123456');

  await enterText('Sign-in link', 'https://app.example.com/sign-in/link#email=dana&token=abc');
  await pressButton('Confirm');

  expect(callServer).toHaveBeenLastCalledWith('verifySignInLink', {
    email: EMAIL,
    linkToken: 'abc',
  });
  expect(onConfirmed).toHaveBeenCalledTimes(1);
});

it('retries an interrupted sign-in without sending the used code again', async () => {
  jest.mocked(signInWithToken).mockRejectedValueOnce(new AppError('connection_needed'));
  await enterText('Six-digit code', '123456');
  jest.mocked(callServer).mockClear();

  await pressButton('Retry');

  expect(callServer).not.toHaveBeenCalled();
  expect(onConfirmed).toHaveBeenCalledTimes(1);
});

it("leaves the code field's caret on, without which Android offers no Paste", () => {
  const { caretHidden, contextMenuHidden } = screen.getByLabelText('Six-digit code').props;
  expect(caretHidden || contextMenuHidden).toBeFalsy();
});

it('accepts a pasted code that is longer than six characters', async () => {
  expect(screen.getByLabelText('Six-digit code')).not.toHaveProp('maxLength');

  await enterText('Six-digit code', '123 456\n');

  expect(callServer).toHaveBeenLastCalledWith('verifyCode', { email: EMAIL, code: '123456' });
});
