import type { TFunction } from 'i18next';

import {
  findPendingParticipant,
  listParticipants,
  listPendingParticipants,
} from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { formatName, formatNames } from '../../../utils/formatNames';

/** Who has the document now, or who ended its route. */
export function describeProgress(t: TFunction, state: DocumentState, userId: string): string {
  const { status, interruption, pendingSince } = state;
  if (status === 'draft') return t('document.status.draft');
  if (interruption)
    return t(`document.interruption.${interruption.cause}`, {
      name: formatName(t, interruption.person),
    });
  if (pendingSince === null) {
    const signers = listParticipants(state).filter(({ role }) => role === 'signer');
    const signerNames = [...new Set(signers.map((signer) => formatName(t, signer)))];
    return t('document.status.signedBy', { names: formatNames(t, signerNames) });
  }

  const turn = findPendingParticipant(state, userId);
  if (turn) {
    const key = turn.role === 'signer' ? 'needsMySignature' : 'needsMyApproval';
    const delegation =
      turn.onBehalfOf && t('continuity.actingFor', { name: turn.onBehalfOf.fullName });
    return [t(`document.status.${key}`), delegation].filter(Boolean).join(' · ');
  }
  const names = listPendingParticipants(state).map((person) => formatName(t, person));
  return t('document.status.heldBy', { names: formatNames(t, names) });
}
