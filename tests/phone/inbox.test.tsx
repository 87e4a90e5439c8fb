import '../../src/locales/i18n';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { onSnapshot } from 'firebase/firestore';
import { RefreshControl } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createDraftState } from '../../core/engine/drafting';
import { toDocumentRow } from '../../core/engine/projections';
import type { DocumentRow } from '../../core/schemas/document';
import { ProgressLabel } from '../../src/components/DocumentCardFacts';
import { ThemedRoot } from '../../src/components/ThemedRoot';
import { SessionContext } from '../../src/hooks/useSession';
import { InboxScreen } from '../../src/screens/inbox/InboxScreen';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-navigation/native', () => {
  const navigation = { addListener: () => () => undefined };
  return { useIsFocused: () => true, useNavigation: () => navigation };
});
jest.mock('firebase/firestore', () => ({
  limit: jest.fn(),
  onSnapshot: jest.fn(),
  snapshotEqual: (first, second) => JSON.stringify(first.data()) === JSON.stringify(second.data()),
  query: (spec) => spec,
}));
jest.mock('../../src/components/AddButton', () => ({ AddButton: () => null }));
jest.mock('../../src/components/DocumentCardFacts', () => {
  const facts = jest.requireActual('../../src/components/DocumentCardFacts');
  return { ...facts, ProgressLabel: jest.fn(facts.ProgressLabel) };
});
jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('../../src/screens/signing/BatchSheet', () => ({}));
jest.mock('../../src/services/offlineCache', () => ({
  loadOfflineCopy: async () => null,
  saveOfflineCopy: jest.fn(),
}));
jest.mock('../../src/services/recordService', () => ({ toClientQuery: (spec) => spec }));

jest.useFakeTimers();

const MEMBERSHIP = { workspaceId: 'workspace', workspaceName: 'Acme', userId: 'ada' };
const ROWS = ['Lease', 'Waybill', 'Price list'].map(createPendingRow);

function createPendingRow(title: string): DocumentRow {
  const { state } = createDraftState(
    {
      id: title,
      title,
      workspaceId: MEMBERSHIP.workspaceId,
      kind: 'other',
      folderId: null,
      counterparty: null,
    },
    { actor: { userId: 'ben', fullName: 'Ben Okri', position: null }, at: 0 },
  );
  return {
    ...toDocumentRow(state),
    status: 'under_review',
    pendingSince: 0,
    pendingIds: [MEMBERSHIP.userId],
  };
}

/** Answers the newest listener of "Needs my action". Like Firestore, `data()` gives a new object each time. */
function emitSnapshot(changedRows: DocumentRow[], { fromCache = false } = {}): void {
  const toRecord = (row: DocumentRow) => ({ id: row.id, data: () => ({ ...row }) });
  const [, , onNext] = jest
    .mocked(onSnapshot)
    .mock.calls.findLast(([spec]) => spec.filters.some(([field]) => field === 'pendingIds'));
  act(() =>
    onNext({
      metadata: { fromCache },
      docs: ROWS.map((row) => toRecord(changedRows.find(({ id }) => id === row.id) ?? row)),
      docChanges: () => changedRows.map((row) => ({ doc: toRecord(row) })),
    }),
  );
}

/** The rows that render when `changedRow` arrives. */
function listRenderedTitles(changedRow: DocumentRow): string[] {
  jest.mocked(ProgressLabel).mockClear();
  emitSnapshot([changedRow]);
  return jest.mocked(ProgressLabel).mock.calls.map(([{ row }]) => row.title);
}

beforeEach(async () => {
  render(
    <SessionContext value={{ membership: MEMBERSHIP }}>
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <QueryClientProvider
          client={new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } })}
        >
          <ThemedRoot>
            <InboxScreen route={{}} />
          </ThemedRoot>
        </QueryClientProvider>
      </SafeAreaInsetsContext>
    </SessionContext>,
  );
  emitSnapshot(ROWS);
  await act(() => jest.runOnlyPendingTimersAsync());
});

it('re-renders one row when one status changes', () => {
  expect(listRenderedTitles({ ...ROWS[1], status: 'signed' })).toEqual(['Waybill']);
});

it('re-renders one row when one status changes in selection mode', () => {
  fireEvent(screen.getByText('Lease'), 'longPress');
  expect(listRenderedTitles({ ...ROWS[1], status: 'signed' })).toEqual(['Waybill']);
});

it('ends the refresh spinner when the server never answers', async () => {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

it('shows the refresh spinner from the pull until the server answers', () => {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  emitSnapshot(ROWS);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

it('marks the list as out of date when its listener loses the server', async () => {
  emitSnapshot([], { fromCache: true });
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

it('starts a selection with the row that is long-pressed', () => {
  fireEvent(screen.getByText('Waybill'), 'longPress');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Waybill/);
});
