import { useRef } from 'react';

import type { CallInput } from '../../../core/contracts';
import { signInWithToken } from '../../services/authService';
import { callServer } from '../../services/callService';
import { useSessionStore } from '../../stores/sessionStore';
import { type ActionOptions, useAction } from '../useAction';

function useSignIn<Input>(
  requestToken: (input: Input) => Promise<{ token: string }>,
  options?: ActionOptions<Input, void>,
) {
  // A code or link works once, so a retry continues with the token that it has already given.
  const unusedTokenRef = useRef<string>(null);
  return useAction(async (input: Input) => {
    unusedTokenRef.current ??= (await requestToken(input)).token;
    await signInWithToken(unusedTokenRef.current);
    unusedTokenRef.current = null;
    useSessionStore.setState({ codeRequest: null });
  }, options);
}

export function useCodeSignIn(options: ActionOptions<CallInput<'verifyCode'>, void>) {
  return useSignIn((input) => callServer('verifyCode', input), options);
}

export function useLinkSignIn(options: ActionOptions<CallInput<'verifySignInLink'>, void> = {}) {
  return useSignIn((input) => callServer('verifySignInLink', input), options);
}
