import type { Locator, Page } from '@playwright/test';

export function getNoticesTab(page: Page): Locator {
  return page.getByRole('tab', { name: /^Notifications/ });
}

/** The cards of the notice list whose title, sentence or quotation contains `text`. */
export function getNoticeCards(page: Page, text: string): Locator {
  return page.getByTestId('notice').getByRole('button', { name: text });
}
