import type { DEMO_USERS } from './demoUsers';
import type { DocumentKind } from '../../core/schemas/document';
import type { RouteAction, RouteRole } from '../../core/schemas/route';
import type { Placement } from '../../core/schemas/signatureMark';

export type DemoUserKey = keyof typeof DEMO_USERS;

/** Each parent comes before its children. */
export const DEMO_FOLDERS = [
  { name: 'Contracts', parent: null },
  { name: 'Carriers', parent: 'Contracts' },
  { name: 'Property and equipment', parent: 'Contracts' },
  { name: 'Finance', parent: null },
  { name: 'Supplier invoices', parent: 'Finance' },
  { name: 'Port authority', parent: null },
] as const;

export type DemoEvent = { hoursAgo: number; by: DemoUserKey } & (
  | { action: RouteAction; comment?: string }
  | { action: 'comment'; text: string; page?: number }
  | { action: 'upload'; createPdf: () => Promise<Uint8Array> }
  | { action: 'share'; with: DemoUserKey }
  | { action: 'send' | 'complete' | 'nudge' }
);

export interface DemoDocument {
  title: string;
  kind: DocumentKind;
  counterparty: string;
  folder: (typeof DEMO_FOLDERS)[number]['name'];
  /** One object per step. A step with several people is parallel. */
  route: Partial<Record<DemoUserKey, RouteRole>>[];
  placements?: Partial<Record<DemoUserKey, Placement>>;
  message?: string;
  isConfidential?: boolean;
  /** Days from today; negative for a deadline that has passed. */
  deadlineInDays?: number;
  /** Oldest first. The first event's author is the initiator. */
  events: [DemoEvent, ...DemoEvent[]];
}
