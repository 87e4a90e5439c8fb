import { PERSONAL_DATA_FILE } from '../../../core/contracts/accounts';
import {
  queryUserAuditEvents,
  queryUserComments,
  queryUserDocuments,
  queryUserNotices,
  queryUserPushTokens,
  queryUserSavedRoutes,
  queryUserSignatures,
} from '../../../core/queries/accounts';
import { querySigningKeys } from '../../../core/queries/signing';
import { queryUserMemberships } from '../../../core/queries/workspaces';
import { getPrivateSectionPath, type PrivateSection } from '../../../core/schemas/user';
import type { CallerContext, CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';
import { fetchAllRecords } from '../store/fetchAllRecords';

async function readPrivateSection({ db, caller }: CallerContext, section: PrivateSection) {
  return (await db.doc(getPrivateSectionPath(caller.id, section)).get()).data() ?? null;
}

async function collectPersonalData(context: CallerContext) {
  const owner = { userId: context.caller.id };
  const memberships = await fetchAllRecords(context, queryUserMemberships(owner));
  const documents = await fetchAllRecords(context, queryUserDocuments(owner));
  const notices = await fetchAllRecords(context, queryUserNotices(owner));
  const events = await fetchAllRecords(context, queryUserAuditEvents(owner));

  // Rows and notices quote a workspace's content, which a former member may no longer read, even as a guest.
  function isInActiveWorkspace(record: { workspaceId: string }): boolean {
    return memberships.some(
      ({ workspaceId, status, isGuest }) =>
        workspaceId === record.workspaceId && status === 'active' && !isGuest,
    );
  }

  return {
    exportedAt: context.clock.now(),
    profile: context.caller,
    bankDetails: await readPrivateSection(context, 'bank'),
    companyDetails: await readPrivateSection(context, 'company'),
    memberships,
    signingKeys: await fetchAllRecords(context, querySigningKeys(owner)),
    pushTokens: await fetchAllRecords(context, queryUserPushTokens(owner)),
    savedRoutes: await fetchAllRecords(context, queryUserSavedRoutes(owner)),
    documents: documents.filter(isInActiveWorkspace),
    signatures: await fetchAllRecords(context, queryUserSignatures(owner)),
    comments: await fetchAllRecords(context, queryUserComments(owner)),
    notices: notices.filter(isInActiveWorkspace),
    // A transfer is logged under its admin, also on confidential documents that they must not know of.
    history: events
      .filter(({ action }) => action !== 'transferred')
      .map(({ at, documentId, action, detail }) => ({ at, documentId, action, detail }))
      .sort((first, second) => first.at - second.at),
  };
}

export const personalDataRoute: FileRoute<null> = {
  name: 'personalData',
  method: 'GET',
  async handle(context) {
    return {
      bytes: Buffer.from(JSON.stringify(await collectPersonalData(context), null, 2)),
      contentType: PERSONAL_DATA_FILE.mimeType,
      fileName: PERSONAL_DATA_FILE.name,
    };
  },
};

export const getPersonalDataUrl: CallHandler<'getPersonalDataUrl'> = async (context) => ({
  url: createFileUrl(context, personalDataRoute, null),
});
