import { useTranslation } from 'react-i18next';

import { FileReader } from './FileReader';
import { getVisibleFile } from '../../../core/engine/selectors';
import { AppError } from '../../../core/errors';
import { type DocumentState, getRoundId } from '../../../core/schemas/document';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { PageSkeleton } from '../../components/viewer/PageSkeleton';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useMemberScope } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

/** A read-only view of a document's current file or, with `round`, of the file sent in that round. */
export function FileScreen({ route }: ScreenProps<'File'>) {
  const { t } = useTranslation();
  const { documentId, round, page } = route.params;
  const source = useDocumentState(documentId);
  return (
    <DocumentGate title={t('viewer.file.title')} documentId={documentId} source={source}>
      {(state) => <RequestedFile state={state} round={round} page={page} />}
    </DocumentGate>
  );
}

interface RequestedFileProps {
  state: DocumentState;
  round: number | undefined;
  page: number | undefined;
}

function RequestedFile({ state, round, page }: RequestedFileProps) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  if (round !== undefined && round !== state.round)
    return <EarlierFile state={state} round={round} page={page} />;

  const file = round === undefined ? getVisibleFile(state, userId) : state.sentFile;
  if (file) return <FileReader state={state} file={file} round={round} page={page} />;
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

function EarlierFile({ state, round, page }: RequestedFileProps & { round: number }) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const source = useLiveRecord('rounds', getRoundId(state.id, round));

  if (!source.data) {
    const error = source.data === null ? new AppError('not_found') : source.error;
    return (
      <Screen title={state.title}>
        {error ? <ErrorState error={error} onRetry={source.refetch} /> : <PageSkeleton />}
      </Screen>
    );
  }
  const { file, readerIds } = source.data;
  if (readerIds.includes(userId))
    return <FileReader state={state} file={file} round={round} page={page} />;
  return (
    <Screen title={state.title}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('viewer.file.closedRoundTitle')}
        message={t('viewer.file.closedRoundMessage')}
      />
    </Screen>
  );
}
