import { afterAll, beforeAll, expect, test } from 'vitest';

import { HOUR_MS } from '../../core/durations';
import { isOverdue } from '../../core/engine/selectors';
import { type DocumentRow, documentStatusSchema } from '../../core/schemas/document';
import { readDocumentState } from '../../dev/client/UserClient';
import { buildDemoWorkspace } from '../../dev/demo/buildDemoWorkspace';
import { MANAGING_DIRECTOR_DRAWING } from '../../dev/demo/demoDrawing';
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

test('the demo has a drawn signature in a placed box', async () => {
  const documentId = rows.find(({ title }) => title === 'Packaging supply agreement').id;
  const signatures = await server.db
    .collection('signatures')
    .where('documentId', '==', documentId)
    .get();
  const { steps } = await readDocumentState(server, documentId);

  expect(signatures.docs.map((snapshot) => snapshot.get('drawing'))).toEqual([
    MANAGING_DIRECTOR_DRAWING,
  ]);
  expect(steps[1]?.participants).toMatchObject([{ state: 'signed', placement: { page: 3 } }]);
});
