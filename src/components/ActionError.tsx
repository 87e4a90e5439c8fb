import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Callout } from './Callout';
import { isTransientError } from '../../core/errors';
import type { Action } from '../hooks/useAction';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';

interface ActionErrorProps {
  action: Pick<Action, 'error' | 'retry'>;
  /** Names what failed, on a screen with more than one action. */
  title?: string;
}

/** The cause of an action's failure, with Retry where another attempt can succeed. */
export function ActionError({ action, title }: ActionErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = action.error ? getErrorMessage(action.error) : null;
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Callout tone="danger" icon="alert-circle-outline" title={title} message={message}>
      {isTransientError(action.error) && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          isCompact
          onPress={action.retry}
          style={styles.retry}
        />
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'flex-start' } });
