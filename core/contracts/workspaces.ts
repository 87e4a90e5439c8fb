import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { allowAbsent, emailSchema, idSchema, nameSchema, timestampSchema } from '../schemas/fields';
import { workspaceRoleSchema } from '../schemas/workspace';

const workspaceId = idSchema;

export const workspaceContracts = {
  createWorkspace: defineContract('mutation', { name: nameSchema }, z.object({ workspaceId })),
  renameWorkspace: defineContract('mutation', { workspaceId, name: nameSchema }, noOutput),
  deleteWorkspace: defineContract('mutation', { workspaceId }, noOutput),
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
    z.object({
      isAwaitingCopy: z.boolean(),
      /** The documents that still need the person. Like `ownedCount`, it leaves out confidential ones. */
      heldCount: z.int(),
      ownedCount: z.int(),
    }),
  ),
  /** Also revokes an invitation. `successorId` adds a `transferDocuments` to the same commit. */
  removeMember: defineContract(
    'mutation',
    { workspaceId, userId: idSchema, successorId: allowAbsent(idSchema) },
    noOutput,
  ),
  transferDocuments: defineContract(
    'mutation',
    { workspaceId, fromUserId: idSchema, toUserId: idSchema },
    noOutput,
  ),
  setAbsence: defineContract(
    'mutation',
    { workspaceId, deputyId: idSchema, until: timestampSchema },
    noOutput,
  ),
  endAbsence: defineContract('mutation', { workspaceId }, noOutput),
  leaveWorkspace: defineContract('mutation', { workspaceId }, noOutput),
};
