import { deleteField } from 'firebase/firestore';

import { commitWrites, type RecordWrite, updateRecord } from './recordService';
import { getServerTime } from './serverClock';
import { getPrivateSectionPath, PRIVATE_SECTIONS, type Profile } from '../../core/schemas/user';

/** The edited fields of each edited section. A private section that is null is deleted. */
export type ProfileEdits = Partial<Record<keyof Profile, object | null>>;

/** Saves all sections in one commit. */
export function saveProfileEdits(userId: string, edits: ProfileEdits): Promise<void> {
  const writes: RecordWrite[] = [];
  if (edits.personal)
    writes.push({ type: 'merge', path: `users/${userId}`, fields: edits.personal });
  for (const section of PRIVATE_SECTIONS) {
    const path = getPrivateSectionPath(userId, section);
    const fields = edits[section];
    if (fields === null) writes.push({ type: 'delete', path });
    if (fields)
      writes.push({
        type: 'merge',
        path,
        fields: { ...fields, userId, updatedAt: getServerTime() },
      });
  }
  return commitWrites(writes);
}

/** An empty `drawing` removes the stored one. */
export function saveDrawing(userId: string, drawing: string): Promise<void> {
  return updateRecord(`users/${userId}`, { drawing: drawing || deleteField() });
}
