import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { allowAbsent, emailSchema, idSchema, nameSchema } from '../schemas/fields';
import { workspaceRoleSchema } from '../schemas/workspace';

const workspaceId = idSchema;

export const workspaceContracts = {
  createWorkspace: defineContract('mutation', { name: nameSchema }, z.object({ workspaceId })),
  inviteMember: defineContract(
    'mutation',
    {
      workspaceId,
      email: emailSchema,
      role: workspaceRoleSchema,
      isGuest: allowAbsent(z.boolean()),
    },
    noOutput,
  ),
  answerInvitation: defineContract('mutation', { workspaceId, accept: z.boolean() }, noOutput),
  changeMemberRole: defineContract(
    'mutation',
    { workspaceId, userId: idSchema, role: workspaceRoleSchema },
    noOutput,
  ),
  /** `isAwaitingCopy`: the person is a guest who has not yet exported a document that they signed or approved. */
  previewMemberRemoval: defineContract(
    'query',
    { workspaceId, userId: idSchema },
    z.object({ isAwaitingCopy: z.boolean() }),
  ),
  /** Also revokes an invitation. */
  removeMember: defineContract('mutation', { workspaceId, userId: idSchema }, noOutput),
  leaveWorkspace: defineContract('mutation', { workspaceId }, noOutput),
};
