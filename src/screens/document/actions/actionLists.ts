import { type DocumentOperation, isAllowed } from '../../../../core/engine/permissions';
import { getPendingIds, getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import type { RouteAction } from '../../../../core/schemas/route';

const MENU_ORDER = [
  'share',
  'verify',
  'export',
  'filing',
  'saveOriginal',
  'edit',
  'move',
  'nudge',
  'recall',
  'archive',
  'restore',
  'delete',
] as const;
type MenuActionName = (typeof MENU_ORDER)[number];

export type ActionName = MenuActionName | RouteAction | 'complete' | 'addFile' | 'send' | 'resend';

/** What the user most likely came to do. The main action is the last one. */
export function listBarActions(state: DocumentState, userId: string): ActionName[] {
  const canPerform = (operation: DocumentOperation) => isAllowed(state, userId, operation);
  // Approve and Sign stay in the bar, disabled, when the file has changed.
  if (canPerform('return')) return ['return', 'approve'];
  if (canPerform('decline')) return ['decline', 'sign'];
  if (canPerform('edit')) {
    if (state.isArchived) return ['restore'];
    if (!state.file) return ['addFile'];
    return ['edit', state.status === 'draft' ? 'send' : 'resend'];
  }
  if (canPerform('recall')) return ['recall', 'nudge'];
  if (state.status !== 'signed' && state.status !== 'completed') return [];

  const evidenceActions: ActionName[] = canPerform('export') ? ['verify', 'export'] : ['verify'];
  if (canPerform('complete')) return [...evidenceActions, 'complete'];
  if (canPerform('recordFiling') || canPerform('recordFilingOutcome'))
    return [...evidenceActions, 'filing'];
  return evidenceActions;
}

export function listMenuActions(state: DocumentState, userId: string): ActionName[] {
  const canPerform = (operation: DocumentOperation) => isAllowed(state, userId, operation);
  const isAvailable: Record<MenuActionName, boolean> = {
    share: canPerform('share'),
    verify: state.round > 0,
    export: canPerform('export'),
    filing: state.filingStatus !== null,
    saveOriginal: getVisibleFile(state, userId) !== null,
    edit: canPerform('edit'),
    move: canPerform('move'),
    nudge: canPerform('nudge') && getPendingIds(state).some((pendingId) => pendingId !== userId),
    recall: canPerform('recall'),
    archive: canPerform('archive') && !state.isArchived,
    restore: canPerform('archive') && state.isArchived,
    delete: canPerform('delete'),
  };
  return MENU_ORDER.filter((name) => isAvailable[name]);
}
