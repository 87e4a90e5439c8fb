import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddDocumentButton } from '../../components/AddDocumentButton';
import { DocumentList } from '../../components/DocumentList';
import { EmptyState } from '../../components/EmptyState';
import { MigrationNotice } from '../../components/MigrationNotice';
import { useFolderDocuments } from '../../hooks/folders/useFolderDocuments';
import { useIncomingFilesFolder } from '../../hooks/useIncomingFiles';

interface FolderDocumentListProps {
  /** Null lists the documents that are in no folder. */
  folderId: string | null;
  header?: ReactNode;
}

export function FolderDocumentList({ folderId, header }: FolderDocumentListProps) {
  const { t } = useTranslation();
  const documents = useFolderDocuments(folderId);
  useIncomingFilesFolder(folderId);
  return (
    <>
      <MigrationNotice />
      <DocumentList
        header={header}
        source={documents}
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
    </>
  );
}
