import { answerInvitation } from './answerInvitation';
import { createWorkspace } from './createWorkspace';
import { inviteMember } from './inviteMember';

export const workspaceHandlers = { answerInvitation, createWorkspace, inviteMember };
export const workspaceJobs = [];
