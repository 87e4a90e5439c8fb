import { z } from 'zod';

import { emailSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { personSchema } from './user';

export const workspaceRoleSchema = z.enum(['admin', 'member']);
export type WorkspaceRole = z.infer<typeof workspaceRoleSchema>;

const workspaceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Workspace = z.infer<typeof workspaceSchema>;

const membershipSchema = personSchema.extend({
  id: idSchema,
  workspaceId: idSchema,
  workspaceName: nameSchema,
  email: emailSchema,
  role: workspaceRoleSchema,
  status: z.enum(['invited', 'active']),
  inviterName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export function getMembershipId(workspaceId: string, userId: string): string {
  return `${workspaceId}_${userId}`;
}

export const workspaceCollections = { workspaces: workspaceSchema, memberships: membershipSchema };
