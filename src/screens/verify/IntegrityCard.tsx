import { useTranslation } from 'react-i18next';

import { CheckLine, toCheckOutcome } from './CheckLine';
import { hasFileChanged } from '../../../core/signing/roundReport';
import { Card } from '../../components/Card';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryReport, VerificationReport } from '../../services/verificationService';

function HistoryCheck({ history: { verdict, head, lastIntactEvent } }: { history: HistoryReport }) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  if (verdict.isIntact) {
    return (
      <CheckLine
        outcome="passed"
        text={t('verify.history.intact')}
        detail={t('verify.history.entries', { count: head.sequence })}
      />
    );
  }
  return (
    <CheckLine
      outcome="failed"
      text={t(`verify.history.${verdict.kind}`, { sequence: verdict.sequence })}
      detail={
        lastIntactEvent &&
        t('verify.history.lastIntact', { time: formatZonedDateTime(lastIntactEvent.at) })
      }
    />
  );
}

/** The checks of the file and of the history. */
export function IntegrityCard({
  report: { currentRound, history },
}: {
  report: VerificationReport;
}) {
  const { t } = useTranslation();
  const fileOutcome = toCheckOutcome(!hasFileChanged(currentRound));
  return (
    <Card>
      <CheckLine outcome={fileOutcome} text={t(`verify.file.${fileOutcome}`)} />
      {history && <HistoryCheck history={history} />}
    </Card>
  );
}
