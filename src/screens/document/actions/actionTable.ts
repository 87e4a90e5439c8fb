import { type DocumentOperation, isAllowed } from '../../../../core/engine/permissions';
import { getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import type { IconName } from '../../../components/Icon';

export interface ActionContext {
  state: DocumentState;
  userId: string;
  /** The file has failed its check, on this device or on the server. */
  isFileChanged: boolean;
}

interface ActionDefinition {
  icon: IconName;
  /** Absent for an action that stands only in the bar. */
  isInMenu?: (context: ActionContext) => boolean;
  screen?: 'EditDocument' | 'RouteEditor' | 'Share' | 'Verify' | 'Filing' | 'Changes';
  /** Disabled until this device has hashed the file and found it intact. */
  needsIntactFile?: boolean;
  isDestructive?: boolean;
}

function whenAllowed(operation: DocumentOperation) {
  return ({ state, userId }: ActionContext) => isAllowed(state, userId, operation);
}

const DEFINITIONS = {
  approve: { icon: 'checkmark-circle-outline', needsIntactFile: true },
  requestChanges: { icon: 'chatbubble-ellipses-outline' },
  sign: { icon: 'finger-print-outline', needsIntactFile: true },
  complete: { icon: 'checkmark-done-outline' },
  addFile: { icon: 'cloud-upload-outline', screen: 'EditDocument' },
  replaceFile: { icon: 'cloud-upload-outline', screen: 'EditDocument' },
  send: { icon: 'paper-plane-outline', screen: 'RouteEditor' },
  resend: { icon: 'paper-plane-outline', screen: 'RouteEditor' },
  comment: { icon: 'chatbubble-outline' },
  recheckFile: { icon: 'refresh' },
  changes: {
    icon: 'git-compare-outline',
    screen: 'Changes',
    isInMenu: ({ state, userId }) => state.round > 1 && !state.guestIds.includes(userId),
  },
  delegate: { icon: 'arrow-redo-outline', isInMenu: whenAllowed('delegate') },
  takeBack: { icon: 'arrow-undo-outline', isInMenu: whenAllowed('revokeDelegation') },
  share: { icon: 'person-add-outline', screen: 'Share', isInMenu: whenAllowed('share') },
  verify: {
    icon: 'shield-checkmark-outline',
    screen: 'Verify',
    isInMenu: ({ state }) => state.round > 0,
  },
  export: { icon: 'ribbon-outline', isInMenu: whenAllowed('export') },
  exportEvidence: { icon: 'briefcase-outline', isInMenu: whenAllowed('export') },
  filing: {
    icon: 'business-outline',
    screen: 'Filing',
    isInMenu: ({ state }) => state.filingStatus !== null,
  },
  saveOriginal: {
    icon: 'download-outline',
    needsIntactFile: true,
    isInMenu: ({ state, userId }) => getVisibleFile(state, userId) !== null,
  },
  edit: { icon: 'create-outline', screen: 'EditDocument', isInMenu: whenAllowed('edit') },
  move: { icon: 'folder-outline', isInMenu: whenAllowed('move') },
  changeDeadline: { icon: 'calendar-outline', isInMenu: whenAllowed('changeDeadline') },
  nudge: { icon: 'notifications-outline', isInMenu: whenAllowed('nudge') },
  recall: { icon: 'arrow-undo-outline', isInMenu: whenAllowed('recall') },
  archive: {
    icon: 'archive-outline',
    isInMenu: ({ state, userId }) => isAllowed(state, userId, 'archive') && !state.isArchived,
  },
  restore: {
    icon: 'arrow-up-circle-outline',
    isInMenu: ({ state, userId }) => isAllowed(state, userId, 'archive') && state.isArchived,
  },
  return: {
    icon: 'arrow-undo-outline',
    isInMenu: ({ state, userId }) =>
      isAllowed(state, userId, 'requestChanges') && isAllowed(state, userId, 'return'),
  },
  decline: {
    icon: 'close-circle-outline',
    isDestructive: true,
    isInMenu: ({ state, userId, isFileChanged }) =>
      (isFileChanged || isAllowed(state, userId, 'requestChanges')) &&
      isAllowed(state, userId, 'decline'),
  },
  delete: { icon: 'trash-outline', isDestructive: true, isInMenu: whenAllowed('delete') },
} satisfies Record<string, ActionDefinition>;

export type ActionName = keyof typeof DEFINITIONS;

/**
 * Every action of the Document screen, in the menu's order. Its label is `document.actions.<name>`.
 * It opens its `screen`, runs its command in `useDocumentActions`, or else opens its sheet in `ActionSheets`.
 */
export const ACTIONS: Record<ActionName, ActionDefinition> = DEFINITIONS;
