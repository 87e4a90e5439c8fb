import { stageAbsenceChange } from './absenceChanges';
import { assertDelegateAllowed, findCurrentAbsence } from '../../../core/engine/delegation';
import { assertThat } from '../../../core/errors';
import type { CallHandler } from '../server/context';
import { requireColleague, requireMembership } from '../workspaces/memberships';

export const setAbsence: CallHandler<'setAbsence'> = async (context) => {
  const { workspaceId, deputyId, until } = context.input;
  const now = context.clock.now();
  const member = await requireMembership(context, workspaceId);
  assertThat(
    until > now,
    'absence_in_past',
    `\`until\` ${until} is not after the current time ${now}`,
  );
  const deputy = await requireColleague(context, workspaceId, deputyId);
  assertDelegateAllowed(deputy, [member.userId], now);

  const current = findCurrentAbsence(member, now);
  const startedAt = current?.deputyId === deputyId ? current.startedAt : now;
  stageAbsenceChange(context, { ...member, absence: { deputyId, startedAt, until } });
};
