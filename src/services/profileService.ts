import { doc, type FirestoreError, writeBatch } from 'firebase/firestore';

import { getBackend } from './backend';
import { toRecordError } from './recordService';
import { getServerTime } from './serverClock';
import { getPrivateSectionPath, PRIVATE_SECTIONS, type Profile } from '../../core/schemas/user';

/** Saves all sections in one commit. A private section that is null is deleted. */
export async function saveProfile(userId: string, profile: Profile): Promise<void> {
  const { db } = getBackend();
  const batch = writeBatch(db).update(doc(db, 'users', userId), profile.personal);
  for (const section of PRIVATE_SECTIONS) {
    const reference = doc(db, getPrivateSectionPath(userId, section));
    const fields = profile[section];
    if (fields) batch.set(reference, { ...fields, userId, updatedAt: getServerTime() });
    else batch.delete(reference);
  }
  await batch.commit().catch((error: FirestoreError) => {
    throw toRecordError(error);
  });
}
