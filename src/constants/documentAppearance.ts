import type { Tone } from './theme';
import type { DocumentKind, DocumentStatus, FilingStatus } from '../../core/schemas/document';
import type { RouteRole } from '../../core/schemas/route';
import type { IconName } from '../components/Icon';

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<DocumentStatus, Appearance> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  under_review: { tone: 'info', icon: 'time-outline' },
  signed: { tone: 'violet', icon: 'ribbon-outline' },
  completed: { tone: 'success', icon: 'checkmark-done-outline' },
  returned: { tone: 'warning', icon: 'arrow-undo-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
};

export const FILING_APPEARANCE: Record<FilingStatus, Appearance> = {
  awaiting: { tone: 'warning', icon: 'hourglass-outline' },
  filed: { tone: 'info', icon: 'paper-plane-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

export const KIND_ICONS: Record<DocumentKind, IconName> = {
  contract: 'document-text-outline',
  reconciliation: 'git-compare-outline',
  invoice: 'receipt-outline',
  government: 'business-outline',
  other: 'document-outline',
};

export const ROLE_ICONS: Record<RouteRole, IconName> = {
  coordinator: 'checkmark-circle-outline',
  signer: 'finger-print-outline',
  observer: 'eye-outline',
};
