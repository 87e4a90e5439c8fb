import { afterAll, expect, it } from 'vitest';

import { createUserFirestore, isPermitted, loadRules } from './rulesEnvironment';
import { DRAWING, drawingSchema } from '../../core/schemas/signatureMark';
import { startIsolatedServer } from '../support/isolatedServer';
import { createUser } from '../support/team';

const LONGEST_DRAWING = `M1 1${'L2 2'.repeat(DRAWING.maxLength / 4 - 1)}`;

const server = await startIsolatedServer();
const user = await createUser('Ada Byron', server);
const rules = await loadRules(server);
const profile = createUserFirestore(rules, user).doc(`users/${user.userId}`);
afterAll(() => Promise.all([rules.cleanup(), server.close()]));

function tryStoreDrawing(drawing: unknown): Promise<boolean> {
  return isPermitted(profile.update({ drawing }));
}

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
