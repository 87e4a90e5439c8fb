import { z } from 'zod';

import { INBOX_TABS } from '../../hooks/inbox/useInbox';
import { defineRouteParam } from '../../utils/defineRouteParam';
import { URGENCIES } from '../../utils/urgentRows';

export const SENT_FILTERS = ['sent', 'drafts', 'returned', 'archived'] as const;
export type SentFilter = (typeof SENT_FILTERS)[number];

/** Which list the Inbox shows. These are its route parameters, so they survive a reload. */
export const inboxViewSchema = z.object({
  tab: defineRouteParam(z.enum(INBOX_TABS)),
  filter: defineRouteParam(z.enum(SENT_FILTERS)),
  /** Replaces the tab's list with the documents that a header counter counts. */
  urgency: defineRouteParam(z.enum(URGENCIES)),
});
export type InboxView = Partial<z.infer<typeof inboxViewSchema>>;
