import { useQuery } from '@tanstack/react-query';

import { useMembership } from './useSession';
import { SECOND_MS } from '../../core/durations';
import { callServer } from '../services/callService';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Whether the server still migrates this workspace's documents. Once false, it is not asked again. */
export function useIsMigrating(): boolean {
  const { workspaceId } = useMembership();
  const { data } = useQuery({
    queryKey: ['migrationStatus', workspaceId],
    queryFn: () => callServer('getMigrationStatus', { workspaceId }),
    staleTime: Infinity,
    gcTime: Infinity,
    refetchInterval: ({ state }) => (state.data?.isMigrating === false ? false : POLL_INTERVAL_MS),
  });
  return data?.isMigrating === true;
}
