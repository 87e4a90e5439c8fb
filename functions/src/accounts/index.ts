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
import type { Deployment } from '../server/deployment';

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

export function createAccountTriggers(
  runTask: TaskRunner,
  { database, optionsByName }: Deployment,
) {
  return {
    syncProfile: onDocumentUpdated(
      { database, document: 'users/{userId}', retry: true, ...optionsByName.syncProfile },
      async ({ data, params }) => {
        const hasChanged = COPIED_PROFILE_FIELDS.some(
          (field) => data?.before.get(field) !== data?.after.get(field),
        );
        if (hasChanged) await runTask((parts) => copyProfileToMemberships(parts, params.userId));
      },
    ),
  };
}
