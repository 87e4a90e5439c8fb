import { AppError } from '../errors';
import { hashText } from '../hashing';
import type { DocumentState } from '../schemas/document';
import { type RoutePlan, routePlanSchema } from '../schemas/route';

/** What the route editor edits: the steps and the deadline. */
export type Plan = DocumentState['plan'];
export type PlanStep = RoutePlan[number];
export type PlanParticipant = PlanStep['participants'][number];

export const EMPTY_STEP: PlanStep = { mode: 'sequential', participants: [] };

export function replaceItem<Item>(items: Item[], index: number, replacement: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  const moved = result.splice(fromIndex, 1);
  result.splice(toIndex, 0, ...moved);
  return result;
}

export function listPlanParticipants(steps: RoutePlan): PlanParticipant[] {
  return steps.flatMap((step) => step.participants);
}

/** Equal plans have equal hashes. Parsing restores the key order, which Firestore does not keep. */
export function hashPlan({ steps, deadline }: Plan): string {
  return hashText(JSON.stringify([routePlanSchema.parse(steps), deadline]));
}

/** Whether writing `plan`, which derives from the plans in `basePlanHashes`, loses nothing of `storedPlan`. */
export function canReplacePlan(storedPlan: Plan, plan: Plan, basePlanHashes: string[]): boolean {
  return [hashPlan(plan), ...basePlanHashes].includes(hashPlan(storedPlan));
}

/** The compare-and-swap check of a plan write. With null `basePlanHashes`, the write is unconditional. */
export function assertPlanIsCurrent(
  state: DocumentState,
  plan: Plan,
  basePlanHashes: string[] | null,
): void {
  if (basePlanHashes === null || canReplacePlan(state.plan, plan, basePlanHashes)) return;
  throw new AppError(
    'route_out_of_date',
    `The stored plan's hash ${hashPlan(state.plan)} is not in \`basePlanHashes\``,
  );
}
