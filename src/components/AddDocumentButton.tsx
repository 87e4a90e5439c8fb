import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useAppNavigation } from '../hooks/useAppNavigation';

interface AddDocumentButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isCompact'
> {
  folderId?: string | null;
}

export function AddDocumentButton({ folderId, ...props }: AddDocumentButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      {...props}
      label={t('common.addDocument')}
      icon="add"
      needsConnection
      onPress={() => navigation.navigate('NewDocument', folderId ? { folderId } : undefined)}
    />
  );
}
