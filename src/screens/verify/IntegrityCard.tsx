import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { CheckLine, toCheckOutcome } from './CheckLine';
import { hasFileChanged } from '../../../core/signing/roundReport';
import { Card } from '../../components/Card';
import { LabeledHash } from '../../components/LabeledHash';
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

/** The checks of the file and of the history, each with the hash that people can compare. */
export function IntegrityCard({
  report: { currentRound, history },
}: {
  report: VerificationReport;
}) {
  const { t } = useTranslation();
  const { expectedSha256, fileSha256 } = currentRound;
  const fileOutcome = toCheckOutcome(!hasFileChanged(currentRound));
  return (
    <Card>
      <CheckLine outcome={fileOutcome} text={t(`verify.file.${fileOutcome}`)} />
      <LabeledHash label={t('verify.file.sentHash')} hash={expectedSha256} />
      {fileOutcome === 'failed' && fileSha256 !== null && (
        <LabeledHash label={t('verify.file.currentHash')} hash={fileSha256} />
      )}
      <Divider />
      <HistoryCheck history={history} />
      <LabeledHash label={t('verify.history.headHash')} hash={history.head.hash} />
    </Card>
  );
}
