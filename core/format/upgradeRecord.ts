import type { CollectionName, RecordOf } from '../collections';

type FieldDefaults = {
  [Name in CollectionName]?: (stored: RecordOf<Name>) => Partial<RecordOf<Name>>;
};

/** For each collection, the values of the fields that a record of format version 1 lacks. */
const FIELD_DEFAULTS: FieldDefaults = {
  documents: ({ status }) => ({
    isConfidential: false,
    isVisibleToMembers: status !== 'draft',
    guestIds: [],
    sharedWithIds: [],
    signedAt: null,
  }),
  documentStates: ({ initiator }) => ({
    sender: initiator,
    accessRequests: [],
    absences: [],
    isConfidential: false,
    guestIds: [],
    guestIdsWithCopy: [],
    message: null,
  }),
  searchEntries: () => ({ confidentialReaderIds: [] }),
  memberships: () => ({
    isGuest: false,
  }),
};

/**
 * Gives a stored record of any format version today's shape. Every read goes through it, on the
 * server and in the app. A stored field is never changed. Audit events are hashed, so they have no
 * defaults.
 */
export function upgradeRecord<Name extends CollectionName>(
  collection: Name,
  stored: object,
): RecordOf<Name> {
  const record = stored as RecordOf<Name>;
  return { ...FIELD_DEFAULTS[collection]?.(record), ...record };
}
