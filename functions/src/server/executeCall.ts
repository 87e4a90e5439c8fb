import type { DecodedIdToken } from 'firebase-admin/auth';
import type { z } from 'zod';

import { readSession } from './authentication';
import type { CallSource, StoreContext } from './context';
import { hashSource } from './hashSource';
import { loadCallerContext } from './loadCallerContext';
import type { ServerParts } from './parts';
import { runMutation } from './runMutation';
import { contracts, isCallName } from '../../../core/contracts';
import { type Contract, requestEnvelopeSchema } from '../../../core/contracts/defineContract';
import { AppError, assertThat } from '../../../core/errors';
import { callHandlers } from '../callHandlers';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Twice the largest valid input. Unicode normalization takes quadratic time on hostile text. */
const MAX_INPUT_LENGTH = 16_384;

interface CallRequest {
  name: string;
  token: DecodedIdToken | undefined;
  data: unknown;
  source: string;
}

type UntypedHandler = (context: StoreContext & CallSource & { input: unknown }) => Promise<unknown>;

/** Authenticates, validates and runs one call, and commits what its handler staged. */
export async function executeCall(
  parts: ServerParts,
  { name, token, data, source }: CallRequest,
): Promise<unknown> {
  assertThat(isCallName(name), 'not_found');
  if (JSON.stringify(data ?? null).length > MAX_INPUT_LENGTH)
    throw new AppError('invalid_input', `The input exceeds ${MAX_INPUT_LENGTH} characters of JSON`);
  const contract: Contract = contracts[name];
  // TypeScript cannot correlate the two look-ups by `name`; `CallHandlers` checks each pair.
  const handler = callHandlers[name] as UntypedHandler;
  const getSourceId = () => hashSource(parts.settings.signInCodeSecret, source);

  if (contract.kind === 'public') {
    const input = parseInput(contract.input, data);
    return runUnitOfWork(parts, (context) => handler({ ...context, input, getSourceId }));
  }

  const session = readSession(token);
  const input = parseInput(contract.input, data);
  if (contract.kind === 'query') {
    return runUnitOfWork(parts, async (context) =>
      handler({ ...(await loadCallerContext(context, { session, input })), input, getSourceId }),
    );
  }

  const { requestId } = parseInput(requestEnvelopeSchema, data);
  return runMutation(parts, { session, input, requestKey: `${name}/${requestId}` }, (context) =>
    handler({ ...context, input, getSourceId }),
  );
}

function parseInput<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new AppError(
    'invalid_input',
    `Invalid parameter "${issue?.path.join('.')}": ${issue?.message}`,
  );
}
