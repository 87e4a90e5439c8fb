import { useQuery } from '@tanstack/react-query';

import type { MemberScope } from '../../../core/queries/inbox';
import { callServer } from '../../services/callService';

/** What an admin should know before removing someone. */
export function useRemovalPreview({ workspaceId, userId }: MemberScope) {
  return useQuery({
    queryKey: ['removalPreview', workspaceId, userId],
    queryFn: () => callServer('previewMemberRemoval', { workspaceId, userId }),
  });
}
