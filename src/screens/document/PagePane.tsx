import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibleFile } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/ScreenBody';
import { DocumentViewer } from '../../components/viewer/DocumentViewer';
import { useMemberScope } from '../../hooks/useSession';

interface PagePaneProps extends Omit<ComponentProps<typeof DocumentViewer>, 'pageCount'> {
  state: DocumentState;
}

export function PagePane({ state, file, ...viewerProps }: PagePaneProps) {
  const { t } = useTranslation();
  const fileInfo = getVisibleFile(state, useMemberScope().userId);
  const { key: routeKey } = useRoute();
  const isUppermostViewer = useNavigationState(
    ({ routes }) =>
      routes.findLast(({ name }) => name === 'Document' || name === 'File')?.key === routeKey,
  );

  if (!fileInfo)
    return (
      <ScreenBody isScrollable>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('document.noFile.title')}
          message={t('document.noFile.message')}
        />
      </ScreenBody>
    );
  // A phone can mount one PDF view at a time. Without data the viewer unmounts it, and keeps its page.
  const shownFile = isUppermostViewer ? file : { ...file, data: undefined };
  return <DocumentViewer {...viewerProps} file={shownFile} pageCount={fileInfo.pageCount} />;
}
