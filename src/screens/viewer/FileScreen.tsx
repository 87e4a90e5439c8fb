import { useTranslation } from 'react-i18next';

import { FileReader } from './FileReader';
import { getVisibleFile } from '../../../core/engine/selectors';
import { AppError } from '../../../core/errors';
import { type DocumentState, getRoundId } from '../../../core/schemas/document';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { PageSkeleton } from '../../components/viewer/PageSkeleton';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useMemberScope } from '../../hooks/useSession';
import { usePdfPreload } from '../../hooks/viewer/usePdfPreload';
import type { ScreenProps } from '../../navigation/types';
import type { Loadable } from '../../types/loadable';

/** A read-only view of a document's current file or, with `round`, of the file sent in that round. */
export function FileScreen({ route }: ScreenProps<'File'>) {
  const { t } = useTranslation();
  const { documentId, round } = route.params;
  const { userId } = useMemberScope();
  const source = useLiveRecord('documentStates', documentId);
  usePdfPreload();

  const state = source.data;
  if (!state) return <UnloadedFile source={source} />;
  if (round !== undefined && round !== state.round)
    return <EarlierFile state={state} round={round} />;

  const file = round === undefined ? getVisibleFile(state, userId) : state.sentFile;
  if (file) return <FileReader state={state} file={file} round={round} />;
  return (
    <Screen title={state.title}>
      <EmptyState
        icon="document-outline"
        title={t('viewer.file.missingTitle')}
        message={t('viewer.file.missingMessage')}
      />
    </Screen>
  );
}

function EarlierFile({ state, round }: { state: DocumentState; round: number }) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const source = useLiveRecord('rounds', getRoundId(state.id, round));

  if (!source.data) return <UnloadedFile source={source} />;
  const { file, readerIds } = source.data;
  if (readerIds.includes(userId)) return <FileReader state={state} file={file} round={round} />;
  return (
    <Screen title={state.title}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('viewer.file.closedRoundTitle')}
        message={t('viewer.file.closedRoundMessage', { name: state.initiator.fullName })}
      />
    </Screen>
  );
}

/** The screen while `source` is loading, has failed, or has no record. */
function UnloadedFile({ source }: { source: Loadable<unknown> }) {
  const { t } = useTranslation();
  const error = source.error ?? (source.data === null ? new AppError('not_found') : null);
  return (
    <Screen title={t('viewer.file.title')}>
      {error ? <ErrorState error={error} onRetry={source.refetch} /> : <PageSkeleton />}
    </Screen>
  );
}
