import type { HazardForm, HazardTable } from './hazardForm';
import type { RouteAction } from '../../../core/schemas/route';
import { errors } from '../../../src/locales/en/errors';
import { createUser } from '../../support/team';
import { openTab } from '../support/documents';
import { selectDocuments } from '../support/inbox';
import { createReview } from '../support/review';
import { fillUnlockForm } from '../support/signing';

const RECALLED = 'Recalled by Olivia Owner';

/** A government document after `actions`, and the parts of a form that acts on it. */
async function arrangeReview(...actions: ('approve' | 'sign')[]) {
  const review = await createReview({ kind: 'government' });
  const { team, documentId, coordinator, signer, link } = review;
  for (const action of actions)
    await (action === 'sign' ? signer : coordinator).act(documentId, action);
  return {
    ...review,
    owner: team.owner,
    readState: () => team.readState(documentId),
    openAs: (user, subpath = '') => ({ ...link, user, path: link.path + subpath }),
    recall: () => team.owner.call('recallDocument', { documentId, comment: 'Wrong file' }),
  };
}

async function arrangeDecision(
  action: RouteAction,
  label: string,
  eventAction: string,
): Promise<HazardForm> {
  const isSigner = action === 'decline';
  const review = await (isSigner ? arrangeReview('approve') : arrangeReview());
  return {
    openOptions: review.openAs(isSigner ? review.signer : review.coordinator),
    openers: [label],
    field: { label: /Reason|Comment/ },
    confirm: label,
    request: 'act',
    async readStored() {
      const events = await review.team.listRecords('auditEvents', review.documentId);
      return events.find((event) => event.action === eventAction)?.detail;
    },
    changeElsewhere: review.recall,
    refusalText: RECALLED,
  };
}

async function arrangeFiling() {
  const review = await arrangeReview('approve', 'sign');
  const { team, documentId, owner } = review;
  const filedOn = new Date().toISOString().slice(0, 10);
  return {
    ...review,
    readLastEntry: async () => (await team.listRecords('filings', documentId)).at(-1),
    recordFiling: () =>
      owner.call('recordFiling', {
        documentId,
        authority: 'Tax Office',
        filedOn,
        referenceNumber: 'A-1',
      }),
  };
}

export const DOCUMENT_FORMS: HazardTable = {
  Approve: () => arrangeDecision('approve', 'Approve', 'approved'),
  Return: () => arrangeDecision('return', 'Return', 'returned'),
  Decline: () => arrangeDecision('decline', 'Decline', 'declined'),

  async Sign() {
    const { team, documentId, signer, openAs, recall } = await arrangeReview('approve');
    return {
      openOptions: openAs(signer),
      openers: ['Sign'],
      completeForm: fillUnlockForm,
      confirm: 'Sign document',
      request: 'act',
      readStored: async () => (await team.listRecords('signatures', documentId)).length,
      result: 1,
      changeElsewhere: recall,
      refusalText: RECALLED,
    };
  },

  async Batch() {
    const { link, coordinator, readState, recall } = await arrangeReview();
    return {
      openOptions: { ...link, user: coordinator, path: '/' },
      preparePage: selectDocuments,
      openers: [/^Continue/],
      confirm: 'Approve 1 document',
      request: 'act',
      lostRequestText: 'Not confirmed',
      isStoppable: true,
      successText: '1 of 1 done',
      readStored: async () => (await readState()).steps[0].participants[0].state,
      result: 'approved',
      changeElsewhere: recall,
      refusalText: RECALLED,
    };
  },

  async Recall() {
    const { documentId, owner, coordinator, openAs, readState } = await arrangeReview();
    return {
      openOptions: openAs(owner),
      openers: ['Recall'],
      field: { label: 'Reason' },
      confirm: 'Recall',
      request: 'recallDocument',
      readStored: async () => (await readState()).interruption?.comment,
      changeElsewhere: () => coordinator.act(documentId, 'return', 'Wrong date'),
      refusalText: errors.document_not_under_review,
    };
  },

  async Complete() {
    const { team, documentId, owner, signer, openAs, readState } = await arrangeReview(
      'approve',
      'sign',
    );
    return {
      openOptions: openAs(owner),
      openers: ['Complete'],
      confirm: 'Complete',
      request: 'completeDocument',
      readStored: async () => (await readState()).status,
      result: 'completed',
      changeElsewhere: () => signer.call('addComment', { documentId, text: 'Thank you' }),
      isOtherChangeKept: async () => (await team.listRecords('comments', documentId)).length === 1,
    };
  },

  async Comment() {
    const { team, documentId, owner, signer, openAs } = await arrangeReview('approve', 'sign');
    return {
      openOptions: openAs(signer),
      preparePage: (page) => openTab(page, 'Comments'),
      field: { label: 'Comment' },
      confirm: 'Post',
      request: 'addComment',
      successText: 'Price 9000',
      readStored: async () => (await team.listRecords('comments', documentId))[0]?.text,
      changeElsewhere: () => owner.call('completeDocument', { documentId }),
      refusalText: 'Your comment was not sent',
    };
  },

  async 'Move to a folder'() {
    const { team, documentId, owner, coordinator, openAs, readState } = await arrangeReview();
    const { folderId } = await owner.call('createFolder', {
      workspaceId: team.workspaceId,
      name: 'Leases',
    });
    return {
      openOptions: openAs(owner),
      openers: ['More actions', 'Move to folder'],
      confirm: (sheet) => sheet.getByRole('radio', { name: 'Leases' }),
      request: 'moveDocument',
      readStored: async () => (await readState()).folderId,
      result: folderId,
      changeElsewhere: () => coordinator.act(documentId, 'approve'),
      isOtherChangeKept: async () =>
        (await readState()).steps[0].participants[0].state === 'approved',
    };
  },

  async 'Add observer'() {
    const { team, documentId, owner, signer, openAs, readState } = await arrangeReview();
    const observer = await createUser('Otto Brandt');
    await owner.addMember(team.workspaceId, observer);
    return {
      openOptions: openAs(owner, '/share'),
      openers: ['Add observer'],
      confirm: /Otto Brandt/,
      request: 'shareDocument',
      readStored: async () => (await readState()).shares.map(({ sharedBy }) => sharedBy),
      result: [owner.userId],
      changeElsewhere: () => signer.call('shareDocument', { documentId, userId: observer.userId }),
      refusalText: errors.already_has_access,
    };
  },

  async 'Record the filing'() {
    const { owner, openAs, readLastEntry, recordFiling } = await arrangeFiling();
    return {
      openOptions: openAs(owner, '/filing'),
      openers: ['Record the filing'],
      completeForm: (sheet) => sheet.getByLabel('Authority').fill('Tax Office'),
      field: { label: 'Reference number' },
      confirm: 'Save',
      request: 'recordFiling',
      readStored: async () => (await readLastEntry())?.referenceNumber,
      changeElsewhere: recordFiling,
      refusalText: errors.filing_not_allowed,
    };
  },

  async 'Record the answer'() {
    const { documentId, owner, signer, openAs, readLastEntry, recordFiling } =
      await arrangeFiling();
    await recordFiling();
    return {
      openOptions: openAs(owner, '/filing'),
      openers: ['Record the answer'],
      completeForm: (sheet) => sheet.getByRole('radio', { name: 'Rejected' }).click(),
      field: { label: 'Reason' },
      confirm: 'Save',
      request: 'recordFilingOutcome',
      readStored: async () => (await readLastEntry()).reason,
      changeElsewhere: () =>
        signer.call('recordFilingOutcome', { documentId, outcome: 'accepted' }),
      refusalText: errors.filing_not_allowed,
    };
  },

  async 'Correct the answer'() {
    const { documentId, owner, openAs, readLastEntry, recordFiling } = await arrangeFiling();
    await recordFiling();
    await owner.call('recordFilingOutcome', {
      documentId,
      outcome: 'rejected',
      reason: 'No stamp',
    });
    return {
      openOptions: openAs(owner, '/filing'),
      openers: ['Correct the answer'],
      completeForm: (sheet) => sheet.getByRole('radio', { name: 'Rejected' }).click(),
      field: { label: 'Reason' },
      confirm: 'Save',
      request: 'recordFilingOutcome',
      readStored: async () => (await readLastEntry()).reason,
      changeElsewhere: recordFiling,
      refusalText: errors.filing_not_allowed,
    };
  },
};
