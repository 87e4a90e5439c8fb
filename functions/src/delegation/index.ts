import { applyDueAbsenceChanges } from './absenceChanges';
import { delegateTurn } from './delegateTurn';
import { endAbsence } from './endAbsence';
import { revokeDelegation } from './revokeDelegation';
import { setAbsence } from './setAbsence';

export const delegationHandlers = { delegateTurn, endAbsence, revokeDelegation, setAbsence };
export const delegationJobs = [applyDueAbsenceChanges];
