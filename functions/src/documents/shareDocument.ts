import { loadDocument, stageTransition } from './changeDocument';
import { addShare } from '../../../core/engine/sharing';
import { assertThat } from '../../../core/errors';
import type { CallHandler } from '../server/context';
import { assertGuestPolicy, loadUnchangedMemberships } from '../workspaces/memberships';

export const shareDocument: CallHandler<'shareDocument'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  const [observer] = await loadUnchangedMemberships(context, state.workspaceId, [
    context.input.userId,
  ]);
  assertThat(observer?.status === 'active', 'not_a_member');
  assertGuestPolicy(observer, { allowGuest: false });
  stageTransition(context, state, (command) => addShare(state, command, observer));
};
