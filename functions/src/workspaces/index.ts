import { answerInvitation } from './answerInvitation';
import { changeMemberRole } from './changeMemberRole';
import { createWorkspace } from './createWorkspace';
import { inviteMember } from './inviteMember';
import { leaveWorkspace } from './leaveWorkspace';
import { finishDueMemberRemovals } from './memberRemoval';
import { previewMemberRemoval } from './previewMemberRemoval';
import { removeMember } from './removeMember';

export const workspaceHandlers = {
  answerInvitation,
  changeMemberRole,
  createWorkspace,
  inviteMember,
  leaveWorkspace,
  previewMemberRemoval,
  removeMember,
};
export const workspaceJobs = [finishDueMemberRemovals];
