import type { RoutePlan } from '../schemas/route';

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
