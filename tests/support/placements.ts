import type { PlanStep } from '../../core/engine/planEditing';
import type { Placement } from '../../core/schemas/signatureMark';

export const PLACEMENT: Placement = { page: 1, x: 0.1, y: 0.7, width: 0.3, height: 0.08 };

/** A step of one signer, whose box is `PLACEMENT` with `changes`. */
export function createPlacedStep(
  { userId }: { userId: string },
  changes: Partial<Placement> = {},
): PlanStep {
  const placement = { ...PLACEMENT, ...changes };
  return { mode: 'sequential', participants: [{ userId, role: 'signer', placement }] };
}
