import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { containsSearchText } from '../../../core/search/folding';
import { callServer } from '../../services/callService';
import { useDebouncedValue } from '../useDebouncedValue';
import { useMembership } from '../useSession';

const SUGGESTION_COUNT = 3;
const DEBOUNCE_MS = 300;

/** Counterparties of the latest documents that match `typedText`. A failed search suggests none. */
export function useCounterpartySuggestions(typedText: string, isEnabled: boolean): string[] {
  const { workspaceId } = useMembership();
  const text = useDebouncedValue(typedText, DEBOUNCE_MS);
  const { data } = useQuery({
    queryKey: ['counterparties', workspaceId, text],
    queryFn: () => callServer('searchDocuments', { workspaceId, text }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });

  const names = new Set(data?.rows.flatMap(({ counterparty }) => counterparty ?? []));
  return [...names]
    .filter((name) => name !== typedText && containsSearchText(name, typedText))
    .slice(0, SUGGESTION_COUNT);
}
