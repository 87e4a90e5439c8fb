import { loadDocument, stageTransition } from './changeDocument';
import { addShare } from '../../../core/engine/sharing';
import { assertThat } from '../../../core/errors';
import type { CallHandler } from '../server/context';
import { requireActiveMembers } from '../workspaces/memberships';

export const shareDocument: CallHandler<'shareDocument'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  const [observer] = await requireActiveMembers(context, state.workspaceId, [context.input.userId]);
  assertThat(observer, 'not_a_member');
  stageTransition(context, state, (command) => addShare(state, command, observer));
};
