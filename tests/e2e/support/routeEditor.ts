import type { Page } from '@playwright/test';

import { getButton, getStepCard } from './documents';
import { expect, type OpenOptions } from './fixtures';
import type { Plan } from '../../../core/engine/planEditing';
import { createParallelStep, createSequentialStep } from '../../support/routes';
import { createTeam } from '../../support/team';

export const DEADLINE = Date.parse('2099-01-15T18:30Z');

/** A draft with a deadline and two steps: coordinator Ada, then signers Ben and Cleo in parallel. */
export async function createPlannedDraft() {
  const team = await createTeam(['Ada Lind', 'Ben Okafor', 'Cleo Marsh']);
  const { owner, workspaceId } = team;
  const [ada, ben, cleo] = team.members;
  const documentId = await team.createDraft();
  const plan: Plan = {
    steps: [
      createSequentialStep(['coordinator', ada]),
      createParallelStep(['signer', ben], ['signer', cleo]),
    ],
    deadline: DEADLINE,
  };
  const readState = () => team.readState(documentId);
  const savePlan = (nextPlan: Plan) => owner.call('saveRoutePlan', { documentId, ...nextPlan });
  await savePlan(plan);

  return {
    team,
    documentId,
    plan,
    readState,
    savePlan,
    openOptions: {
      user: owner,
      workspaceId,
      path: `/documents/${documentId}/route`,
    } as OpenOptions,
    expectStoredPlan: (expected: Plan) =>
      expect.poll(async () => (await readState()).plan).toEqual(expected),
  };
}

export function getDeadlineField(page: Page) {
  return page.getByLabel('Deadline', { exact: true });
}

export async function openParticipant(page: Page, stepNumber: number, name: string): Promise<void> {
  await getStepCard(page, stepNumber).getByRole('button', { name }).click();
}

export async function removeStep(page: Page, stepNumber: number): Promise<void> {
  await getButton(page, `Remove step ${stepNumber}`).click();
}
