import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { ScreenBody } from './ScreenBody';
import { hasErrorCode } from '../../core/errors';
import type { Loadable } from '../types/loadable';

/** The loading and failed states of a file's text. */
export function PendingText({ source }: { source: Loadable<unknown> }) {
  const { t } = useTranslation();
  return (
    <ScreenBody isScrollable>
      {hasErrorCode(source.error, 'file_changed') ? (
        <EmptyState
          icon="warning-outline"
          tone="danger"
          title={t('viewer.file.changedTitle')}
          message={t('viewer.file.changedMessage')}
        />
      ) : (
        <Loaded source={source}>{() => null}</Loaded>
      )}
    </ScreenBody>
  );
}
