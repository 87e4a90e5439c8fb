import { useTranslation } from 'react-i18next';

import type { DocumentState } from '../../../core/schemas/document';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { StoredFileSummary } from '../document/StoredFileSummary';

/** The file that Send will freeze. */
export function DraftCard({ state: { id: documentId, file } }: { state: DocumentState }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!file)
    return (
      <Card isList>
        <ListRow
          icon="cloud-upload-outline"
          tone="warning"
          title={t('document.actions.addFile')}
          subtitle={t('document.noFile.title')}
          onPress={() => navigation.navigate('EditDocument', { documentId })}
        />
      </Card>
    );
  return (
    <Card>
      <StoredFileSummary
        file={file}
        trailing={
          <IconButton
            icon="eye-outline"
            label={t('route.preview')}
            variant="secondary"
            needsConnection
            onPress={() => navigation.navigate('File', { documentId })}
          />
        }
      />
    </Card>
  );
}
