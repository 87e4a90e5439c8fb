import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { MatchVerdict } from './MatchVerdict';
import type { FileMatch } from '../../../core/contracts/exports';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, StatusChip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { KIND_ICONS } from '../../constants/documentAppearance';
import { SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { formatName } from '../../utils/formatNames';

function SignerRow({ signature }: { signature: FileMatch['signatures'][number] }) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  return (
    <View style={styles.row}>
      <Avatar name={signature.fullName} />
      <View style={styles.text}>
        <AppText variant="strong">{formatName(t, signature)}</AppText>
        {signature.position ? (
          <AppText variant="small" isSecondary>
            {signature.position}
          </AppText>
        ) : null}
        <AppText variant="small" isSecondary>
          {formatZonedDateTime(signature.signedAt)}
        </AppText>
      </View>
    </View>
  );
}

export function FileMatchCard({ match }: { match: FileMatch }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { documentId, title, round, verdict, signatures } = match;

  return (
    <Card>
      <MatchVerdict verdict={verdict} />
      <View style={styles.row}>
        <IconTile icon={KIND_ICONS[match.kind]} />
        <AppText variant="strong" numberOfLines={4} style={styles.text}>
          {title}
        </AppText>
      </View>
      <View style={styles.chips}>
        {verdict === 'earlier_round' ? (
          <Chip label={t('exporting.check.round', { round })} tone="warning" />
        ) : (
          <StatusChip status={match.status} />
        )}
        <Chip label={t(`exporting.check.fileKinds.${match.fileKind}`)} />
      </View>
      {signatures.length > 0 && (
        <>
          <Divider />
          <AppText variant="label" isSecondary>
            {t('exporting.check.signatureCount', { count: signatures.length })}
          </AppText>
          {signatures.map((signature) => (
            <SignerRow key={signature.id} signature={signature} />
          ))}
        </>
      )}
      <Button
        label={t('exporting.check.openDocument')}
        aria-label={t('exporting.check.openDocumentLabel', { title })}
        variant="secondary"
        onPress={() => navigation.navigate('Document', { documentId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
