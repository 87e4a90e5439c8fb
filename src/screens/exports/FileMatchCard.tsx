import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MatchVerdict } from './MatchVerdict';
import { OpenDocumentButton } from './OpenDocumentButton';
import { SignerList } from './SignerList';
import type { FileMatch } from '../../../core/contracts/exports';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, StatusChip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { KIND_ICONS } from '../../constants/documentAppearance';
import { SPACE } from '../../constants/theme';

export function FileMatchCard({ match }: { match: FileMatch }) {
  const { t } = useTranslation();
  const { title, round, verdict, signatures } = match;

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
      <SignerList signers={signatures} />
      <OpenDocumentButton match={match} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
