import '../../src/locales/i18n';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../core/durations';
import { AppError } from '../../core/errors';
import { AppPartsContext } from '../../src/hooks/useAppParts';
import { SessionContext } from '../../src/hooks/useSession';
import { ReauthenticationForm } from '../../src/screens/auth/ReauthenticationForm';
import { callServer } from '../../src/services/callService';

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
