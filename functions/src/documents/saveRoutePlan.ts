import { loadDocument, stageTransition } from './changeDocument';
import { editPlan } from '../../../core/engine/drafting';
import { assertPlanIsCurrent, hashPlan } from '../../../core/engine/planEditing';
import type { CallHandler } from '../server/context';

export const saveRoutePlan: CallHandler<'saveRoutePlan'> = async (context) => {
  const { documentId, steps, deadline, basePlanHashes } = context.input;
  const plan = { steps, deadline };
  const state = await loadDocument(context, documentId);
  assertPlanIsCurrent(state, plan, basePlanHashes);
  stageTransition(context, state, (command) => editPlan(state, command, plan));

  // An unchanged plan is not committed.
  const isUnchanged = hashPlan(plan) === hashPlan(state.plan);
  return { revision: isUnchanged ? state.revision : state.revision + 1 };
};
