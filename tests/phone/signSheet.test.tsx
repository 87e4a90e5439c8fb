import '../../src/locales/i18n';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { getItemAsync } from 'expo-secure-store';

import { simulateKeyStore } from './support/keyStore';
import { ScreenHost } from './support/ScreenHost';
import { AppError } from '../../core/errors';
import { verifyDocumentSignature } from '../../core/signing/documentSignature';
import { derivePublicKey } from '../../core/signing/ed25519';
import { captureFocus } from '../../src/device/phone/captureFocus';
import { phoneKeyVault } from '../../src/device/phone/keyVault';
import { AppPartsContext } from '../../src/hooks/useAppParts';
import { useCompleteList } from '../../src/hooks/useCompleteList';
import { SessionContext } from '../../src/hooks/useSession';
import { SignSheet } from '../../src/screens/signing/SignSheet';
import { callServer } from '../../src/services/callService';
import { fetchStoredHash, hashFileBytes } from '../../src/services/fileService';

// With real timers, `findBy` and `waitFor` would time out on a busy machine.
jest.useFakeTimers();

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: () => 'request' }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('../../src/hooks/useCompleteList', () => ({ useCompleteList: jest.fn() }));
jest.mock('../../src/screens/auth/ReauthenticationForm', () => ({
  ReauthenticationForm: () => null,
}));
jest.mock('../../src/services/callService', () => ({ callServer: jest.fn() }));
jest.mock('../../src/services/fileService', () => ({
  fetchStoredHash: jest.fn(),
  hashFileBytes: jest.fn(),
}));
jest.mock('../../src/services/profileService', () => ({}));

const USER_ID = 'ada';
const SECRET_KEY = new Uint8Array(32).fill(7);
const PUBLIC_KEY = derivePublicKey(SECRET_KEY);
const SHA256 = 'a'.repeat(64);
const STATE = {
  id: 'document',
  title: 'Supply contract',
  kind: 'contract',
  round: 1,
  counterparty: null,
  initiator: { userId: 'olivia', fullName: 'Olivia Owner' },
  sender: { userId: 'olivia', fullName: 'Olivia Owner' },
  sentFile: { fileId: 'file', sha256: SHA256, pageCount: 3 },
  corruptFileId: null,
  steps: [{ participants: [{ userId: USER_ID, role: 'signer', state: 'pending' }] }],
};
const onSigned = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  simulateKeyStore();
  jest.mocked(hashFileBytes).mockResolvedValue(SHA256);
  jest.mocked(fetchStoredHash).mockResolvedValue(SHA256);
  jest.mocked(useCompleteList).mockReturnValue({ data: [] });
});

async function installKey(): Promise<void> {
  const saveKey = await phoneKeyVault.createPrompt({ id: USER_ID }).authorizeNewKey();
  await saveKey(SECRET_KEY);
  jest.mocked(useCompleteList).mockReturnValue({
    data: [{ publicKey: PUBLIC_KEY, revokedAt: null }],
  });
}

function createSheet() {
  const file = { bytes: new Uint8Array(1), sha256: SHA256, isIntact: true };
  return (
    <SignSheet
      state={STATE}
      currentState={STATE}
      file={file}
      onSigned={onSigned}
      onClose={jest.fn()}
    />
  );
}

function renderSheet({ publicKey = PUBLIC_KEY } = {}): void {
  const parts = {
    device: { keyVault: phoneKeyVault, captureFocus },
    crashReporter: { reportError: jest.fn() },
  };
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: 0 }, mutations: { gcTime: 0 } },
  });
  render(createSheet(), {
    wrapper: ({ children }) => (
      <AppPartsContext value={parts}>
        <SessionContext
          value={{
            user: { id: USER_ID, fullName: 'Ada Byron', publicKey },
            membership: { userId: USER_ID },
          }}
        >
          <QueryClientProvider client={queryClient}>
            <ScreenHost>{children}</ScreenHost>
          </QueryClientProvider>
        </SessionContext>
      </AppPartsContext>
    ),
  });
}

function findIdleSignButton() {
  return screen.findByRole('button', { name: 'Sign document', disabled: false, busy: false });
}

/** Presses Sign, and returns the request that `act` received. */
async function signAndReadRequest() {
  fireEvent.press(await findIdleSignButton());
  await waitFor(() => expect(onSigned).toHaveBeenCalled());
  return jest.mocked(callServer).mock.calls.find(([name]) => name === 'act')[1];
}

it('signs with one tap on a phone that has a passcode and no biometrics', async () => {
  await installKey();
  renderSheet();
  const request = await signAndReadRequest();
  expect(verifyDocumentSignature({ ...request, ...request.signature })).toBe(true);
});

it('creates, registers and keeps a key at the first signature', async () => {
  renderSheet({ publicKey: '' });
  const { publicKey } = (await signAndReadRequest()).signature;

  expect(callServer).toHaveBeenCalledWith('registerKey', expect.objectContaining({ publicKey }));
  expect(await phoneKeyVault.getPublicKey(USER_ID)).toBe(publicKey);
});

it('states the consent before a first signature', async () => {
  renderSheet({ publicKey: '' });
  expect(await screen.findByText(/you agree to sign electronically/)).toBeOnTheScreen();
});

it('signs with the same key after the key store has thrown once', async () => {
  await installKey();
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));
  renderSheet();
  await screen.findByText(/key could not be read/);
  expect((await signAndReadRequest()).signature.publicKey).toBe(PUBLIC_KEY);
});

it('keeps the stored key when the server refuses its replacement', async () => {
  await installKey();
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));
  jest.mocked(callServer).mockRejectedValueOnce(new AppError('recent_sign_in_required'));
  renderSheet();
  fireEvent.press(await screen.findByRole('button', { name: 'Create a new key' }));
  fireEvent.press(await findIdleSignButton());

  await screen.findByText('A new key needs an e-mail code');
  expect(await phoneKeyVault.getPublicKey(USER_ID)).toBe(PUBLIC_KEY);
});

it('sends nothing when the phone does not confirm its owner', async () => {
  await installKey();
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'unknown' });
  renderSheet();
  fireEvent.press(await findIdleSignButton());
  await screen.findByText(/could not confirm that it is you/);
  expect(callServer).not.toHaveBeenCalled();
});

it('blocks signing when the bytes no longer have the hash that was sent', async () => {
  jest.mocked(hashFileBytes).mockResolvedValue('b'.repeat(64));
  renderSheet();
  await screen.findByText('File changed; cannot sign');
  expect(screen.queryByRole('button', { name: 'Sign document' })).toBeNull();
});

it('does not say "checked just now" when the server could not check its copy', async () => {
  await installKey();
  jest.mocked(fetchStoredHash).mockRejectedValue(new AppError('connection_needed'));
  renderSheet();
  await findIdleSignButton();
  expect(screen.getByText('File hash (SHA-256)')).toBeOnTheScreen();
});
