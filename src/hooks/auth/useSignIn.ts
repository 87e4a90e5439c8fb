import type { CallInput } from '../../../core/contracts';
import { signInWithToken } from '../../services/authService';
import { callServer } from '../../services/callService';
import { type ActionOptions, useAction } from '../useAction';

async function signInWithCode(input: CallInput<'verifyCode'>): Promise<void> {
  await signInWithToken((await callServer('verifyCode', input)).token);
}

async function signInWithLink(input: CallInput<'verifySignInLink'>): Promise<void> {
  await signInWithToken((await callServer('verifySignInLink', input)).token);
}

export function useCodeSignIn(options: ActionOptions<CallInput<'verifyCode'>, void>) {
  return useAction(signInWithCode, options);
}

export function useLinkSignIn(onSignedIn?: () => void) {
  return useAction(signInWithLink, { onSuccess: () => onSignedIn?.() });
}
