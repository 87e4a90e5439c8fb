import { signOutUser } from '../../services/authService';
import { type Action, useAction } from '../useAction';

export function useSignOut(): Action {
  return useAction(signOutUser, { needsConnection: false });
}
