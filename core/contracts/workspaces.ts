import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { emailSchema, idSchema, nameSchema } from '../schemas/fields';
import { workspaceRoleSchema } from '../schemas/workspace';

const workspaceId = idSchema;

export const workspaceContracts = {
  createWorkspace: defineContract('mutation', { name: nameSchema }, z.object({ workspaceId })),
  inviteMember: defineContract(
    'mutation',
    { workspaceId, email: emailSchema, role: workspaceRoleSchema },
    noOutput,
  ),
  answerInvitation: defineContract('mutation', { workspaceId, accept: z.boolean() }, noOutput),
  changeMemberRole: defineContract(
    'mutation',
    { workspaceId, userId: idSchema, role: workspaceRoleSchema },
    noOutput,
  ),
  /** Also revokes an invitation. */
  removeMember: defineContract('mutation', { workspaceId, userId: idSchema }, noOutput),
  leaveWorkspace: defineContract('mutation', { workspaceId }, noOutput),
};
