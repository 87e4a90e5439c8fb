import { z } from 'zod';

/** What a call takes and gives. A `mutation` also carries a `requestId`, and is safe to repeat. */
export interface Contract<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> {
  kind: 'public' | 'query' | 'mutation';
  input: Input;
  output: Output;
}

export const requestEnvelopeSchema = z.object({ requestId: z.string().min(1).max(128) });

/** The output of a call that gives nothing. */
export const noOutput = z.void();

export function defineContract<
  const Kind extends Contract['kind'],
  Shape extends z.ZodRawShape,
  Output extends z.ZodType,
>(kind: Kind, inputShape: Shape, output: Output) {
  return { kind, input: z.object(inputShape), output };
}
