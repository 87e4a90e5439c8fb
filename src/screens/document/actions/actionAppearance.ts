import type { ActionName } from './actionLists';
import type { ButtonVariant } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';

export const ACTION_APPEARANCE: Record<ActionName, { icon: IconName; variant: ButtonVariant }> = {
  approve: { icon: 'checkmark-circle-outline', variant: 'primary' },
  return: { icon: 'arrow-undo-outline', variant: 'secondary' },
  sign: { icon: 'finger-print-outline', variant: 'primary' },
  decline: { icon: 'close-circle-outline', variant: 'dangerText' },
  complete: { icon: 'checkmark-done-outline', variant: 'primary' },
  addFile: { icon: 'cloud-upload-outline', variant: 'primary' },
  send: { icon: 'paper-plane-outline', variant: 'primary' },
  resend: { icon: 'paper-plane-outline', variant: 'primary' },
  share: { icon: 'person-add-outline', variant: 'secondary' },
  verify: { icon: 'shield-checkmark-outline', variant: 'secondary' },
  export: { icon: 'ribbon-outline', variant: 'secondary' },
  filing: { icon: 'business-outline', variant: 'primary' },
  saveOriginal: { icon: 'download-outline', variant: 'secondary' },
  edit: { icon: 'create-outline', variant: 'secondary' },
  move: { icon: 'folder-outline', variant: 'secondary' },
  nudge: { icon: 'notifications-outline', variant: 'secondary' },
  recall: { icon: 'arrow-undo-outline', variant: 'text' },
  archive: { icon: 'archive-outline', variant: 'secondary' },
  restore: { icon: 'arrow-up-circle-outline', variant: 'secondary' },
  delete: { icon: 'trash-outline', variant: 'danger' },
};
