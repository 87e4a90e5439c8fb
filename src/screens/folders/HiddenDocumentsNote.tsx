import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { useFolderDocuments } from '../../hooks/folders/useFolderDocuments';
import { useFolders } from '../../hooks/folders/useFolders';

/** For a folder that the server reports as not empty: explains it if the user sees nothing in it. */
export function HiddenDocumentsNote({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const hasNoRows = useFolderDocuments(folderId, { pageSize: 1 }).data?.length === 0;
  const hasNoSubfolders = useFolders().data?.every(({ parentId }) => parentId !== folderId);
  if (!hasNoRows || !hasNoSubfolders) return null;
  return <Callout tone="warning" icon="lock-closed-outline" message={t('folders.delete.hidden')} />;
}
