import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '../../../core/schemas/workspace';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { MailProblemLabel } from '../../components/MailProblemLabel';
import { SPACE } from '../../constants/theme';
import { useAbsenceLabel } from '../../hooks/useAbsenceLabel';
import { useSession } from '../../hooks/useSession';

export function MemberCard({ member, onPress }: { member: Membership; onPress: () => void }) {
  const { t } = useTranslation();
  const isCurrentUser = useSession().user.id === member.userId;
  const absenceLabel = useAbsenceLabel()(member);
  const isInvited = member.status === 'invited';
  const invitationText = member.isGuest
    ? t('workspaces.members.guestNotJoined')
    : t('workspaces.members.invitedBy', { inviterName: member.inviterName });
  const details = isInvited
    ? invitationText
    : [member.position, member.email].filter(Boolean).join('\n');

  return (
    <Card onPress={onPress} style={styles.card}>
      {isInvited ? (
        <IconTile icon="mail-outline" tone="warning" />
      ) : (
        <Avatar name={member.fullName} />
      )}
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="strong" numberOfLines={2}>
            {member.fullName}
          </AppText>
          {member.role === 'admin' && <Chip tone="primary" label={t('workspaces.roles.admin')} />}
          {member.isGuest && <Chip tone="warning" label={t('workspaces.roles.guest')} />}
          {absenceLabel !== null && (
            <Chip tone="warning" icon="airplane-outline" label={absenceLabel} />
          )}
          {isCurrentUser && <Chip label={t('common.you')} />}
        </View>
        <AppText variant="small" isSecondary>
          {details}
        </AppText>
        <MailProblemLabel member={member} />
      </View>
      <Icon name="ellipsis-horizontal" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: 2,
  },
});
