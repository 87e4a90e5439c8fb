import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCodeSignIn } from './useSignIn';
import { hasErrorCode, isTransientError } from '../../../core/errors';
import { parseCodeInput, SIGN_IN } from '../../../core/signIn';
import { useErrorMessage } from '../useErrorMessage';

/** The state of the code field. The last digit submits the code, and a refusal clears it. */
export function useCodeEntry(email: string) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<Error | 'incomplete' | 'clipboardEmpty'>();
  const signIn = useCodeSignIn({
    onError(error) {
      if (isTransientError(error)) return;
      setCode('');
      setFailure(error);
    },
  });

  function changeCode(nextCode: string): void {
    if (signIn.isBusy || nextCode === code) return;
    setCode(nextCode);
    setFailure(undefined);
    if (nextCode.length === SIGN_IN.codeLength) signIn.run({ email, code: nextCode });
  }

  function submitCode(): void {
    if (code.length === SIGN_IN.codeLength) signIn.run({ email, code });
    else setFailure('incomplete');
  }

  async function pasteCode(): Promise<void> {
    // A browser rejects the read when the user denies clipboard access.
    const pastedCode = parseCodeInput(await getStringAsync().catch(() => ''));
    if (pastedCode.length === SIGN_IN.codeLength) changeCode(pastedCode);
    else setFailure('clipboardEmpty');
  }

  const fieldError =
    typeof failure === 'string' ? t(`auth.code.${failure}`) : failure && getErrorMessage(failure);
  const isLinkRequired = hasErrorCode(signIn.error, 'code_link_required');
  return { code, fieldError, signIn, isLinkRequired, changeCode, submitCode, pasteCode };
}
