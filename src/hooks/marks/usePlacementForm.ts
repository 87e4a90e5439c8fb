import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyPlacementEdits,
  listPlanSigners,
  type PlacementEdits,
  type PlanSigner,
} from '../../../core/engine/placements';
import { hashPlan } from '../../../core/engine/planEditing';
import type { DocumentState } from '../../../core/schemas/document';
import type { Placement } from '../../../core/schemas/signatureMark';
import { formatName } from '../../utils/formatNames';
import { useMembersById } from '../route/useMembersById';
import { useAppNavigation } from '../useAppNavigation';
import { useCall } from '../useCall';

export interface NamedSigner extends PlanSigner {
  name: string;
}

/** Edits lie over the live plan, so a save keeps what another device has changed meanwhile. */
export function usePlacementForm({ id: documentId, file, plan: storedPlan }: DocumentState) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const members = useMembersById().data;
  const [edits, setEdits] = useState<PlacementEdits>({});
  const call = useCall('saveRoutePlan', { onSuccess: () => navigation.goBack() });
  const plan = { ...storedPlan, steps: applyPlacementEdits(storedPlan.steps, edits) };
  const storedHash = hashPlan(storedPlan);
  const signers = listPlanSigners(plan.steps);

  function getSignerName({ userId, stepIndex }: PlanSigner): string {
    const member = members?.get(userId);
    const fallbackName = t(members ? 'route.formerMember' : 'common.role.signer');
    const name = member ? formatName(t, member) : fallbackName;
    const turnCount = signers.filter((signer) => signer.userId === userId).length;
    return turnCount > 1
      ? t('marks.placement.signerInStep', { name, stepNumber: stepIndex + 1 })
      : name;
  }

  function savePlan(): void {
    call.run({ documentId, ...plan, basePlanHashes: [storedHash], fileId: file?.fileId });
  }

  return {
    signers: signers.map((signer): NamedSigner => ({ ...signer, name: getSignerName(signer) })),
    hasEdits: hashPlan(plan) !== storedHash,
    setPlacement({ key }: PlanSigner, placement: Placement | null): void {
      call.reset();
      setEdits((current) => ({ ...current, [key]: placement }));
    },
    save: { ...call, run: savePlan, retry: savePlan },
  };
}
