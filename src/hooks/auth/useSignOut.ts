import { signOutUser } from '../../services/authService';
import { type Action, useAction } from '../useAction';
import { useErrorToast } from '../useErrorMessage';

export function useSignOut(): Action {
  return useAction(signOutUser, { needsConnection: false, onError: useErrorToast() });
}
