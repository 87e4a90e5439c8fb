import type { User } from '../../../core/schemas/user';
import { updateRecord } from '../../services/recordService';
import { type Action, useAction } from '../useAction';
import { useErrorToast } from '../useErrorMessage';
import { useSession } from '../useSession';

type UserSettings = Partial<Pick<User, 'language' | 'emailNoticesEnabled'>>;

/** These settings are stored on the server, because mail follows them. */
export function useUserSettingsUpdate(): Action<UserSettings> {
  const { user } = useSession();
  return useAction((settings: UserSettings) => updateRecord(`users/${user.id}`, settings), {
    onError: useErrorToast(),
  });
}
