import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import type { FilingStatus } from '../../core/schemas/document';
import { FILING_APPEARANCE } from '../constants/documentAppearance';

export function FilingChip({ status }: { status: FilingStatus }) {
  const { t } = useTranslation();
  return <Chip {...FILING_APPEARANCE[status]} label={t(`common.filingStatus.${status}`)} />;
}
