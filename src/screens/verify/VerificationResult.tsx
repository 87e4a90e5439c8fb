import { useTranslation } from 'react-i18next';

import { IntegrityCard } from './IntegrityCard';
import { SignatureList } from './SignatureList';
import { TechnicalDetails } from './TechnicalDetails';
import { VerdictBanner } from './VerdictBanner';
import type { DocumentState } from '../../../core/schemas/document';
import type { FileInfo } from '../../../core/schemas/file';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Loaded } from '../../components/Loaded';
import { Progress } from '../../components/Progress';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { TwoColumns } from '../../components/TwoColumns';
import { STATUS_APPEARANCE } from '../../constants/documentAppearance';
import { useViewLogging } from '../../hooks/document/useViewLogging';
import { useIsWide } from '../../hooks/useLayout';
import { useVerification } from '../../hooks/verify/useVerification';
import type { VerificationReport } from '../../services/verificationService';
import { formatName } from '../../utils/formatNames';

function RoundSections({
  report: { currentRound, earlierRounds },
}: {
  report: VerificationReport;
}) {
  const { t } = useTranslation();
  const unsignedNames = currentRound.unsignedSigners.map((signer) => formatName(t, signer));
  return (
    <>
      <Section title={t('verify.signatures')}>
        <SignatureList round={currentRound} />
        {unsignedNames.length > 0 && (
          <Callout
            tone="neutral"
            icon="hourglass-outline"
            title={t('verify.unsigned')}
            message={unsignedNames.join(', ')}
          />
        )}
      </Section>
      {earlierRounds.map((round) => (
        <Section
          key={round.round}
          title={t('verify.earlierRound.title', { round: round.round })}
          description={t('verify.earlierRound.description')}
        >
          <SignatureList round={round} />
        </Section>
      ))}
    </>
  );
}

export function VerificationResult({
  state,
  sentFile,
}: {
  state: DocumentState;
  sentFile: FileInfo;
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { report: source, progress } = useVerification(state, sentFile);
  useViewLogging(state.id, state.round);

  function renderReport(report: VerificationReport) {
    const integritySection = (
      <Section title={t(report.history ? 'verify.integrity' : 'guests.fileSection')}>
        <IntegrityCard report={report} />
        <TechnicalDetails report={report} />
        <Button
          label={t('verify.checkAgain')}
          icon="refresh"
          variant="secondary"
          needsConnection
          isBusy={source.isFetching}
          onPress={() => void source.refetch()}
        />
      </Section>
    );
    const summary = (
      <>
        <VerdictBanner report={report} />
        {state.interruption && (
          <Callout
            {...STATUS_APPEARANCE[state.status]}
            title={t(`common.status.${state.status}`)}
            message={t('verify.interrupted')}
          />
        )}
        {isWide && integritySection}
      </>
    );
    const details = (
      <>
        <RoundSections report={report} />
        {!isWide && integritySection}
      </>
    );
    return <TwoColumns first={summary} second={details} />;
  }

  const skeleton = (
    <>
      <Progress label={t('verify.checking')} fraction={progress} />
      <Skeleton />
    </>
  );
  return (
    <Loaded source={source} skeleton={skeleton}>
      {renderReport}
    </Loaded>
  );
}
