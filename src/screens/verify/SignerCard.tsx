import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PersonLabel } from '../../../core/schemas/user';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatName } from '../../utils/formatNames';

interface SignerCardProps {
  signer: PersonLabel & { position?: string | null; signedAt: number | null };
  isValid: boolean;
  /** The checks behind the result. */
  children: ReactNode;
}

export function SignerCard({ signer, isValid, children }: SignerCardProps) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  const { fullName, position, signedAt } = signer;
  return (
    <Card role="group" aria-label={t('verify.signature.label', { name: fullName })}>
      <View style={styles.heading}>
        <Avatar name={fullName} />
        <View style={styles.details}>
          <View style={styles.nameAndResult}>
            <AppText variant="strong">{formatName(t, signer)}</AppText>
            {isValid ? (
              <Chip tone="success" icon="shield-checkmark" label={t('verify.signature.valid')} />
            ) : (
              <Chip tone="danger" icon="close-circle" label={t('verify.signature.invalid')} />
            )}
          </View>
          {position ? (
            <AppText variant="small" isSecondary>
              {position}
            </AppText>
          ) : null}
          {signedAt !== null && (
            <AppText variant="small" isSecondary>
              {formatZonedDateTime(signedAt)}
            </AppText>
          )}
        </View>
      </View>
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACE.md },
  details: { flex: 1 },
  nameAndResult: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
});
