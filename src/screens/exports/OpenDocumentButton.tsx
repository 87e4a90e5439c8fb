import { useTranslation } from 'react-i18next';

import type { FileMatch } from '../../../core/contracts/exports';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function OpenDocumentButton({ match: { documentId, title } }: { match: FileMatch }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('exporting.check.openDocument')}
      aria-label={t('exporting.check.openDocumentLabel', { title })}
      variant="secondary"
      onPress={() => navigation.navigate('Document', { documentId })}
    />
  );
}
