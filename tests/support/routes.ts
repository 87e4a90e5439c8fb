import type { RoutePlan, RouteRole } from '../../core/schemas/route';

type Assignment = [role: RouteRole, user: { userId: string }];

function toParticipants(assignments: Assignment[]) {
  return assignments.map(([role, { userId }]) => ({ userId, role }));
}

export function createSequentialStep(...assignments: Assignment[]): RoutePlan[number] {
  return { mode: 'sequential', participants: toParticipants(assignments) };
}

export function createParallelStep(...assignments: Assignment[]): RoutePlan[number] {
  return { mode: 'parallel', participants: toParticipants(assignments) };
}
