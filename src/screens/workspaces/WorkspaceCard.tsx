import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMemberKind, type Membership } from '../../../core/schemas/workspace';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';

/** The name is never cut, because the names of one company's branches differ only at their ends. */
export function WorkspaceCard({
  membership,
  badge,
  onPress,
}: {
  membership: Membership;
  /** How many documents need the user's action there. */
  badge: string | null;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCurrent = useSession().membership?.id === membership.id;
  const role = t(`workspaces.roles.${getMemberKind(membership)}`);
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon="briefcase-outline" size={48} />
      <View style={styles.text}>
        <AppText variant="strong">{membership.workspaceName}</AppText>
        <AppText variant="small" isSecondary>
          {isCurrent ? t('workspaces.current', { role }) : role}
        </AppText>
      </View>
      {badge !== null && <Badge count={badge} />}
      {isCurrent ? (
        <Icon name="checkmark-circle" size={24} color={colors.primary} />
      ) : (
        <Icon name="chevron-forward" size={18} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
