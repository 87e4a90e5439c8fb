import '../../src/locales/i18n';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';

import { LIMITS } from '../../core/limits';
import { useBatchSelection } from '../../src/hooks/inbox/useBatchSelection';
import { useToastStore } from '../../src/stores/toastStore';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

function selectAllRows(rowCount: number) {
  const data = Array.from({ length: rowCount }, (_, index) => ({ id: `document${index}` }));
  const { result } = renderHook(() => useBatchSelection({ data, hasMore: false }));
  act(() => result.current.selectAll());
  return result.current.selectedRows;
}

beforeEach(() => useToastStore.setState({ message: null }));

it('selects a batch at the limit without a warning', () => {
  expect(selectAllRows(LIMITS.batchDocuments)).toHaveLength(LIMITS.batchDocuments);
  expect(useToastStore.getState().message).toBeNull();
});

it('leaves out the document past the limit, and names the limit', () => {
  expect(selectAllRows(LIMITS.batchDocuments + 1)).toHaveLength(LIMITS.batchDocuments);
  expect(useToastStore.getState().message).toContain(String(LIMITS.batchDocuments));
});

it.each([
  ['keeps', 'a colleague in the same step acts', { updatedAt: 2 }, 1],
  ['drops', 'it is sent again with another file', { round: 2, sha256: 'other' }, 0],
  ['drops', 'it reaches the user again in a later step', { currentStep: 2 }, 0],
])('%s a selected row when %s', (_outcome, _cause, changes, selectedCount) => {
  const row = { id: 'lease', round: 1, currentStep: 1, sha256: 'first', updatedAt: 1 };
  const { result, rerender } = renderHook(useBatchSelection, { initialProps: { data: [row] } });
  act(() => result.current.setRowSelected(row, true));

  rerender({ data: [{ ...row, ...changes }] });
  expect(result.current.selectedRows).toHaveLength(selectedCount);
});
