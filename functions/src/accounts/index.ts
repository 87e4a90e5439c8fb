import { onDocumentUpdated } from 'firebase-functions/firestore';

import { copyProfileToMemberships } from './copyProfileToMemberships';
import { deleteAccount } from './deleteAccount';
import { getPersonalDataUrl, personalDataRoute } from './exportPersonalData';
import { finishDueAccountDeletions } from './finishAccountDeletion';
import { deletePushToken } from './pushTokens';
import { registerDevice } from './registerDevice';
import { requestCode } from './requestCode';
import { signOutEverywhere } from './signOutEverywhere';
import { verifyCode } from './verifyCode';
import { verifySignInLink } from './verifySignInLink';
import type { TaskRunner } from '../server/backgroundTask';

export const accountHandlers = {
  deleteAccount,
  deletePushToken,
  getPersonalDataUrl,
  registerDevice,
  requestCode,
  signOutEverywhere,
  verifyCode,
  verifySignInLink,
};
export const accountFileRoutes = [personalDataRoute];
export const accountJobs = [finishDueAccountDeletions];

const COPIED_PROFILE_FIELDS = ['fullName', 'position'];

export function createAccountTriggers(runTask: TaskRunner) {
  return {
    syncProfile: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        const hasChanged = COPIED_PROFILE_FIELDS.some(
          (field) => data?.before.get(field) !== data?.after.get(field),
        );
        if (hasChanged) await runTask((parts) => copyProfileToMemberships(parts, params.userId));
      },
    ),
  };
}
