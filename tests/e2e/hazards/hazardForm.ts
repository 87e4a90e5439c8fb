import type { Locator, Page } from '@playwright/test';

import type { CallName } from '../../../core/contracts';
import type { OpenOptions } from '../support/fixtures';

/** One form or sheet that changes data, with the records that it acts on. */
export interface HazardForm {
  openOptions: OpenOptions;
  preparePage?: (page: Page) => Promise<unknown>;
  /** The button whose menu holds the first of `openers`. */
  menu?: string;
  /** The buttons that open the sheet, in order. A form that is a screen has none. */
  openers?: (string | RegExp)[];
  /** The text field's label, and two different values for it. */
  field?: { label: string | RegExp; values?: [string, string] };
  /** Fills in what the form requires beside `field`. */
  completeForm?: (scope: Locator) => Promise<unknown>;
  confirm: string | RegExp | ((scope: Locator) => Locator);
  /** `documents:commit` is a direct write to Firestore. */
  request: CallName | 'documents:commit';
  /** What the screen says after a lost request. Defaults to "Connection needed", with Retry. */
  lostRequestText?: string;
  /** A dismissal stops the work after the request in flight, in place of being refused. */
  isStoppable?: boolean;
  /** What the screen says after a success, if the confirming button does not go away. */
  successText?: string;
  readStored: () => Promise<unknown>;
  /** What `readStored` gives after a success. Defaults to the field's value. */
  result?: unknown;
  /** A change by a second device while the request is in flight. */
  changeElsewhere: () => Promise<unknown>;
  /** What the screen says if that change makes the server refuse the request. */
  refusalText?: string | RegExp;
  /** Otherwise: whether that change is still stored. */
  isOtherChangeKept?: () => Promise<boolean>;
}

export type HazardTable = Record<string, () => Promise<HazardForm>>;
