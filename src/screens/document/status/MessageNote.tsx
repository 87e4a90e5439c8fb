import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusNote } from './StatusNote';

/** What the initiator wrote at Send. */
export function MessageNote({ senderName, message }: { senderName: string; message: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <StatusNote
      tone="neutral"
      title={t('guests.messageFrom', { name: senderName })}
      text={message}
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      isExpanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
}
