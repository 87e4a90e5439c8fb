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
