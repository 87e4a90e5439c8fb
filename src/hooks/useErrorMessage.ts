import { useTranslation } from 'react-i18next';

import { AppError } from '../../core/errors';
import { DeviceError } from '../device/DeviceError';
import { showToast } from '../stores/toastStore';

/** Returns the function that puts any error into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof AppError) return t(`errors.${error.code}`);
    return error instanceof DeviceError ? t(error.messageKey) : t('errors.unexpected');
  };
}

/** An `onError` handler for an action that has no form or sheet to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error));
}
