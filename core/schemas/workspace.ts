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

/** The keyed hash of the source that created a workspace, which its members must not read. The id is the workspace's. */
const workspaceSourceSchema = z.object({ id: idSchema, sourceId: idSchema });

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
  /** Null for a guest, and absent in format 1. */
  inviterId: idSchema.nullish(),
  /** Why the latest mail to this person did not go out: its address was refused, or it waits for a limit. */
  mailProblem: z.enum(['refused', 'delayed']).nullish(),
  /** Can outlast its `until`. Read it with `findCurrentAbsence`. */
  absence: absenceSchema.nullish(),
  createdAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

/** An active member who is not a guest. */
export function isColleague({ status, isGuest }: Membership): boolean {
  return status === 'active' && !isGuest;
}

/** Whether a workspace would keep colleagues, but no admin, without `userId`. */
export function needsAnotherAdmin(members: Membership[], userId: string): boolean {
  const others = members.filter((member) => isColleague(member) && member.userId !== userId);
  return others.length > 0 && others.every(({ role }) => role !== 'admin');
}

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

const memberScopeFields = { id: idSchema, workspaceId: idSchema, userId: idSchema };

/** An absence whose start or end is still to be applied to documents. The id is the membership's. */
const absenceChangeSchema = z.object({
  ...memberScopeFields,
  /** New with each change, so that a run cannot finish a later change than the one it applied. */
  changeId: idSchema,
  dueAt: timestampSchema,
});
export type AbsenceChange = z.infer<typeof absenceChangeSchema>;

/** Kept for as long as the person owns a sent document or a team route. The id is the membership's. */
const formerMemberSchema = personSchema.extend({
  ...memberScopeFields,
  /** Set from an admin's order until its last document has moved. */
  transfer: z.object({ successor: personSchema, admin: personSchema }).nullable(),
  /** False after a removal, at which an admin has already been asked for a successor. */
  shouldAskAdmins: z.boolean(),
  /** When the schedule continues the transfer, or checks what the person owns. Otherwise null. */
  dueAt: timestampSchema.nullable(),
});
export type FormerMember = z.infer<typeof formerMemberSchema>;

/** The owner of a sent document of format version 1, which kept no record of former members. */
const uncheckedOwnerSchema = personSchema.extend(memberScopeFields);

/** A deleted workspace whose drafts and folders are still to be erased. The id is the workspace's. */
const workspaceDeletionSchema = z.object({ id: idSchema, dueAt: timestampSchema });

export const workspaceCollections = {
  workspaces: workspaceSchema,
  workspaceSources: workspaceSourceSchema,
  memberships: membershipSchema,
  memberRemovals: memberRemovalSchema,
  absenceChanges: absenceChangeSchema,
  formerMembers: formerMemberSchema,
  uncheckedOwners: uncheckedOwnerSchema,
  workspaceDeletions: workspaceDeletionSchema,
};
