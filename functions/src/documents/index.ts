import { act } from './act';
import { addComment } from './addComment';
import { archiveDocument } from './archiveDocument';
import { changeDeadline } from './changeDeadline';
import { completeDocument } from './completeDocument';
import { createDraft } from './createDraft';
import { declineAccess } from './declineAccess';
import { deleteDraft, finishDueDraftDeletions } from './deleteDraft';
import { getMigrationStatus } from './getMigrationStatus';
import { logDownload } from './logDownload';
import { logView } from './logView';
import { migrateDocuments } from './migrateDocuments';
import { moveDocument } from './moveDocument';
import { nudgeDocument } from './nudgeDocument';
import { processDueDocuments } from './processDueDocuments';
import { recallDocument } from './recallDocument';
import { requestAccess } from './requestAccess';
import { requestChanges } from './requestChanges';
import { saveRoutePlan } from './saveRoutePlan';
import { sendDocument } from './sendDocument';
import { setConfidential } from './setConfidential';
import { shareDocument } from './shareDocument';
import { unshareDocument } from './unshareDocument';
import { updateDocument } from './updateDocument';

export const documentHandlers = {
  act,
  addComment,
  archiveDocument,
  changeDeadline,
  completeDocument,
  createDraft,
  declineAccess,
  deleteDraft,
  getMigrationStatus,
  logDownload,
  logView,
  moveDocument,
  nudgeDocument,
  recallDocument,
  requestAccess,
  requestChanges,
  saveRoutePlan,
  sendDocument,
  setConfidential,
  shareDocument,
  unshareDocument,
  updateDocument,
};
export const documentJobs = [finishDueDraftDeletions, migrateDocuments, processDueDocuments];
