import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getKeyFingerprint } from '../../../core/signing/ed25519';
import { hasFileChanged, type RoundReport } from '../../../core/signing/roundReport';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { Divider } from '../../components/Divider';
import { LabeledHash } from '../../components/LabeledHash';
import type { VerificationReport } from '../../services/verificationService';
import { formatName } from '../../utils/formatNames';

/** The hashes and key fingerprints behind the verdict, to compare with a mail or a certificate. */
export function TechnicalDetails({ report }: { report: VerificationReport }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Disclosure
      label={t('verify.technicalDetails')}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      <Card>
        <RoundHashes round={report.currentRound} />
        {report.history && (
          <LabeledHash label={t('verify.history.headHash')} hash={report.history.head.hash} />
        )}
        {report.earlierRounds.map((round) => (
          <Fragment key={round.round}>
            <Divider />
            <AppText variant="label">
              {t('verify.earlierRound.title', { round: round.round })}
            </AppText>
            <RoundHashes round={round} />
          </Fragment>
        ))}
      </Card>
    </Disclosure>
  );
}

function RoundHashes({ round }: { round: RoundReport }) {
  const { t } = useTranslation();
  return (
    <>
      <LabeledHash label={t('verify.file.sentHash')} hash={round.expectedSha256} />
      {hasFileChanged(round) && round.fileSha256 !== null && (
        <LabeledHash label={t('verify.file.currentHash')} hash={round.fileSha256} />
      )}
      {round.verdicts.map(({ signature: { id, publicKey, ...signer } }) => (
        <LabeledHash
          key={id}
          label={t('verify.signature.fingerprint', { name: formatName(t, signer) })}
          hash={getKeyFingerprint(publicKey)}
        />
      ))}
    </>
  );
}
