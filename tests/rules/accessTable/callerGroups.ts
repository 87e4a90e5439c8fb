// The callers that the tables' rows name. A caller who is not listed in a row must be refused.

export const NOBODY: string[] = [];
export const ADMIN = ['admin'];
export const INITIATOR = ['initiator'];
export const PARTICIPANT = ['participant'];
export const CONTRIBUTORS = [...INITIATOR, ...PARTICIPANT];
export const READERS = [...CONTRIBUTORS, 'observer'];
export const MEMBERS = [...READERS, 'member', 'dualMember', 'admin'];
/** The guests whom the document under review has reached, and those whom the signed ones have. */
export const REVIEW_GUESTS = ['pendingGuest', 'finishedGuest'];
export const SIGNED_GUESTS = ['finishedGuest'];
export const GUESTS = [...REVIEW_GUESTS, 'waitingGuest', 'formerMemberGuest'];
export const INVITED = ['invited', 'invitedGuest'];
export const SIGNED_IN = [...MEMBERS, ...GUESTS, ...INVITED, 'stranger', 'removed'];
export const EVERYONE = [...SIGNED_IN, 'signedOut', 'otherProvider', 'revokedSession'];
