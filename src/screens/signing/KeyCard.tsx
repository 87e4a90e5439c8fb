import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SigningKey } from '../../../core/schemas/signature';
import { getKeyFingerprint } from '../../../core/signing/ed25519';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { LabeledHash } from '../../components/LabeledHash';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

interface KeyCardProps {
  signingKey: SigningKey;
  isThisDevice: boolean;
  onRevoke: () => void;
}

export function KeyCard({ signingKey, isThisDevice, onRevoke }: KeyCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { deviceName, publicKey, createdAt, revokedAt } = signingKey;
  const isActive = revokedAt === null;

  return (
    <Card role="group" aria-label={deviceName}>
      <View style={styles.heading}>
        <IconTile icon="key-outline" tone={isActive ? 'primary' : 'neutral'} />
        <View style={styles.titles}>
          <AppText variant="strong">{deviceName}</AppText>
          <AppText variant="small" isSecondary>
            {t('signing.devices.createdAt', { time: formatDateTime(createdAt) })}
          </AppText>
          {!isActive && (
            <AppText variant="small" isSecondary>
              {t('signing.devices.revokedAt', { time: formatDateTime(revokedAt) })}
            </AppText>
          )}
        </View>
      </View>
      <LabeledHash label={t('signing.key.fingerprint')} hash={getKeyFingerprint(publicKey)} />
      <Divider />
      <View style={styles.footer}>
        {isActive ? (
          <Chip tone="success" icon="checkmark-circle" label={t('signing.devices.active')} />
        ) : (
          <Chip icon="ban-outline" label={t('signing.devices.revoked')} />
        )}
        {isThisDevice && <Chip tone="info" label={t('signing.devices.thisDevice')} />}
        {isActive && (
          <Button
            label={t('signing.devices.revoke')}
            aria-label={t('signing.devices.revokeLabel', { deviceName })}
            variant="dangerText"
            isCompact
            needsConnection
            onPress={onRevoke}
            style={styles.revokeButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACE.md },
  titles: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  revokeButton: { marginLeft: 'auto', marginVertical: -SPACE.sm },
});
