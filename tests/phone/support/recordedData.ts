import { upgradeRecord } from '../../../core/format/upgradeRecord';
import storedRecords from '../../stores/format-1.json';

/** A small workspace that the real server once wrote, by collection. */
export const RECORDS = Object.fromEntries(
  Object.entries(storedRecords).map(([collection, records]) => [
    collection,
    records.map((record) => upgradeRecord(collection, record)),
  ]),
);

function findState(title: string) {
  return RECORDS.documentStates.find((state) => state.title === title);
}

export const DRAFT = findState('Draft');
export const UNDER_REVIEW = findState('Under review');
export const RETURNED = findState('Returned');
export const SIGNED = findState('Signed in round 2');
export const COMPLETED = findState('Completed');
export const OWNER = DRAFT.initiator;
export const [COORDINATOR, SIGNER] = UNDER_REVIEW.steps[0].participants;
export const WORKSPACE_ID = DRAFT.workspaceId;

export const FILE_TEXT = { pageTexts: ['The rent is 9000 EUR'], unreadPageNumbers: [] };
export const COMPARISON = {
  isComparable: true,
  changeCount: 1,
  passages: [
    {
      kind: 'body',
      oldPageNumber: 1,
      newPageNumber: 1,
      segments: [
        { type: 'context', text: 'The rent is ' },
        { type: 'removed', text: '900' },
        { type: 'added', text: '9000' },
      ],
    },
  ],
  oldUnreadPageNumbers: [],
  newUnreadPageNumbers: [],
};

export function readStoredFile(fileId: string): Uint8Array {
  const { bytes } = RECORDS.fileChunks.find(({ id }) => id === `${fileId}_0`);
  return new Uint8Array(Buffer.from(bytes, 'base64'));
}
