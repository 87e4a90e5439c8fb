import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { canOpenRow, isOverdue, listPendingPeople } from '../../core/engine/selectors';
import { isDueSoon } from '../../core/engine/urgency';
import type { DocumentRow } from '../../core/schemas/document';
import { FILING_APPEARANCE, KIND_ICONS } from '../constants/documentAppearance';
import { SPACE, type Tone } from '../constants/theme';
import { useFormat } from '../hooks/useFormat';
import { useMemberScope, useMembership } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { formatName } from '../utils/formatNames';

interface RowProps {
  row: DocumentRow;
  now: number;
}

/** The kind's icon. While `isSelected` is defined, a checkbox replaces it. */
export function DocumentTile({
  row,
  now,
  size,
  isSelected,
}: RowProps & { size: number; isSelected: boolean | undefined }) {
  const { colors } = useTheme();
  const { userId } = useMemberScope();
  if (isSelected !== undefined) {
    return (
      <View style={[styles.checkbox, { width: size, height: size }]}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
      </View>
    );
  }
  if (!canOpenRow(row, userId))
    return <IconTile icon="lock-closed-outline" tone="neutral" size={size} />;
  const tone = isOverdue(row, now) ? 'danger' : 'primary';
  return <IconTile icon={KIND_ICONS[row.kind]} tone={tone} size={size} />;
}

/** The kind, the counterparty and the sender. */
export function DocumentSubtitle({ row }: Pick<RowProps, 'row'>) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const delegator = row.pendingDelegators?.[userId];
  const parts = [
    delegator && t('continuity.actingFor', { name: delegator.fullName }),
    row.isConfidential && t('guests.confidential.label'),
    t(`common.kind.${row.kind}`),
    !canOpenRow(row, userId) && t('inbox.card.noAccess'),
    row.counterparty,
    row.initiatorId !== userId && t('inbox.card.from', { name: row.initiatorName }),
  ];
  return (
    <AppText variant="caption" isSecondary numberOfLines={1}>
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

/** Who is pending and for how long. With nobody pending, what happened last. */
export function ProgressLabel({ row, now }: RowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDuration, formatRelativeTime } = useFormat();
  const { userId } = useMemberScope();
  const isUserPending = row.pendingIds.includes(userId);

  function describePending(duration: string): string {
    if (isUserPending) {
      const role = row.pendingSignerIds.includes(userId) ? 'signer' : 'coordinator';
      return t(`inbox.card.heldByMe.${role}`, { duration });
    }
    const [name, ...otherNames] = listPendingPeople(row).map((person) => formatName(t, person));
    return otherNames.length === 0
      ? t('inbox.card.heldByOne', { name, duration })
      : t('inbox.card.heldByMany', { name, otherCount: otherNames.length, duration });
  }

  function describeProgress(): string {
    if (row.pendingSince !== null) return describePending(formatDuration(now - row.pendingSince));
    if (row.interruptedBy) {
      const { cause, at } = row.interruptedBy;
      const time = formatRelativeTime(at, now);
      return t(`inbox.card.interruption.${cause}`, {
        name: formatName(t, row.interruptedBy),
        time,
      });
    }
    if (row.signedAt !== null) return t('inbox.card.signed', { date: formatDate(row.signedAt) });
    const updateText = t('inbox.card.updated', { time: formatRelativeTime(row.updatedAt, now) });
    if (row.status !== 'draft') return updateText;
    const fileText = row.fileId
      ? t('common.pages', { count: row.pageCount })
      : t('inbox.card.noFile');
    return `${fileText} · ${updateText}`;
  }

  return (
    <AppText
      variant="caption"
      color={isUserPending ? colors.primary : colors.textSecondary}
      numberOfLines={3}
      style={isUserPending && styles.emphasized}
    >
      {describeProgress()}
    </AppText>
  );
}

/** A deadline applies only while someone is pending. */
export function DeadlineLabel({ row, now }: RowProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatRelativeTime } = useFormat();
  if (row.deadline === null || row.pendingSince === null) return null;

  if (isDueSoon(row, now)) {
    const time = formatRelativeTime(row.deadline, now);
    return <IconLabel tone="warning" icon="alarm-outline" text={t('inbox.card.due', { time })} />;
  }
  const time = formatShortDate(row.deadline, now);
  return isOverdue(row, now) ? (
    <IconLabel tone="danger" icon="alert-circle-outline" text={t('inbox.card.overdue', { time })} />
  ) : (
    <IconLabel icon="calendar-outline" text={t('inbox.card.due', { time })} />
  );
}

/** The state that follows the route: a filing's status, or the archive. */
export function OutcomeLabel({ row: { filingStatus, isArchived } }: Pick<RowProps, 'row'>) {
  const { t } = useTranslation();
  if (useMembership().isGuest) return null;
  if (isArchived) return <IconLabel icon="archive-outline" text={t('inbox.card.archived')} />;
  if (filingStatus === null) return null;
  const text = t(`common.filingStatus.${filingStatus}`);
  return <IconLabel {...FILING_APPEARANCE[filingStatus]} text={text} />;
}

function IconLabel({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].text : colors.textSecondary;
  return (
    <View style={styles.iconLabel}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant={tone ? 'badge' : 'caption'} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  emphasized: { fontWeight: '600' },
  iconLabel: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
