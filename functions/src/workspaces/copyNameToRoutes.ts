import { nameInvitedParticipant } from '../../../core/engine/memberChanges';
import { queryRoutedDocuments } from '../../../core/queries/workspaces';
import type { Membership } from '../../../core/schemas/workspace';
import { changeDocumentAsSystem } from '../documents/changeDocumentAsSystem';
import { logFailure } from '../logging/logFailure';
import type { StoreContext } from '../server/context';
import { forEachRecord } from '../store/forEachRecord';

/**
 * After the commit, puts the member's name on the routes where their address stood for it.
 * A failure is only logged, because their action writes the name too.
 */
export function copyNameToRoutes(context: StoreContext, member: Membership): void {
  context.store.runAfterCommit(() =>
    forEachRecord(context, queryRoutedDocuments(member), ({ id }) =>
      changeDocumentAsSystem(context, id, (state) => nameInvitedParticipant(state, member)),
    ).catch((error: unknown) => {
      logFailure(`Copying the name of membership ${member.id} to its routes failed`, { error });
    }),
  );
}
