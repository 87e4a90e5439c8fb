import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from './actions/ActionBar';
import { ActionSheets } from './actions/ActionSheets';
import { useDocumentActions } from './actions/useDocumentActions';
import { CommentsPanel } from './comments/CommentsPanel';
import { DetailLayout } from './DetailLayout';
import type { DetailTab } from './DetailTabs';
import { HistoryPanel } from './history/HistoryPanel';
import { PagePane } from './PagePane';
import { StatusSummary } from './status/StatusSummary';
import { RoutePanel } from './timeline/RoutePanel';
import { getVisibleFile } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import { IconButton } from '../../components/IconButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import type { DocumentViewerHandle } from '../../components/viewer/DocumentViewer';
import { useCommentForm } from '../../hooks/document/useCommentForm';
import type { DraftDeletion } from '../../hooks/document/useDraftDeletion';
import { useViewLogging } from '../../hooks/document/useViewLogging';
import { useIsWide } from '../../hooks/useLayout';
import { useMemberScope } from '../../hooks/useSession';
import type { CheckedFile } from '../../services/fileService';
import type { Loadable } from '../../types/loadable';

interface DocumentDetailProps {
  state: DocumentState;
  file: Loadable<CheckedFile>;
  deletion: DraftDeletion;
}

export function DocumentDetail({ state, file, deletion }: DocumentDetailProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const viewerRef = useRef<DocumentViewerHandle>(null);
  const [selectedTab, setSelectedTab] = useState<DetailTab>('pages');
  const [pageNumber, setPageNumber] = useState(1);
  const [prefersFullScreen, setPrefersFullScreen] = useState(false);
  const actions = useDocumentActions(state, file.data);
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
  // A wide window always shows the pages, so they have no tab there.
  const tab = isWide && selectedTab === 'pages' ? 'route' : selectedTab;

  function goToPage(targetPage: number): void {
    viewerRef.current?.goToPage(targetPage);
    if (!isWide) setSelectedTab('pages');
  }

  return (
    <>
      <DetailLayout
        documentId={state.id}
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
        onTabChange={setSelectedTab}
        isFullScreen={isFullScreen}
        summary={<StatusSummary state={state} file={file.data} onOpenRounds={actions.openRounds} />}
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
        {tab === 'route' && <RoutePanel state={state} onOpenRounds={actions.openRounds} />}
        {tab === 'comments' && (
          <CommentsPanel
            state={state}
            form={commentForm}
            pageNumber={pageNumber}
            onGoToPage={goToPage}
          />
        )}
        {tab === 'history' && <HistoryPanel documentId={state.id} />}
      </DetailLayout>
      <ActionSheets state={state} actions={actions} deletion={deletion} />
      <LeaveGuard
        hasUnsavedInput={commentForm.formState.dirtyFields.text === true && !deletion.draftSnapshot}
        title={t('document.comments.discardTitle')}
        message={t('document.comments.discardMessage')}
      />
    </>
  );
}
