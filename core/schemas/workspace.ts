import { z } from 'zod';

import { emailSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { personSchema } from './user';

export const workspaceRoleSchema = z.enum(['admin', 'member']);
export type WorkspaceRole = z.infer<typeof workspaceRoleSchema>;

const workspaceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** Incremented by each invitation, role change and removal, so that concurrent ones conflict. */
  revision: z.int().nonnegative(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});

const absenceSchema = z.object({
  deputyId: idSchema,
  /** Identifies the absence: a new deputy starts a new one, and a new `until` does not. */
  startedAt: timestampSchema,
  until: timestampSchema,
});
export type Absence = z.infer<typeof absenceSchema>;

const membershipSchema = personSchema.extend({
  id: idSchema,
  workspaceId: idSchema,
  workspaceName: nameSchema,
  email: emailSchema,
  role: workspaceRoleSchema,
  /** Someone from another company. Their `role` is always `member`. */
  isGuest: z.boolean(),
  status: z.enum(['invited', 'active']),
  inviterName: z.string().nullable(),
  /** Why the latest mail to this person did not go out: its address was refused, or it waits for a limit. */
  mailProblem: z.enum(['refused', 'delayed']).nullish(),
  /** Can outlast its `until`. Read it with `findCurrentAbsence`. */
  absence: absenceSchema.nullish(),
  createdAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export type MemberKind = WorkspaceRole | 'guest';

export function getMemberKind({ role, isGuest }: Membership): MemberKind {
  return isGuest ? 'guest' : role;
}

export function getMembershipId(workspaceId: string, userId: string): string {
  return `${workspaceId}_${userId}`;
}

/** A removal whose documents are still to be returned or deleted. The id is the membership's. */
const memberRemovalSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  userId: idSchema,
  dueAt: timestampSchema,
});
export type MemberRemoval = z.infer<typeof memberRemovalSchema>;

export const workspaceCollections = {
  workspaces: workspaceSchema,
  memberships: membershipSchema,
  memberRemovals: memberRemovalSchema,
};
