import { useTranslation } from 'react-i18next';

import { CertifiedCopyCard } from './CertifiedCopyCard';
import { FileMatchCard } from './FileMatchCard';
import { MatchVerdict } from './MatchVerdict';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import type { CheckScope, FileCheckResult, HashedFile } from '../../hooks/exports/useFileCheck';

interface CheckResultsProps {
  scope: CheckScope;
  file: HashedFile;
  result: FileCheckResult;
}

/** The verdict on a file that is neither a valid copy nor one of the user's documents. */
function getNegativeVerdict({ scope, file, result }: CheckResultsProps) {
  if (result.copy.verdict === 'invalid') return 'invalid_copy';
  if (file.type === 'zip') return 'zip';
  if (file.type === 'other') return 'not_pdf';
  return scope === 'copies' ? 'unknown_copy' : 'unknown';
}

export function CheckResults(props: CheckResultsProps) {
  const { t } = useTranslation();
  const { copy, matches, hasMore } = props.result;
  const isCertified = copy.verdict === 'signed';
  if (!isCertified && matches.length === 0) {
    const verdict = getNegativeVerdict(props);
    return (
      <Card>
        <MatchVerdict verdict={verdict} />
        <AppText variant="small" isSecondary>
          {t(`exporting.check.verdicts.${verdict}.advice`)}
        </AppText>
      </Card>
    );
  }

  const copyMatch = matches.find(({ fileKind }) => isCertified && fileKind !== 'original');
  return (
    <>
      {isCertified && <CertifiedCopyCard copy={copy} match={copyMatch} />}
      {matches
        .filter((match) => match !== copyMatch)
        .map((match) => (
          <FileMatchCard key={`${match.documentId} ${match.round}`} match={match} />
        ))}
      {hasMore && <Callout message={t('exporting.check.hasMore')} />}
    </>
  );
}
