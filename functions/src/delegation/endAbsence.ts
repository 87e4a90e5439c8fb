import { stageAbsenceChange } from './absenceChanges';
import type { CallHandler } from '../server/context';
import { requireMembership } from '../workspaces/memberships';

export const endAbsence: CallHandler<'endAbsence'> = async (context) => {
  const member = await requireMembership(context, context.input.workspaceId);
  if (member.absence) stageAbsenceChange(context, { ...member, absence: null });
};
