import {
  getPrivateSectionPath,
  type PrivateSection,
  type Profile,
} from '../../../core/schemas/user';
import { subscribeToRecord } from '../../services/recordService';
import type { Loadable } from '../../types/loadable';
import { useSession } from '../useSession';
import { useSubscription } from '../useSubscription';

/** Has no `toOfflineCopy`: banking and company details must never be written to the device. */
function usePrivateSection<Section extends PrivateSection>(userId: string, section: Section) {
  const path = getPrivateSectionPath(userId, section);
  return useSubscription<Profile[Section] | null>({
    key: path,
    subscribe: (observer) => subscribeToRecord(path, observer),
  });
}

export function useProfile(): Loadable<Profile> {
  const { user } = useSession();
  const bank = usePrivateSection(user.id, 'bank');
  const company = usePrivateSection(user.id, 'company');
  return {
    data:
      bank.data === undefined || company.data === undefined
        ? undefined
        : { personal: user, bank: bank.data, company: company.data },
    error: bank.error ?? company.error,
    refetch() {
      bank.refetch();
      company.refetch();
    },
  };
}
