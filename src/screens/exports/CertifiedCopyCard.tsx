import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MatchVerdict } from './MatchVerdict';
import { OpenDocumentButton } from './OpenDocumentButton';
import { SignerList } from './SignerList';
import type { CertifiedCopy, FileMatch } from '../../../core/contracts/exports';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { LabeledValue } from '../../components/LabeledValue';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

interface CertifiedCopyCardProps {
  copy: CertifiedCopy;
  /** Present if the user may open the copy's document. */
  match: FileMatch | undefined;
}

export function CertifiedCopyCard({ copy, match }: CertifiedCopyCardProps) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  const { title, workspaceName, fileKind, file, exportedAt, signers } = copy;

  return (
    <Card>
      <MatchVerdict verdict="signed" />
      <View style={styles.row}>
        <IconTile icon="ribbon-outline" tone="violet" />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" isSecondary>
            {t(`exporting.check.fileKinds.${fileKind}`)} ·{' '}
            {t('exporting.check.signedPages', { count: file.pageCount })}
          </AppText>
        </View>
      </View>
      {workspaceName !== null && (
        <LabeledValue label={t('exporting.check.workspace')} value={workspaceName} />
      )}
      <LabeledValue label={t('exporting.check.issuedAt')} value={formatZonedDateTime(exportedAt)} />
      <SignerList signers={signers} />
      <Divider />
      <AppText variant="caption" isSecondary>
        {t('exporting.check.identityNote')}
      </AppText>
      {match && <OpenDocumentButton match={match} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
