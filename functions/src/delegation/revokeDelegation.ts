import { takeBackOwnTurns } from '../../../core/engine/delegation';
import { changeDocument } from '../documents/changeDocument';
import type { CallHandler } from '../server/context';

export const revokeDelegation: CallHandler<'revokeDelegation'> = (context) =>
  changeDocument(context, takeBackOwnTurns);
