import { useState } from 'react';

import { StatusNote } from './StatusNote';
import type { DocumentStatus } from '../../../../core/schemas/document';
import { STATUS_APPEARANCE } from '../../../constants/documentAppearance';

/** Why the document was returned, recalled or declined. */
export function ReasonNote({ status, reason }: { status: DocumentStatus; reason: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <StatusNote
      tone={STATUS_APPEARANCE[status].tone}
      text={reason}
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      isExpanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
}
