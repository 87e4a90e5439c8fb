import { type ActionContext, type ActionName, ACTIONS } from './actionTable';
import { type DocumentOperation, isAllowed } from '../../../../core/engine/permissions';

/** At most two, which share one row. The last one is the user's next step. */
type BarActions = [] | [ActionName] | [ActionName, ActionName];

export function listBarActions({ state, userId, isFileChanged }: ActionContext): BarActions {
  const canPerform = (operation: DocumentOperation) => isAllowed(state, userId, operation);
  if (state.isArchived) return canPerform('archive') ? ['restore'] : [];
  if (isFileChanged) {
    if (canPerform('edit')) return ['recheckFile', 'replaceFile'];
    if (canPerform('recall')) return ['recheckFile', 'recall'];
    if (canPerform('requestChanges')) return ['recheckFile', 'requestChanges'];
    if (canPerform('return')) return ['recheckFile', 'return'];
    // Decline is final and a resend can replace the file, so Decline moves to the menu.
    if (canPerform('decline') && canPerform('comment')) return ['recheckFile', 'comment'];
    return ['verify', 'recheckFile'];
  }

  // A guest's Return and Decline are in the menu.
  if (canPerform('requestChanges'))
    return ['requestChanges', canPerform('sign') ? 'sign' : 'approve'];
  if (canPerform('approve')) return ['return', 'approve'];
  if (canPerform('sign')) return ['decline', 'sign'];
  if (canPerform('edit'))
    return state.file ? ['edit', state.status === 'draft' ? 'send' : 'resend'] : ['addFile'];
  if (canPerform('recall')) return ['recall', 'nudge'];
  if (canPerform('complete')) return ['export', 'complete'];
  if (canPerform('revokeDelegation')) return ['takeBack'];
  if (canPerform('recordFiling') || canPerform('recordFilingOutcome')) return ['export', 'filing'];
  if (canPerform('export')) return ['verify', 'export'];
  return state.status === 'signed' ? ['verify'] : [];
}

export function listMenuActions(context: ActionContext): ActionName[] {
  return (Object.keys(ACTIONS) as ActionName[]).filter((name) => ACTIONS[name].isInMenu?.(context));
}
