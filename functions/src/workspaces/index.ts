import { answerInvitation } from './answerInvitation';
import { changeMemberRole } from './changeMemberRole';
import { createWorkspace } from './createWorkspace';
import { deleteWorkspace, finishDueWorkspaceDeletions } from './deleteWorkspace';
import { findMigratedFormerMembers } from './findMigratedFormerMembers';
import { inviteMember } from './inviteMember';
import { leaveWorkspace } from './leaveWorkspace';
import { finishDueMemberRemovals } from './memberRemoval';
import { previewMemberRemoval } from './previewMemberRemoval';
import { removeMember } from './removeMember';
import { renameWorkspace } from './renameWorkspace';
import { processDueSuccessions } from './succession';
import { transferDocuments } from './transferDocuments';

export const workspaceHandlers = {
  answerInvitation,
  changeMemberRole,
  createWorkspace,
  deleteWorkspace,
  inviteMember,
  leaveWorkspace,
  previewMemberRemoval,
  removeMember,
  renameWorkspace,
  transferDocuments,
};
export const workspaceJobs = [
  findMigratedFormerMembers,
  finishDueMemberRemovals,
  finishDueWorkspaceDeletions,
  processDueSuccessions,
];
