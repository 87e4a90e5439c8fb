import { useTranslation } from 'react-i18next';

import { CommentCard } from './CommentCard';
import { CommentComposer } from './CommentComposer';
import { findDenialCode } from '../../../../core/engine/permissions';
import { getVisibleFile } from '../../../../core/engine/selectors';
import { queryComments } from '../../../../core/queries/documentRecords';
import type { DocumentState } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import type { CommentForm } from '../../../hooks/document/useCommentForm';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberScope } from '../../../hooks/useSession';

interface CommentsPanelProps {
  state: DocumentState;
  commentForm: CommentForm;
  /** The page that the viewer shows. */
  pageNumber: number;
  onGoToPage: (pageNumber: number) => void;
}

export function CommentsPanel({ state, commentForm, pageNumber, onGoToPage }: CommentsPanelProps) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const comments = useLiveList(queryComments({ documentId: state.id }));
  const denialCode = findDenialCode(state, userId, 'comment');
  const file = getVisibleFile(state, userId);
  // A replacement file can have fewer pages than the one that `pageNumber` came from.
  const linkablePageNumber = file && Math.min(pageNumber, file.pageCount);

  return (
    <PagedList
      source={comments}
      header={
        denialCode ? (
          <Callout icon="lock-closed-outline" message={t(`errors.${denialCode}`)}>
            {commentForm.hasUnsentText && (
              <AppText variant="small" selectable>
                {t('document.comments.unsent', { text: commentForm.form.getValues('text') })}
              </AppText>
            )}
          </Callout>
        ) : (
          <CommentComposer
            documentId={state.id}
            commentForm={commentForm}
            pageNumber={linkablePageNumber}
          />
        )
      }
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('document.comments.emptyTitle')}
          message={t(
            denialCode ? 'document.comments.emptyReadOnly' : 'document.comments.emptyMessage',
          )}
        />
      }
      renderItem={(comment) => (
        <CommentCard comment={comment} state={state} onGoToPage={onGoToPage} />
      )}
    />
  );
}
