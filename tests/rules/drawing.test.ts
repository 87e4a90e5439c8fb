import { afterAll, beforeAll, expect, it } from 'vitest';

import { listAllowedCallers } from './accessFixture';
import { createRulesEnvironment, isPermitted, type RulesEnvironment } from './rulesEnvironment';
import { DRAWING, drawingSchema } from '../../core/schemas/signatureMark';

const LONGEST_DRAWING = `M1 1${'L2 2'.repeat(DRAWING.maxLength / 4 - 1)}`;

let environment: RulesEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.close());

function tryStoreDrawing(drawing: unknown, caller = 'initiator'): Promise<boolean> {
  const user = environment.clients[caller].doc(`users/${environment.initiator.userId}`);
  return isPermitted(user.update({ drawing }));
}

it("only its owner can write a user's drawing", async () => {
  expect(
    await listAllowedCallers(environment, (caller) => tryStoreDrawing('M1 1L2 2', caller)),
  ).toEqual(new Set(['initiator']));
});

it.each([
  ['two strokes from corner to corner', 'M0 0L600 300M599 0L0 299'],
  ['the greatest length', LONGEST_DRAWING],
])('the rules and the schema both accept a drawing with %s', async (_, drawing) => {
  expect(await tryStoreDrawing(drawing)).toBe(true);
  expect(drawingSchema.safeParse(drawing).success).toBe(true);
});

it.each([
  ['one character too many', `${LONGEST_DRAWING}2`],
  ['a point beyond the width', 'M0 0L601 10'],
  ['a point beyond the height', 'M0 0L10 301'],
  ['a single point', 'M1 1'],
  ['another path command', 'M0 0C1 1 2 2 3 3'],
  ['markup', 'M0 0L1 1"/><script>'],
  ['a trailing line break', 'M0 0L1 1\n'],
  ['no content', ''],
  ['the value null', null],
  ['a number as its value', 7],
])('the rules refuse a drawing with %s', async (_, drawing) => {
  expect(await tryStoreDrawing(drawing)).toBe(false);
});
