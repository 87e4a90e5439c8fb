import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentRow } from '../../../core/schemas/document';
import { DocumentList } from '../../components/DocumentList';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import type { PagedLoadable } from '../../types/loadable';

const EMPTY_ICONS = {
  sent: 'paper-plane-outline',
  drafts: 'create-outline',
  returned: 'arrow-undo-outline',
  archived: 'archive-outline',
  watching: 'eye-outline',
  overdue: 'checkmark-done',
  dueSoon: 'checkmark-done',
} satisfies Record<string, IconName>;

interface InboxListProps {
  name: keyof typeof EMPTY_ICONS;
  source: PagedLoadable<DocumentRow>;
  emptyAction?: ReactNode;
}

export function InboxList({ name, source, emptyAction }: InboxListProps) {
  const { t } = useTranslation();
  return (
    <DocumentList
      source={source}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[name]}
          title={t(`inbox.empty.${name}.title`)}
          message={t(`inbox.empty.${name}.message`)}
        >
          {emptyAction}
        </EmptyState>
      }
    />
  );
}
