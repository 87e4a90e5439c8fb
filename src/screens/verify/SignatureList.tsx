import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckLine, toCheckOutcome } from './CheckLine';
import { SignerCard } from './SignerCard';
import type { RoundReport } from '../../../core/signing/roundReport';
import type { SignatureChecks } from '../../../core/signing/verification';
import { SPACE } from '../../constants/theme';

function SignatureCheck({
  checks,
  name,
}: {
  checks: SignatureChecks;
  name: keyof SignatureChecks;
}) {
  const { t } = useTranslation();
  const outcome = toCheckOutcome(checks[name]);
  return <CheckLine outcome={outcome} text={t(`verify.checks.${name}.${outcome}`)} />;
}

/** A card for each signature of a round. Problems come first. */
export const SignatureList = memo(function SignatureList({ round }: { round: RoundReport }) {
  const { t } = useTranslation();
  const verdicts = [
    ...round.verdicts.filter(({ isValid }) => !isValid),
    ...round.verdicts.filter(({ isValid }) => isValid),
  ];

  return (
    <>
      {round.missingSignatures.map((signer) => (
        <SignerCard key={`${signer.userId}_${signer.signedAt}`} signer={signer} isValid={false}>
          <CheckLine outcome="failed" text={t('verify.signature.missing')} />
        </SignerCard>
      ))}
      {verdicts.map(({ signature, isValid, checks }) => (
        <SignerCard key={signature.id} signer={signature} isValid={isValid}>
          <View style={styles.checks}>
            {round.fileSha256 === null && checks.matchesFile ? (
              <CheckLine outcome="skipped" text={t('verify.checks.matchesFile.skipped')} />
            ) : (
              <SignatureCheck checks={checks} name="matchesFile" />
            )}
            <SignatureCheck checks={checks} name="isAuthentic" />
            <SignatureCheck checks={checks} name="wasKeyActive" />
            {!checks.isInAuditLog && <SignatureCheck checks={checks} name="isInAuditLog" />}
          </View>
        </SignerCard>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ checks: { gap: SPACE.sm } });
