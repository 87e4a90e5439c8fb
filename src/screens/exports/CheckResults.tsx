import { useTranslation } from 'react-i18next';

import { FileMatchCard } from './FileMatchCard';
import { MatchVerdict } from './MatchVerdict';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import type { FileCheckResult } from '../../hooks/exports/useFileCheck';

export function CheckResults({ result: { matches, hasMore } }: { result: FileCheckResult }) {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return (
      <Card>
        <MatchVerdict verdict="unknown" />
        <AppText variant="small" isSecondary>
          {t('exporting.check.unknownAdvice')}
        </AppText>
      </Card>
    );
  }

  return (
    <>
      {matches.map((match) => (
        <FileMatchCard key={`${match.documentId} ${match.round}`} match={match} />
      ))}
      {hasMore && <Callout message={t('exporting.check.hasMore')} />}
    </>
  );
}
