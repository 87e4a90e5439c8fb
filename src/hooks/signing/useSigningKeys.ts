import { useQuery } from '@tanstack/react-query';

import { querySigningKeys } from '../../../core/queries/signing';
import { useDevice } from '../useAppParts';
import { useCompleteList } from '../useCompleteList';
import { useSession } from '../useSession';

/** Every key that the user has registered, and the public key that this device holds for them. */
export function useSigningKeys() {
  const { keyVault } = useDevice();
  const userId = useSession().user.id;
  const registeredKeys = useCompleteList(querySigningKeys({ userId }));
  const storedPublicKey = useQuery({
    queryKey: ['storedPublicKey', userId],
    queryFn: () => keyVault.getPublicKey(userId),
  });
  return { registeredKeys, storedPublicKey };
}
