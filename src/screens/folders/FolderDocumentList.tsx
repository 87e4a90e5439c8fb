import { useTranslation } from 'react-i18next';

import { AddDocumentButton } from '../../components/AddDocumentButton';
import { DocumentCard } from '../../components/DocumentCard';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useFolderDocuments } from '../../hooks/folders/useFolderDocuments';

interface FolderDocumentListProps {
  /** Null lists the documents that are in no folder. */
  folderId: string | null;
  isGrid?: boolean;
}

export function FolderDocumentList({ folderId, isGrid }: FolderDocumentListProps) {
  const { t } = useTranslation();
  const documents = useFolderDocuments(folderId);
  return (
    <PagedList
      isGrid={isGrid}
      source={documents}
      renderItem={(row) => <DocumentCard row={row} />}
      empty={
        <EmptyState
          icon="folder-open-outline"
          title={t('folders.emptyFolder.title')}
          message={t('folders.emptyFolder.message')}
        >
          <AddDocumentButton folderId={folderId} />
        </EmptyState>
      }
    />
  );
}
