import { loadDocument, stageTransition } from './changeDocument';
import { editPlan } from '../../../core/engine/drafting';
import { assertPlanIsCurrent, hashPlan } from '../../../core/engine/planEditing';
import { assertThat } from '../../../core/errors';
import type { CallHandler } from '../server/context';

export const saveRoutePlan: CallHandler<'saveRoutePlan'> = async (context) => {
  const { documentId, steps, deadline, basePlanHashes, fileId } = context.input;
  const plan = { steps, deadline };
  const state = await loadDocument(context, documentId);
  assertThat(
    fileId === null || fileId === state.file?.fileId,
    'placement_file_replaced',
    `\`fileId\` ${fileId} is not the document's current file`,
  );
  assertPlanIsCurrent(state, plan, basePlanHashes);
  stageTransition(context, state, (command) => editPlan(state, command, plan));

  // An unchanged plan is not committed.
  const isUnchanged = hashPlan(plan) === hashPlan(state.plan);
  return { revision: isUnchanged ? state.revision : state.revision + 1 };
};
