import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { documentKindSchema } from '../schemas/document';
import { draftDetailsSchema } from '../schemas/draftDetails';
import {
  allowAbsent,
  allowEmpty,
  commentTextSchema,
  idSchema,
  optionalCommentSchema,
  optionalTitleSchema,
  sha256Schema,
  timestampSchema,
  titleSchema,
} from '../schemas/fields';
import { fileNameSchema } from '../schemas/file';
import { routeActionSchema, routePlanSchema } from '../schemas/route';
import { deviceSignatureSchema } from '../schemas/signature';

const planFields = {
  steps: routePlanSchema,
  deadline: allowAbsent(timestampSchema),
  /** The `hashPlan` of each plan that this one derives from. Any other stored plan refuses the call. */
  basePlanHashes: allowAbsent(z.array(sha256Schema)),
};

function defineDocumentMutation<Shape extends z.ZodRawShape>(inputShape: Shape) {
  return defineContract('mutation', { documentId: idSchema, ...inputShape }, noOutput);
}

export const documentContracts = {
  createDraft: defineContract(
    'mutation',
    {
      workspaceId: idSchema,
      ...draftDetailsSchema.shape,
      /** Asks for an `uploadUrl`, which saves the round trip of `getUploadUrl`. */
      fileName: allowAbsent(fileNameSchema),
    },
    z.object({ documentId: idSchema, uploadUrl: z.string().optional() }),
  ),
  /** An absent field is unchanged. Null, as which `undefined` arrives, clears a field that can be empty. */
  updateDocument: defineDocumentMutation({
    title: titleSchema.nullish(),
    kind: documentKindSchema.nullish(),
    folderId: idSchema.nullish(),
    counterparty: optionalTitleSchema.nullish(),
  }),
  saveRoutePlan: defineContract(
    'mutation',
    {
      documentId: idSchema,
      ...planFields,
      /** The file on which the placements were made. Any other stored file refuses the call. */
      fileId: allowAbsent(idSchema),
    },
    z.object({
      /** A revision of the state that holds the saved plan. */
      revision: z.int().nonnegative(),
    }),
  ),
  deleteDraft: defineContract(
    'mutation',
    {
      documentId: idSchema,
      /** A draft that has a file is kept, and `isDeleted` is then false. */
      onlyWithoutFile: allowAbsent(z.boolean()),
    },
    z.object({ isDeleted: z.boolean() }),
  ),
  moveDocument: defineDocumentMutation({ folderId: allowAbsent(idSchema) }),
  setConfidential: defineDocumentMutation({ isConfidential: z.boolean() }),
  /** `message` goes to every participant, guests included. */
  sendDocument: defineDocumentMutation({
    ...planFields,
    message: allowEmpty(optionalCommentSchema),
    /** As in `act`. */
    batchId: allowAbsent(idSchema),
  }),
  act: defineDocumentMutation({
    round: z.int().nonnegative(),
    sha256: sha256Schema,
    action: routeActionSchema,
    comment: allowEmpty(optionalCommentSchema),
    signature: allowAbsent(deviceSignatureSchema),
    /** Actions that share a batch id make one mail per reader, after `finishBatch`. */
    batchId: allowAbsent(idSchema),
  }),
  requestChanges: defineDocumentMutation({ text: commentTextSchema }),
  completeDocument: defineDocumentMutation({}),
  recallDocument: defineDocumentMutation({ comment: commentTextSchema }),
  nudgeDocument: defineDocumentMutation({}),
  /** A null `deadline` removes it. */
  changeDeadline: defineDocumentMutation({ deadline: timestampSchema.nullable() }),
  /** Passes all of the caller's outstanding turns on the document to `userId`. */
  delegateTurn: defineDocumentMutation({ userId: idSchema }),
  revokeDelegation: defineDocumentMutation({}),
  archiveDocument: defineDocumentMutation({ isArchived: z.boolean() }),
  addComment: defineDocumentMutation({
    text: commentTextSchema,
    page: allowAbsent(z.int().positive()),
  }),
  shareDocument: defineDocumentMutation({ userId: idSchema }),
  unshareDocument: defineDocumentMutation({ userId: idSchema }),
  requestAccess: defineDocumentMutation({}),
  declineAccess: defineDocumentMutation({ userId: idSchema }),
  logView: defineDocumentMutation({
    /** An earlier round whose file was opened. */
    round: allowAbsent(z.int().positive()),
    /** The same open also downloads the file, and the two requests share one event. */
    pairsWithDownload: allowAbsent(z.boolean()),
  }),
  logDownload: defineDocumentMutation({}),
  getMigrationStatus: defineContract(
    'query',
    { workspaceId: idSchema },
    z.object({ isMigrating: z.boolean() }),
  ),
};
