import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { MINUTE_MS } from '../../../core/durations';
import { isTransientError } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { callServer } from '../../services/callService';
import { clearOfflineCache, loadOfflineCopy, saveOfflineCopy } from '../../services/offlineCache';

type Plan = DocumentState['plan'];

const MAX_RETRY_COUNT = 5;

/**
 * The plan that the route editor shows; undefined while it loads. Each edit is stored on the
 * device at once, and stays there until the server has it.
 */
export function useRoutePlan({
  id: documentId,
  workspaceId,
  round,
  plan: serverPlan,
}: DocumentState) {
  // Fixed at mount, because a Send increments the round while the editor is still on screen.
  const [storageKey] = useState(`routePlan:${workspaceId}:${round}:${documentId}`);
  const [editedPlan, setEditedPlan] = useState<Plan>();
  const latestPlanRef = useRef<Plan>(undefined);
  const storedPlan = useQuery({
    queryKey: ['routePlan', storageKey],
    queryFn: () => loadOfflineCopy<Plan>(storageKey),
    staleTime: Infinity,
  });

  const { mutate: uploadPlan } = useMutation({
    async mutationFn(plan: Plan) {
      if (plan !== latestPlanRef.current) return;
      await callServer('saveRoutePlan', { requestId: randomUUID(), documentId, ...plan });
      if (plan === latestPlanRef.current) await clearOfflineCache(storageKey);
    },
    // Uploads run in order and wait for a connection, also after the screen has closed.
    scope: { id: storageKey },
    networkMode: 'online',
    gcTime: MINUTE_MS,
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  const localPlan = editedPlan ?? storedPlan.data;
  useEffect(() => {
    if (!localPlan) return;
    latestPlanRef.current = localPlan;
    void saveOfflineCopy(storageKey, localPlan);
    uploadPlan(localPlan);
  }, [localPlan, storageKey, uploadPlan]);

  return {
    plan: storedPlan.isPending ? undefined : (localPlan ?? serverPlan),
    setPlan: setEditedPlan,
  };
}
