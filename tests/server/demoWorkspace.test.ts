import { afterAll, beforeAll, expect, test } from 'vitest';

import { HOUR_MS } from '../../core/durations';
import { isOverdue } from '../../core/engine/selectors';
import { type DocumentRow, documentStatusSchema } from '../../core/schemas/document';
import { buildDemoWorkspace } from '../../dev/demo/buildDemoWorkspace';
import { DEMO_USERS } from '../../dev/demo/demoUsers';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';

let server: IsolatedServer;
let rows: DocumentRow[];

beforeAll(async () => {
  server = await startIsolatedServer();
  const { clock, db } = server;
  await buildDemoWorkspace(server, (hoursAgo) =>
    clock.advance(Date.now() - Math.round(hoursAgo * HOUR_MS) - clock.now()),
  );
  rows = (await db.collection('documents').get()).docs.map(
    (snapshot) => snapshot.data() as DocumentRow,
  );
});

afterAll(() => server.close());

test('the demo has a document in every status', () => {
  expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(documentStatusSchema.options));
});

test('every demo user has a document that needs their action', () => {
  const names = Object.values(DEMO_USERS).map(({ fullName }) => fullName);

  expect(new Set(rows.flatMap(({ pendingNames }) => pendingNames))).toEqual(new Set(names));
});

test('one demo document is overdue', () => {
  expect(rows.filter((row) => isOverdue(row, Date.now()))).toHaveLength(1);
});
