import { changeDocument } from './changeDocument';
import { editPlan } from '../../../core/engine/drafting';
import type { CallHandler } from '../server/context';

export const saveRoutePlan: CallHandler<'saveRoutePlan'> = (context) => {
  const { steps, deadline } = context.input;
  return changeDocument(context, (state, command) => editPlan(state, command, { steps, deadline }));
};
