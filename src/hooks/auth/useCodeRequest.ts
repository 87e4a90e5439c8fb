import { hasErrorCode } from '../../../core/errors';
import { getLanguage } from '../../locales/i18n';
import { callServer } from '../../services/callService';
import { useSessionStore } from '../../stores/sessionStore';
import { type Action, useAction } from '../useAction';

async function requestCode(email: string): Promise<void> {
  try {
    await callServer('requestCode', { email, language: getLanguage() });
  } catch (error) {
    // The server gives this refusal only after it has mailed a code, which the user can enter.
    if (!hasErrorCode(error, 'code_resend_too_soon')) throw error;
  }
  useSessionStore.setState({ codeRequest: { email, requestedAt: Date.now() } });
}

/** Mails a sign-in code to the address that `run` receives. */
export function useCodeRequest(onSent: (email: string) => void): Action<string> {
  return useAction(requestCode, { onSuccess: (_output, email) => onSent(email) });
}
