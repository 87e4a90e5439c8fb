import { hasErrorCode } from '../../../core/errors';
import { getLanguage } from '../../locales/i18n';
import { callServer } from '../../services/callService';
import { type Action, useAction } from '../useAction';

async function requestCode(email: string): Promise<void> {
  try {
    await callServer('requestCode', { email, language: getLanguage() });
  } catch (error) {
    // The code of a moment ago is still valid, so the user can go on and enter it.
    if (!hasErrorCode(error, 'code_resend_too_soon')) throw error;
  }
}

/** Mails a sign-in code to the address that `run` receives. */
export function useCodeRequest(onSent: (email: string) => void): Action<string> {
  return useAction(requestCode, { onSuccess: (_output, email) => onSent(email) });
}
