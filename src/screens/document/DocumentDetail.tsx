import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from './actions/ActionBar';
import { ActionSheets } from './actions/ActionSheets';
import { useDocumentActions } from './actions/useDocumentActions';
import { CommentsPanel } from './comments/CommentsPanel';
import { DetailLayout } from './DetailLayout';
import { HistoryPanel } from './history/HistoryPanel';
import { PagePane } from './PagePane';
import { StatusSummary } from './status/StatusSummary';
import { RoutePanel } from './timeline/RoutePanel';
import { useDetailTabs } from './useDetailTabs';
import { getVisibleFile } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import { IconButton } from '../../components/IconButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import type { DocumentViewerHandle } from '../../components/viewer/DocumentViewer';
import { useCommentCount } from '../../hooks/document/useCommentCount';
import { useCommentForm } from '../../hooks/document/useCommentForm';
import type { DraftDeletion } from '../../hooks/document/useDraftDeletion';
import { useFileIntegrity } from '../../hooks/document/useFileIntegrity';
import { useViewLogging } from '../../hooks/document/useViewLogging';
import type { FileSource } from '../../hooks/useCheckedFile';
import { useMemberScope, useMembership } from '../../hooks/useSession';

interface DocumentDetailProps {
  state: DocumentState;
  isStale: boolean;
  file: FileSource;
  deletion: DraftDeletion;
}

export function DocumentDetail(props: DocumentDetailProps) {
  const { isGuest } = useMembership();
  return isGuest ? <DetailContent {...props} commentCount={null} /> : <MemberDetail {...props} />;
}

/** Counts here, because the tabs remount at each rotation. The rules refuse a guest's count. */
function MemberDetail(props: DocumentDetailProps) {
  return <DetailContent {...props} commentCount={useCommentCount(props.state.id)} />;
}

function DetailContent({
  state,
  isStale,
  file,
  deletion,
  commentCount,
}: DocumentDetailProps & { commentCount: string | null }) {
  const { t } = useTranslation();
  const viewerRef = useRef<DocumentViewerHandle>(null);
  const { tab, panel, selectTab } = useDetailTabs();
  const [pageNumber, setPageNumber] = useState(1);
  const [prefersFullScreen, setPrefersFullScreen] = useState(false);
  const integrity = useFileIntegrity(state, file);
  const actions = useDocumentActions({
    state,
    file: file.data,
    integrity,
    onComment: () => selectTab('comments'),
  });
  const commentForm = useCommentForm();
  useViewLogging(state.id);

  const pageCount = getVisibleFile(state, useMemberScope().userId)?.pageCount;
  const subtitleParts = [
    t(`common.kind.${state.kind}`),
    pageCount && t('common.pages', { count: pageCount }),
    state.counterparty,
  ];
  // A failed viewer has no toolbar from which to leave full screen.
  const isFullScreen = prefersFullScreen && !file.error;

  function goToPage(targetPage: number): void {
    viewerRef.current?.goToPage(targetPage);
    selectTab('pages');
  }

  return (
    <>
      <DetailLayout
        commentCount={commentCount}
        title={state.title}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        menuButton={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('document.moreActions')}
            onPress={actions.openMenu}
          />
        }
        tab={tab}
        onTabChange={selectTab}
        isFullScreen={isFullScreen}
        summary={
          <StatusSummary
            state={state}
            isStale={isStale}
            isFileChanged={integrity.isChanged}
            onOpenRounds={actions.openRounds}
          />
        }
        actionBar={actions.hasActionBar && <ActionBar documentId={state.id} actions={actions} />}
        pages={
          <PagePane
            ref={viewerRef}
            state={state}
            file={file}
            onPageChange={setPageNumber}
            isFullScreen={isFullScreen}
            onToggleFullScreen={() => setPrefersFullScreen(!isFullScreen)}
          />
        }
      >
        {panel === 'route' && <RoutePanel state={state} onOpenRounds={actions.openRounds} />}
        {panel === 'comments' && (
          <CommentsPanel
            state={state}
            commentForm={commentForm}
            pageNumber={pageNumber}
            onGoToPage={goToPage}
          />
        )}
        {panel === 'history' && <HistoryPanel documentId={state.id} />}
      </DetailLayout>
      <ActionSheets state={state} actions={actions} deletion={deletion} />
      <LeaveGuard
        action={commentForm.addComment}
        hasUnsavedInput={commentForm.hasUnsentText && !deletion.draftSnapshot}
        title={t('document.comments.discardTitle')}
        message={t('document.comments.discardMessage')}
      />
    </>
  );
}
