import type { TFunction } from 'i18next';

import { findPendingParticipant, listParticipants } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { formatName } from '../../../utils/formatNames';

/** The turn that a sheet was opened for. */
export interface Turn {
  userId: string;
  round: number;
  role: 'coordinator' | 'signer';
}

/** Who ended `turn` and why, or null while it is still pending in `state`. */
export function describeEndedTurn(
  t: TFunction,
  state: DocumentState,
  { userId, round, role }: Turn,
): { title: string; message: string | null } | null {
  const { interruption, initiator } = state;
  if (state.round !== round)
    return {
      title: t('document.endedTurn.resent', { name: initiator.fullName }),
      message: t('document.endedTurn.readAgain'),
    };
  if (interruption)
    return {
      title: t(`document.interruption.${interruption.cause}`, {
        name: formatName(t, interruption.person),
      }),
      message: interruption.comment,
    };
  if (findPendingParticipant(state, userId)?.role === role) return null;

  const hasActed = listParticipants(state).some(
    (participant) =>
      participant.userId === userId && participant.role === role && participant.actedAt !== null,
  );
  const message = t('document.endedTurn.nothingLeft');
  if (hasActed) return { title: t(`document.endedTurn.done.${role}`), message };
  if (state.status === 'completed')
    return { title: t('document.endedTurn.completed', { name: initiator.fullName }), message };
  return { title: t('errors.not_your_turn'), message: null };
}
