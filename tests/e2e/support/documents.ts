import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { RouteRole } from '../../../core/schemas/route';

interface PickedFile {
  name: string;
  bytes: Buffer;
}

interface RouteStep {
  isParallel?: boolean;
  participants: [role: RouteRole, fullName: string][];
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** The top of the Document screen: the status, who holds the document, and any reason or warning. */
export function getStatusSummary(page: Page): Locator {
  return page.getByRole('region', { name: 'Status' });
}

export async function expectStatus(page: Page, status: string): Promise<void> {
  await expect(getStatusSummary(page).getByText(status, { exact: true })).toBeVisible();
}

export async function openTab(
  page: Page,
  name: 'Document' | 'Route' | 'Comments' | 'History',
): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Starts on the New document or Edit document screen, and ends when the form shows the file. */
export async function pickPdf(page: Page, file: PickedFile): Promise<void> {
  await submitFilePicker(page, file);
  await getButton(page, `Remove ${file.name}`).waitFor();
}

export async function submitFilePicker(page: Page, { name, bytes }: PickedFile): Promise<void> {
  // A buffer would reach the page as base64, which takes seconds for a large file.
  const directory = path.join('test-results/uploads', randomUUID());
  const filePath = path.join(directory, name);
  await mkdir(directory, { recursive: true });
  await writeFile(filePath, bytes);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Upload PDF|Change$)/ }).click();
  await (await fileChooser).setFiles(filePath);
}

/** Goes from the New document screen to the route editor, and returns the draft's id. */
export async function uploadDocument(
  page: Page,
  file: PickedFile,
  { title, kind }: { title?: string; kind?: string } = {},
): Promise<string> {
  await pickPdf(page, file);
  if (title) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (kind) await page.getByRole('radio', { name: kind }).click();
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL(/\/route$/);
  return String(new URL(page.url()).pathname.split('/')[2]);
}

export function getStepCard(page: Page, stepNumber: number): Locator {
  return page.getByRole('group', { name: `Step ${stepNumber}`, exact: true });
}

/** Starts on a route editor with no participants. */
export async function buildRoute(page: Page, steps: RouteStep[]): Promise<void> {
  for (const [stepIndex, { isParallel, participants }] of steps.entries()) {
    if (stepIndex > 0) await getButton(page, 'Add step').click();
    const card = getStepCard(page, stepIndex + 1);
    for (const [role, fullName] of participants) {
      await getButton(card, `Add ${role}`).click();
      await page.getByRole('dialog').getByRole('button', { name: fullName }).click();
    }
    if (isParallel) await card.getByText('Parallel', { exact: true }).click();
  }
}

/** Goes from the route editor to the Document screen. */
export async function sendRoute(page: Page): Promise<void> {
  await getButton(page, 'Send').click();
  await expectStatus(page, 'Under review');
}

async function submitAction(page: Page, name: string, comment?: string): Promise<void> {
  await getButton(page, name).click();
  const sheet = page.getByRole('dialog');
  if (comment) await sheet.getByRole('textbox').fill(comment);
  await getButton(sheet, name).click();
  await expect(sheet).toBeHidden();
}

export function approveOpenDocument(page: Page, comment?: string): Promise<void> {
  return submitAction(page, 'Approve', comment);
}

export function returnOpenDocument(page: Page, reason: string): Promise<void> {
  return submitAction(page, 'Return', reason);
}

export function declineOpenDocument(page: Page, reason: string): Promise<void> {
  return submitAction(page, 'Decline', reason);
}

export function recallOpenDocument(page: Page, reason: string): Promise<void> {
  return submitAction(page, 'Recall', reason);
}

export async function postComment(
  page: Page,
  text: string,
  { isLinkedToPage = false } = {},
): Promise<void> {
  await openTab(page, 'Comments');
  const field = page.getByRole('textbox', { name: 'Comment' });
  await field.fill(text);
  if (isLinkedToPage) await page.getByRole('checkbox', { name: 'Link to page' }).check();
  await getButton(page, 'Post').click();
  await expect(field).toHaveValue('');
}
