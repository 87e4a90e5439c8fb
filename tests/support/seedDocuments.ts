import { randomUUID } from 'node:crypto';

import type { Team } from './team';
import { createDraftState } from '../../core/engine/drafting';
import { toDocumentRow } from '../../core/engine/projections';
import type { DocumentState } from '../../core/schemas/document';
import type { Person } from '../../core/schemas/user';
import { toSearchEntries } from '../../core/search/searchEntry';
import type { UserClient } from '../../dev/client/UserClient';

const DOCUMENTS_PER_BATCH = 250;

function toPerson({ userId, profile }: UserClient): Person {
  return { userId, fullName: profile.fullName, position: null };
}

/** The state fields of a document that waits for `signer`. */
export function getPendingFields(signer: UserClient): Partial<DocumentState> {
  const participant = {
    ...toPerson(signer),
    role: 'signer',
    state: 'pending',
    actedAt: null,
  } as const;
  return {
    status: 'under_review',
    round: 1,
    currentStep: 1,
    pendingSince: Date.now(),
    steps: [{ mode: 'sequential', participants: [participant] }],
  };
}

/** The state fields of a completed document that `signer` signed at `signedAt`. */
export function getSignedFields(signer: UserClient, signedAt: number): Partial<DocumentState> {
  const participant = {
    ...toPerson(signer),
    role: 'signer',
    state: 'signed',
    actedAt: signedAt,
  } as const;
  return {
    status: 'completed',
    round: 1,
    currentStep: 1,
    steps: [{ mode: 'sequential', participants: [participant] }],
  };
}

/** Writes rows and search entries directly, for tests of long lists. These documents cannot be opened. */
export async function seedDocuments(
  { server: { db }, workspaceId, owner }: Team,
  overrides: Partial<DocumentState>[],
): Promise<void> {
  const { state: draft } = createDraftState(
    {
      id: '',
      workspaceId,
      title: 'Document',
      kind: 'contract',
      folderId: null,
      counterparty: null,
    },
    { actor: toPerson(owner), at: Date.now() },
  );
  for (let start = 0; start < overrides.length; start += DOCUMENTS_PER_BATCH) {
    const batch = db.batch();
    for (const fields of overrides.slice(start, start + DOCUMENTS_PER_BATCH)) {
      const state = { ...draft, id: randomUUID(), ...fields };
      batch.set(db.collection('documents').doc(state.id), toDocumentRow(state));
      for (const entry of toSearchEntries(state))
        batch.set(db.collection('searchEntries').doc(entry.id), entry);
    }
    await batch.commit();
  }
}

/** Writes copies of a document's state and row directly, until there are `totalCount` with the original. */
export async function seedCopies(
  { server: { db }, readState }: Team,
  documentId: string,
  totalCount: number,
): Promise<void> {
  const state = await readState(documentId);
  for (let start = 1; start < totalCount; start += DOCUMENTS_PER_BATCH) {
    const batch = db.batch();
    for (let index = start; index < Math.min(start + DOCUMENTS_PER_BATCH, totalCount); index++) {
      const copy = { ...state, id: `${documentId}-${index}` };
      batch.set(db.doc(`documentStates/${copy.id}`), copy);
      batch.set(db.doc(`documents/${copy.id}`), toDocumentRow(copy));
    }
    await batch.commit();
  }
}
