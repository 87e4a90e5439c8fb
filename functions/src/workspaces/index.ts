import { answerInvitation } from './answerInvitation';
import { changeMemberRole } from './changeMemberRole';
import { createWorkspace } from './createWorkspace';
import { inviteMember } from './inviteMember';
import { leaveWorkspace } from './leaveWorkspace';
import { finishDueMemberRemovals } from './memberRemoval';
import { removeMember } from './removeMember';

export const workspaceHandlers = {
  answerInvitation,
  changeMemberRole,
  createWorkspace,
  inviteMember,
  leaveWorkspace,
  removeMember,
};
export const workspaceJobs = [finishDueMemberRemovals];
