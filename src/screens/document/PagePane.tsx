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

export function PagePane({ state, ...viewerProps }: PagePaneProps) {
  const { t } = useTranslation();
  const fileInfo = getVisibleFile(state, useMemberScope().userId);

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
  return (
    <DocumentViewer
      {...viewerProps}
      reference={{ documentId: state.id, sha256: fileInfo.sha256 }}
      pageCount={fileInfo.pageCount}
    />
  );
}
