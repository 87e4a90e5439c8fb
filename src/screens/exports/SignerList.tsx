import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CertifiedCopy } from '../../../core/contracts/exports';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatName } from '../../utils/formatNames';

/** Who signed a checked file, and when. */
export function SignerList({ signers }: { signers: CertifiedCopy['signers'] }) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  if (signers.length === 0) return null;
  return (
    <>
      <Divider />
      <AppText variant="label" isSecondary>
        {t('exporting.check.signatureCount', { count: signers.length })}
      </AppText>
      {signers.map((signer, index) => (
        <View key={index} style={styles.row}>
          <Avatar name={signer.fullName} />
          <View style={styles.text}>
            <AppText variant="strong">
              {formatName(t, { ...signer, onBehalfOf: signer.onBehalfOf ?? undefined })}
            </AppText>
            <AppText variant="small" isSecondary selectable>
              {[signer.position, signer.email, formatZonedDateTime(signer.signedAt)]
                .filter(Boolean)
                .join('\n')}
            </AppText>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 },
});
