import { useQuery } from '@tanstack/react-query';

import { callServer } from '../../services/callService';
import { useRefocusEffect } from '../useRefocusEffect';
import { useMembership } from '../useSession';

/** The current workspace's storage. The server answers only its admins. */
export function useStorageUsage() {
  const { workspaceId } = useMembership();
  const usage = useQuery({
    queryKey: ['storageUsage', workspaceId],
    queryFn: () => callServer('getStorageUsage', { workspaceId }),
  });
  useRefocusEffect(() => void usage.refetch());
  return usage;
}
