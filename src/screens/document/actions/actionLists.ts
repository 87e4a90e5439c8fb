import { type DocumentOperation, isAllowed } from '../../../../core/engine/permissions';
import { getPendingIds, getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import type { RouteAction } from '../../../../core/schemas/route';

const MENU_ORDER = [
  'share',
  'verify',
  'export',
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
  const allows = (operation: DocumentOperation) => isAllowed(state, userId, operation);
  // Approve and Sign stay in the bar, disabled, when the file has changed.
  if (allows('return')) return ['return', 'approve'];
  if (allows('decline')) return ['decline', 'sign'];
  if (allows('edit')) {
    if (state.isArchived) return ['restore'];
    if (!state.file) return ['addFile'];
    return ['edit', state.status === 'draft' ? 'send' : 'resend'];
  }
  if (allows('recall')) return ['recall', 'nudge'];
  if (state.status !== 'signed' && state.status !== 'completed') return [];
  return ['verify', ...(['export', 'complete'] as const).filter(allows)];
}

export function listMenuActions(state: DocumentState, userId: string): ActionName[] {
  const allows = (operation: DocumentOperation) => isAllowed(state, userId, operation);
  const isAvailable: Record<MenuActionName, boolean> = {
    share: allows('share'),
    verify: state.round > 0,
    export: allows('export'),
    saveOriginal: getVisibleFile(state, userId) !== null,
    edit: allows('edit'),
    move: allows('move'),
    nudge: allows('nudge') && getPendingIds(state).some((pendingId) => pendingId !== userId),
    recall: allows('recall'),
    archive: allows('archive') && !state.isArchived,
    restore: allows('archive') && state.isArchived,
    delete: allows('delete'),
  };
  return MENU_ORDER.filter((name) => isAvailable[name]);
}
